import type { UserContext } from '../context';

/** SQLite calls are synchronous, so a touch waits for this long plus one step and the commit. */
const SLICE_BUDGET_MS = 5;
const ROWS_PER_STEP = 100;

export type Step = () => void;

/** Splits storing `rows` into steps of a few milliseconds each. */
export function createSteps<Row>(rows: Row[], storeRows: (rows: Row[]) => void): Step[] {
  return Array.from(
    { length: Math.ceil(rows.length / ROWS_PER_STEP) },
    (_, index) => () => storeRows(rows.slice(index * ROWS_PER_STEP, (index + 1) * ROWS_PER_STEP)),
  );
}

/** Runs `steps` in order, as many per transaction as fit the budget, and lets the UI run between. */
export async function runInSlices({ store, device }: UserContext, steps: Step[]): Promise<void> {
  let index = 0;
  while (index < steps.length) {
    // In the background there is no UI to serve, and Android suspends timers.
    if (index > 0 && device.appState.isActive())
      await new Promise((resolve) => setTimeout(resolve));
    const deadline = Date.now() + SLICE_BUDGET_MS;
    store.transaction(() => {
      do steps[index++]?.();
      while (index < steps.length && Date.now() < deadline);
    });
  }
}
