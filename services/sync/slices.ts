import type { UserContext } from '../context';

/**
 * Runs `storeSlice` on consecutive slices of `values`, each in its own transaction, and lets the
 * UI run between them. SQLite calls are synchronous, so `sliceSize` bounds how long touches wait.
 */
export async function storeInSlices<Value>(
  { store, device }: UserContext,
  values: Value[],
  sliceSize: number,
  storeSlice: (slice: Value[]) => void,
): Promise<void> {
  for (let offset = 0; offset < values.length; offset += sliceSize) {
    // In the background there is no UI to serve, and Android suspends timers.
    if (values.length > sliceSize && device.appState.isActive()) {
      await new Promise((resolve) => setTimeout(resolve));
    }
    store.transaction(() => storeSlice(values.slice(offset, offset + sliceSize)));
  }
}
