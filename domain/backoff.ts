const INITIAL_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_DELAY_MS = 600_000;

export const MAX_ATTEMPTS = 10;

export interface RetryState {
  state: 'pending' | 'failed';
  attempts: number;
  nextAttemptAt: number;
}

export const INITIAL_RETRY_STATE = {
  state: 'pending',
  attempts: 0,
  nextAttemptAt: 0,
  lastError: null,
} as const;

export function getBackoffDelayMs(failureCount: number): number {
  return INITIAL_DELAYS_MS[failureCount - 1] ?? MAX_DELAY_MS;
}

/** State of an outbox item or upload after one more failed attempt at time `now`. */
export function getRetryState(previousAttempts: number, now: number): RetryState {
  const attempts = previousAttempts + 1;
  return {
    state: attempts >= MAX_ATTEMPTS ? 'failed' : 'pending',
    attempts,
    nextAttemptAt: now + getBackoffDelayMs(attempts),
  };
}

/** A due time beyond the longest delay means that the clock was set back since the failure. */
export function isRetryDue(nextAttemptAt: number, now: number): boolean {
  return nextAttemptAt <= now || nextAttemptAt > now + MAX_DELAY_MS;
}
