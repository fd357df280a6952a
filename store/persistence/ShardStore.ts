import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import { getPartitionId } from '@/domain/records/collections';
import { isNewerVersion } from '@/domain/sync/recordVersions';
import type { KeyValueEntry } from '@/services/keyValueStore/keyValueStore';

import { KeyIndex } from './KeyIndex';
import { Partition, type Shard } from './Partition';
import { isJournaled, serializeBatches, type StoredBatch } from './storageFormat';
import { getJournalPrefix, getKeyPrefix, getShardCollection, getShardPrefix } from './storageKeys';
import { SyncMarkers } from './SyncMarkers';
import { ValueReader, type ValueReaderOptions } from './ValueReader';

export type ShardStoreOptions = ValueReaderOptions & { ownerId: string };

/** Bounds the memory that one call to the native module takes during a large import. */
const MAX_SHARDS_PER_WRITE = 100;

/** Without a JIT, `concat` is many times faster than `flat` and `flatMap`. */
function concatRecords(recordLists: BaseRecord[][]): BaseRecord[] {
  return ([] as BaseRecord[]).concat(...recordLists);
}

function serializeShard({ key, collection, recordsById }: Shard): KeyValueEntry {
  return [key, serializeBatches([{ collection, records: [...recordsById.values()] }])];
}

/** One owner's shards and journal. The caller must not run two asynchronous methods at once. */
export class ShardStore {
  private readonly keyIndex: KeyIndex;
  private readonly valueReader: ValueReader;
  private readonly syncMarkers: SyncMarkers;
  private readonly partitionsByPrefix = new Map<string, Partition>();
  private readonly loadedKeys = new Set<string>();
  private readonly unsavedShards = new Set<Shard>();
  private unsavedJournalEntries: KeyValueEntry[] = [];
  private storedJournalKeys: string[] = [];

  constructor(
    private readonly options: ShardStoreOptions,
    allKeys: readonly string[],
  ) {
    this.keyIndex = new KeyIndex(options.ownerId, allKeys);
    this.valueReader = new ValueReader(options, this.keyIndex);
    this.syncMarkers = new SyncMarkers(options.keyValueStore, allKeys);
  }

  async loadRecords(collection: string): Promise<BaseRecord[]> {
    const prefix = getShardPrefix(this.options.ownerId, collection);
    await this.loadShards(this.getUnloadedKeys(prefix));
    return concatRecords(this.findPartitions(prefix).map((partition) => partition.getRecords()));
  }

  async loadBatches<Name extends string>(
    collections: readonly Name[],
    partitionId?: string,
  ): Promise<StoredBatch<Name>[]> {
    const getPrefix = (collection: Name): string =>
      getShardPrefix(this.options.ownerId, collection, partitionId);
    await this.loadShards(
      collections.flatMap((collection) => this.getUnloadedKeys(getPrefix(collection))),
    );
    return collections.map((collection) => {
      const partitions = this.findPartitions(getPrefix(collection));
      const records = concatRecords(partitions.map((partition) => partition.getVersions()));
      return { collection, records };
    });
  }

  async loadVersions(collection: string, records: readonly BaseRecord[]): Promise<void> {
    const prefixes = new Set(records.map((record) => this.getRecordPrefix(collection, record)));
    const keys = this.getUnloadedKeys(getShardPrefix(this.options.ownerId, collection));
    await this.loadShards(keys.filter((key) => prefixes.has(getKeyPrefix(key))));
  }

  findVersion(collection: string, record: BaseRecord): BaseRecord | undefined {
    const prefix = this.getRecordPrefix(collection, record);
    return this.partitionsByPrefix.get(prefix)?.getRecord(record.id);
  }

  async loadUnsyncedShards(collection: string): Promise<void> {
    const keys = this.getUnloadedKeys(getShardPrefix(this.options.ownerId, collection));
    await this.loadShards(keys.filter((key) => !this.syncMarkers.hasMarker(key)));
  }

  getDirtyRecords(collection: string): BaseRecord[] {
    const partitions = this.findPartitions(getShardPrefix(this.options.ownerId, collection));
    return partitions.flatMap((partition) => partition.getDirtyRecords());
  }

  getUnreadableKeys(): ReadonlySet<string> {
    return this.valueReader.skippedKeys;
  }

  /** Only a lazy collection needs markers, because the others are loaded at start. */
  async markSyncedShards(): Promise<void> {
    const { ownerId, collections } = this.options;
    if (this.unsavedShards.size > 0) return;
    const cleanKeys = Object.keys(collections)
      .filter((collection) => collections[collection]?.isLazy)
      .flatMap((collection) => this.getCleanKeys(getShardPrefix(ownerId, collection)));
    await this.syncMarkers.addMarkers(cleanKeys);
  }

  /** Stages the transactions that a crash interrupted. Returns true if there were any. */
  async replayJournal(): Promise<boolean> {
    const keys = this.getUnloadedKeys(getJournalPrefix(this.options.ownerId));
    const entries = await this.valueReader.readValues(keys);
    for (const { collection, records } of entries.flatMap((entry) => entry.batches)) {
      for (const record of records) await this.replayRecord(collection, record);
    }
    this.storedJournalKeys.push(
      ...entries.filter((entry) => !entry.isDamaged).map(({ key }) => key),
    );
    return entries.length > 0;
  }

