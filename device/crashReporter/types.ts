export interface CrashReporterAdapter {
  /** Never throws, and does nothing in a build without a DSN. */
  captureError(error: unknown): void;
}
