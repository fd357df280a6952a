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
  isClosed = false;
  private shardStore: ShardStore | undefined;
  private isJournalReplayed = false;
  private pendingTransactions: StoredBatch[][] = [];
  /** The records of `pendingTransactions`, by collection and id. */
  private readonly pendingRecords = new Map<string, Map<string, BaseRecord>>();
  private lastTask: Promise<unknown> = Promise.resolve();
  private queuedWrite: Promise<void> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: RecordRepositoryOptions) {}

  /** Resolves to the stored records of a collection, tombstones included. */
  loadRecords(collection: string): Promise<BaseRecord[]> {
    return this.enqueueRead((shardStore) => shardStore.loadRecords(collection));
  }

  /**
   * Loads `collections`, or one partition of them, with one read. Faster than `loadRecords`, because
   * the caller chooses between the stored versions of a record that moved to another shard.
   */
  loadBatches<Name extends string>(
    collections: readonly Name[],
    partitionId?: string,
  ): Promise<StoredBatch<Name>[]> {
    return this.enqueueRead((shardStore) => shardStore.loadBatches(collections, partitionId));
  }

  /** Loads the partitions of `records`, for `findVersion`. */
  loadVersions(collection: string, records: readonly BaseRecord[]): Promise<void> {
    return this.enqueueRead((shardStore) => shardStore.loadVersions(collection, records));
  }

  /** Returns the device's current version of `record`, whether or not it is written yet. */
  findVersion(collection: string, record: BaseRecord): BaseRecord | undefined {
    const pendingVersion = this.pendingRecords.get(collection)?.get(record.id);
    return pendingVersion ?? this.shardStore?.findVersion(collection, record);
  }

  /** Loads the shards that may hold a dirty record, for `getDirtyRecords`. */
  loadUnsyncedShards(collections: readonly string[]): Promise<void> {
    return this.enqueueRead(async (shardStore) => {
      for (const collection of collections) await shardStore.loadUnsyncedShards(collection);
    });
  }

  getDirtyRecords(collection: string): BaseRecord[] {
    const pendingById = this.pendingRecords.get(collection) ?? new Map<string, BaseRecord>();
    const stagedRecords = this.shardStore?.getDirtyRecords(collection) ?? [];
    return [
      ...stagedRecords.filter(({ id }) => !pendingById.has(id)),
      ...[...pendingById.values()].filter(({ isDirty }) => isDirty),
    ];
  }

  /** Lets `loadUnsyncedShards` skip, after a restart, the shards that have no dirty record now. */
  markSyncedShards(): Promise<void> {
    return this.enqueueRead((shardStore) => shardStore.markSyncedShards());
  }

  /** Returns the keys that loads have skipped. */
  getUnreadableKeys(): ReadonlySet<string> {
    return this.shardStore?.getUnreadableKeys() ?? new Set();
  }

  /** Starts to store `batches`. Several batches are atomic, and must together fit in one value. */
  saveBatches(batches: StoredBatch[]): void {
    assertValueLength(batches);
    if (this.isClosed) return;
    this.pendingTransactions.push(batches);
    for (const { collection, records } of batches) {
      const recordsById = this.pendingRecords.get(collection) ?? new Map<string, BaseRecord>();
      records.forEach((record) => recordsById.set(record.id, record));
      this.pendingRecords.set(collection, recordsById);
    }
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
   * leaves no tombstones. This rolls back a bulk write that is too large for the journal. A
   * partition with synced records is kept, because no later pull would return them.
   */
  prunePartitions(collection: string, retainedIds: readonly string[]): Promise<void> {
    return this.enqueueTask(async () => {
      const shardStore = await this.openShardStore();
      await shardStore.prunePartitions(collection, retainedIds);
    });
  }

  /** Erases one partition, synced records included, and leaves no tombstones. */
  erasePartition(collection: string, partitionId: string): Promise<void> {
    return this.enqueueRead((shardStore) => shardStore.erasePartition(collection, partitionId));
  }

  /** Runs `runTask` after the earlier reads and writes. Rejects after `close`. */
  enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) return Promise.reject(new Error('The repository is closed'));
    const task = this.lastTask.then(runTask);
    this.lastTask = task.catch(() => undefined);
    return task;
  }

  /** Resolves when the queued tasks have ended. Nothing is read or written after that. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastTask;
    clearTimeout(this.retryTimer);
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
      this.pendingRecords.clear();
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

  private enqueueRead<Result>(read: (shardStore: ShardStore) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      const shardStore = await this.openShardStore();
      if (!this.isJournalReplayed) {
        const hasStagedChanges = await shardStore.replayJournal();
        this.isJournalReplayed = true;
        if (hasStagedChanges) this.startWrite();
      }
      return read(shardStore);
    });
  }
}
