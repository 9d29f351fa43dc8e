/** Lets a long computation share the JavaScript thread with the UI. */
export interface TimeSlicer {
  /** Waits for the next turn of the event loop if the current slice is used up. */
  yieldIfDue(): Promise<void>;
}
