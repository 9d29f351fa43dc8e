/** Resolves to the milliseconds until it should run again, or null to wait for a request. */
type Job = () => Promise<number | null>;

const UNEXPECTED_ERROR_DELAY_MS = 60_000;

/** Runs a job one at a time. Requests made during a run are merged into one further run. */
export class Worker {
  private isStarted = false;
  private isRequested = false;
  private activeRuns: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly job: Job,
    private readonly onError: (error: unknown) => void,
  ) {}

  get isStopped(): boolean {
    return !this.isStarted;
  }

  start(): void {
    this.isStarted = true;
    void this.request();
  }

  /** Resolves once the run in progress has ended. */
  async stop(): Promise<void> {
    this.isStarted = false;
    clearTimeout(this.timer);
    await this.activeRuns;
  }

  /** Resolves once a run that began after this call has ended. Never rejects. */
  async request(): Promise<void> {
    if (!this.isStarted) return;
    this.isRequested = true;
    // Deferred, because the caller may be inside a database transaction.
    this.activeRuns ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.activeRuns;
  }

  private async runWhileRequested(): Promise<void> {
    clearTimeout(this.timer);
    let delayMs: number | null = null;
    while (this.isRequested && this.isStarted) {
      this.isRequested = false;
      try {
        delayMs = await this.job();
      } catch (error) {
        this.onError(error);
        delayMs = UNEXPECTED_ERROR_DELAY_MS;
      }
    }
    this.activeRuns = null;
    if (delayMs !== null && this.isStarted) {
      this.timer = setTimeout(() => void this.request(), Math.max(0, delayMs));
    }
  }
}
