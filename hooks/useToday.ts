import { useSyncExternalStore } from 'react';

import { getLocalDate } from '@/domain/progress';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The local date as `YYYY-MM-DD`; it changes at midnight while the screen stays mounted. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getLocalDate);
}
