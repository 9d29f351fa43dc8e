import * as Sentry from '@sentry/react-native';

import { startCrashReporter } from './phoneCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example/1';

beforeEach(() => jest.clearAllMocks());

it('does not start Sentry without a DSN', () => {
  startCrashReporter(undefined).captureError(new Error('crash'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('starts Sentry once, without personal data', () => {
  startCrashReporter(DSN);

  expect(jest.mocked(Sentry.init).mock.calls).toEqual([[{ dsn: DSN, sendDefaultPii: false }]]);
});

it('sends a captured error to Sentry', () => {
  const error = new Error('crash');

  startCrashReporter(DSN).captureError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
