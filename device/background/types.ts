export interface BackgroundTaskAdapter {
  /**
   * Sets the function that the system runs periodically, also when it launches the app without a
   * UI. Call it while the entry module is evaluated, never from a component.
   */
  defineTask(task: () => Promise<void>): void;
}
