/** Resolves in a later turn of the event loop, after pending touches and renders. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
