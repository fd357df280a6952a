const BATCH_CHANGE_COUNT = 20;
const BATCH_DELAY_MS = 15_000;
const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Resolves to false when the run must be retried. Never rejects. */
type SyncTask = () => Promise<boolean>;

/** Decides when a task runs: one run at a time, in batches, with backoff after a failure. */
export class SyncScheduler {
  private runTask: SyncTask | undefined;
  private readonly changedKeys = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private lastRun = Promise.resolve();
  private isRunQueued = false;

  start(runTask: SyncTask): void {
    this.runTask = runTask;
  }

  stop(): void {
    this.runTask = undefined;
    this.clearTimer();
  }

  /** Changes with the same key count once, so that typing does not fill a batch. */
  addChanges(keys: readonly string[]): void {
    if (!this.runTask || keys.length === 0) return;
    keys.forEach((key) => this.changedKeys.add(key));
    if (this.changedKeys.size >= BATCH_CHANGE_COUNT && this.failureCount === 0) {
      void this.requestRun();
    } else {
      this.timer ??= setTimeout(() => void this.requestRun(), BATCH_DELAY_MS);
    }
  }

  /** Resolves after a run that started later than this call. */
  requestRun(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.executeRun());
    }
    return this.lastRun;
  }

  private async executeRun(): Promise<void> {
    this.isRunQueued = false;
    this.changedKeys.clear();
    this.clearTimer();
    const isSuccessful = await this.runTask?.();
    if (isSuccessful) this.failureCount = 0;
    else if (this.runTask) this.scheduleRetry();
  }

  private scheduleRetry(): void {
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.clearTimer();
    this.timer = setTimeout(() => void this.requestRun(), delayMs);
  }

  private clearTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
