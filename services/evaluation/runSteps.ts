import type { UserContext } from '../context';
import { runInSlices, type Step } from '../sync/slices';

export interface EvaluationContext extends Pick<UserContext, 'store' | 'device'> {
  signal: AbortSignal;
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The operation was aborted through its signal');
}

/** Runs `steps` without blocking the UI, and rejects once `context.signal` is aborted. */
export function runSteps(context: EvaluationContext, steps: Step[]): Promise<void> {
  const abortableSteps = steps.map((step) => () => {
    throwIfAborted(context.signal);
    step();
  });
  return runInSlices(context, abortableSteps);
}
