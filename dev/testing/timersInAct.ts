import { act } from 'react';

/**
 * Screens run on real timers, from which React Query and the lists set state, and React's scheduler
 * renders. Any of them can fire between a test's waits, so each timer callback runs inside act().
 */

declare const globalThis: {
  IS_REACT_ACT_ENVIRONMENT?: boolean;
  setTimeout: Timer;
  setImmediate: Timer;
};

type Callback = (...values: unknown[]) => void;
type Timer = (callback: Callback, ...values: unknown[]) => unknown;

function wrapInAct(callback: Callback): Callback {
  // Testing Library turns the act environment off while it waits.
  return (...values) =>
    globalThis.IS_REACT_ACT_ENVIRONMENT ? act(() => void callback(...values)) : callback(...values);
}

for (const name of ['setTimeout', 'setImmediate'] as const) {
  const schedule = globalThis[name];
  globalThis[name] = (callback, ...values) => schedule(wrapInAct(callback), ...values);
}
