import * as Sentry from '@sentry/react-native';

import type { CrashReporterAdapter } from './types';

/** Sentry queues events on disk and sends them in the background, so an outage has no effect. */
export function startCrashReporter(dsn: string | undefined): CrashReporterAdapter {
  if (!dsn) return { captureError: () => {} };
  Sentry.init({ dsn, sendDefaultPii: false });
  return { captureError: (error) => void Sentry.captureException(error) };
}
