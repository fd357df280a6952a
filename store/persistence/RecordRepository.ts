import type { BaseRecord } from '@/domain/records/baseRecordSchema';

import { ShardStore, type ShardStoreOptions } from './ShardStore';
import { assertValueLength, type StoredBatch } from './storageFormat';
import type { SaveStatus } from './storageStatusSlice';

type RecordRepositoryOptions = ShardStoreOptions & {
  onSaveStatusChange: (saveStatus: SaveStatus) => void;
};

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Runs one owner's reads and writes in sequence, coalesces writes and retries the failed ones. */
export class RecordRepository {
  private shardStore: ShardStore | undefined;
  private isJournalReplayed = false;
  private pendingTransactions: StoredBatch[][] = [];
  private lastTask: Promise<unknown> = Promise.resolve();
  private queuedWrite: Promise<void> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: RecordRepositoryOptions) {}

  /** Resolves to the stored records of a collection or of one partition, tombstones included. */
  loadRecords(collection: string, partitionId?: string): Promise<BaseRecord[]> {
    return this.enqueueTask(async () => {
      const shardStore = await this.openShardStore();
      if (!this.isJournalReplayed) {
        const hasStagedChanges = await shardStore.replayJournal();
        this.isJournalReplayed = true;
        if (hasStagedChanges) this.startWrite();
      }
      return shardStore.loadRecords(collection, partitionId);
    });
  }

  /** Starts to store `batches`. Several batches are atomic, and must together fit in one value. */
  saveBatches(batches: StoredBatch[]): void {
    assertValueLength(batches);
    this.pendingTransactions.push(batches);
    if (this.failureCount === 0) this.options.onSaveStatusChange('saving');
    this.startWrite();
  }

  /** Resolves when every earlier `saveBatches` call is stored. */
  flushWrites(): Promise<void> {
    this.queuedWrite ??= this.enqueueTask(() => this.writePendingTransactions());
    return this.queuedWrite;
  }

  /**
   * Erases every partition of `collection` except `retainedIds`, unsaved records included, and
   * leaves no tombstones. This rolls back a bulk write that is too large for the journal.
   */
  prunePartitions(collection: string, retainedIds: readonly string[]): Promise<void> {
    return this.enqueueTask(async () => {
      const shardStore = await this.openShardStore();
      await shardStore.prunePartitions(collection, retainedIds);
    });
  }

  private startWrite(): void {
    // handleWriteFailure has already reported the error and scheduled a retry.
    this.flushWrites().catch(() => undefined);
  }

  private async writePendingTransactions(): Promise<void> {
    this.queuedWrite = undefined;
    clearTimeout(this.retryTimer);
    try {
      const shardStore = await this.openShardStore();
      this.pendingTransactions.forEach((batches) => shardStore.stageTransaction(batches));
      this.pendingTransactions = [];
      await shardStore.writeStagedChanges();
    } catch (error) {
      this.handleWriteFailure(error);
      throw error;
    }
    this.failureCount = 0;
    this.options.onSaveStatusChange(this.pendingTransactions.length > 0 ? 'saving' : 'saved');
  }

  private handleWriteFailure(error: unknown): void {
    if (this.failureCount === 0) {
      this.options.crashReporter.reportError(error, { operation: 'writeRecords' });
    }
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.retryTimer = setTimeout(() => this.startWrite(), delayMs);
    this.failureCount += 1;
    this.options.onSaveStatusChange('failed');
  }

  private async openShardStore(): Promise<ShardStore> {
    this.shardStore ??= new ShardStore(this.options, await this.options.keyValueStore.getAllKeys());
    return this.shardStore;
  }

  private enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = this.lastTask.then(runTask);
    this.lastTask = task.catch(() => undefined);
    return task;
  }
}