  /** Assigns records to shards in memory, for the next `writeStagedChanges`. */
  stageTransaction(batches: StoredBatch[]): void {
    if (isJournaled(batches)) {
      const key = this.allocateKey(getJournalPrefix(this.options.ownerId));
      this.unsavedJournalEntries.push([key, serializeBatches(batches)]);
    }
    for (const { collection, records } of batches) {
      for (const record of records) {
        const partition = this.getPartition(this.getRecordPrefix(collection, record));
        this.unsavedShards.add(partition.putRecord(record));
      }
    }
  }

  /** After a rejection, the next call resumes at the step that failed. */
  async writeStagedChanges(): Promise<void> {
    const { keyValueStore } = this.options;
    if (this.unsavedJournalEntries.length > 0) {
      await keyValueStore.setMany(this.unsavedJournalEntries);
      this.storedJournalKeys.push(...this.unsavedJournalEntries.map(([key]) => key));
      this.unsavedJournalEntries = [];
    }
    while (this.unsavedShards.size > 0) {
      const shards = [...this.unsavedShards].slice(0, MAX_SHARDS_PER_WRITE);
      await this.syncMarkers.removeMarkers(shards.map(({ key }) => key));
      await keyValueStore.setMany(shards.map(serializeShard));
      shards.forEach((shard) => this.unsavedShards.delete(shard));
    }
    if (this.storedJournalKeys.length > 0) {
      await keyValueStore.removeMany(this.storedJournalKeys);
      this.storedJournalKeys = [];
    }
  }

  async prunePartitions(collection: string, retainedIds: readonly string[]): Promise<void> {
    const { ownerId } = this.options;
    const retainedPrefixes = new Set(
      retainedIds.map((id) => getShardPrefix(ownerId, collection, id)),
    );
    const collectionPrefix = getShardPrefix(ownerId, collection);
    // A collection without partitions keeps its shards directly under collectionPrefix.
    retainedPrefixes.add(collectionPrefix);
    for (const prefix of new Set(this.keyIndex.getKeys(collectionPrefix).map(getKeyPrefix))) {
      if (retainedPrefixes.has(prefix)) continue;
      if (await this.hasSyncedRecords(collection, prefix)) retainedPrefixes.add(prefix);
    }

    const keys = this.keyIndex.getKeys(collectionPrefix);
    await this.eraseShards(keys.filter((key) => !retainedPrefixes.has(getKeyPrefix(key))));
  }

  erasePartition(collection: string, partitionId: string): Promise<void> {
    const prefix = getShardPrefix(this.options.ownerId, collection, partitionId);
    return this.eraseShards(this.keyIndex.getKeys(prefix));
  }

  /** `keys` must cover whole partitions. */
  private async eraseShards(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    for (const shard of this.unsavedShards) {
      if (keys.includes(shard.key)) this.unsavedShards.delete(shard);
    }
    keys.forEach((key) => this.partitionsByPrefix.delete(getKeyPrefix(key)));
    this.keyIndex.removeKeys(keys);
    await this.syncMarkers.removeMarkers(keys);
    await this.options.keyValueStore.removeMany(keys);
  }

  private async hasSyncedRecords(collection: string, prefix: string): Promise<boolean> {
    if (this.options.collections[collection]?.isDeviceOnly) return false;
    if (this.keyIndex.getKeys(prefix).some((key) => this.syncMarkers.hasMarker(key))) return true;
    await this.loadShards(this.getUnloadedKeys(prefix));
    const records = this.getPartition(prefix).getRecords();
    return records.some(({ isDirty }) => !isDirty);
  }

  private getCleanKeys(prefix: string): string[] {
    const partitions = this.findPartitions(prefix);
    const dirtyKeys = new Set(partitions.flatMap((partition) => partition.getDirtyShardKeys()));
    const keys = this.keyIndex.getKeys(prefix);
    return keys.filter((key) => this.loadedKeys.has(key) && !dirtyKeys.has(key));
  }

  private async replayRecord(collection: string, record: BaseRecord): Promise<void> {
    const prefix = this.getRecordPrefix(collection, record);
    await this.loadShards(this.getUnloadedKeys(prefix));
    const partition = this.getPartition(prefix);
    const storedRecord = partition.getRecord(record.id);
    if (storedRecord && !isNewerVersion(record, storedRecord)) return;
    this.unsavedShards.add(partition.putRecord(record));
  }

  private async loadShards(keys: string[]): Promise<void> {
    for (const { batches, ...shard } of await this.valueReader.readValues(keys)) {
      const records = concatRecords(batches.map((batch) => batch.records));
      this.getPartition(getKeyPrefix(shard.key)).addStoredShard({ ...shard, records });
      this.loadedKeys.add(shard.key);
    }
  }

  private getUnloadedKeys(prefix: string): string[] {
    return this.keyIndex.getKeys(prefix).filter((key) => !this.loadedKeys.has(key));
  }

  private allocateKey(prefix: string): string {
    const key = this.keyIndex.allocateKey(prefix);
    this.loadedKeys.add(key);
    return key;
  }

  private getRecordPrefix(collection: string, record: Record<string, unknown>): string {
    const partitionId = getPartitionId(this.options.collections[collection] ?? {}, record);
    return getShardPrefix(this.options.ownerId, collection, partitionId);
  }

  private findPartitions(prefix: string): Partition[] {
    return [...this.partitionsByPrefix]
      .filter(([partitionPrefix]) => partitionPrefix.startsWith(prefix))
      .map(([, partition]) => partition);
  }

  private getPartition(prefix: string): Partition {
    let partition = this.partitionsByPrefix.get(prefix);
    if (!partition) {
      partition = new Partition(getShardCollection(prefix), () => this.allocateKey(prefix));
      this.partitionsByPrefix.set(prefix, partition);
    }
    return partition;
  }
}
