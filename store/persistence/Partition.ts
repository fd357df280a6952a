import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import { isNewerVersion } from '@/domain/sync/recordVersions';

/** In UTF-16 code units, so at most 48 KB of UTF-8. Only a shard with one record is longer. */
const MAX_SHARD_LENGTH = 16_000;

export type Shard = {
  key: string;
  collection: string;
  recordsById: Map<string, BaseRecord>;
  serializedLength: number;
  /** A damaged shard is never written: its records move to other shards as they change. */
  isDamaged: boolean;
};

type StoredShard = Pick<Shard, 'key' | 'serializedLength' | 'isDamaged'> & {
  records: BaseRecord[];
};

function getSerializedLength(record: BaseRecord | undefined): number {
  if (!record) return 0;
  // Measured as if dirty, so that clearing isDirty after an upload never changes the length.
  const flagLength = String(record.isDirty).length - 'true'.length;
  return JSON.stringify(record).length - flagLength + ','.length;
}

/**
 * Assigns the records of one partition to shards of bounded size. A record that outgrows its shard
 * is copied to another, and its earlier version is dropped only when a later load finds both. No
 * order of interrupted writes can therefore lose it.
 */
export class Partition {
  private readonly shardsByRecordId = new Map<string, Shard>();
  private readonly dirtyIds = new Set<string>();
  private lastShard: Shard | undefined;
  /** Indexed at the first lookup or write, because the load at start needs no index. */
  private unindexedShards: StoredShard[] = [];

  constructor(
    private readonly collection: string,
    private readonly allocateKey: () => string,
  ) {}

  getRecord(id: string): BaseRecord | undefined {
    this.indexStoredShards();
    return this.getIndexedRecord(id);
  }

  getRecords(): BaseRecord[] {
    this.indexStoredShards();
    return this.getIndexedRecords();
  }

  /** Like `getRecords`, but builds no index, so it can also return a record's older versions. */
  getVersions(): BaseRecord[] {
    return this.getIndexedRecords().concat(...this.unindexedShards.map(({ records }) => records));
  }

  getDirtyRecords(): BaseRecord[] {
    this.indexStoredShards();
    return [...this.dirtyIds].flatMap((id) => this.getIndexedRecord(id) ?? []);
  }

  /** Returns the key of each dirty record's shard. */
  getDirtyShardKeys(): string[] {
    this.indexStoredShards();
    return [...this.dirtyIds].flatMap((id) => this.shardsByRecordId.get(id)?.key ?? []);
  }

  addStoredShard(storedShard: StoredShard): void {
    this.unindexedShards.push(storedShard);
  }

  /** Puts `record` in a shard, and returns that shard. */
  putRecord(record: BaseRecord): Shard {
    this.indexStoredShards();
    const recordLength = getSerializedLength(record);
    for (const shard of [this.shardsByRecordId.get(record.id), this.lastShard]) {
      if (!shard || shard.isDamaged) continue;
      const replacedRecord = shard.recordsById.get(record.id);
      const nextLength =
        shard.serializedLength + recordLength - getSerializedLength(replacedRecord);
      const isOnlyRecord = replacedRecord !== undefined && shard.recordsById.size === 1;
      if (isOnlyRecord || nextLength <= Math.max(MAX_SHARD_LENGTH, shard.serializedLength)) {
        shard.serializedLength = nextLength;
        this.assignRecord(record, shard);
        return shard;
      }
    }

    const shard = this.createShard({
      key: this.allocateKey(),
      serializedLength: recordLength,
      isDamaged: false,
    });
    this.assignRecord(record, shard);
    return shard;
  }

  /** Of two stored versions of a record, the newer one wins. */
  private indexStoredShards(): void {
    if (this.unindexedShards.length === 0) return;
    for (const { records, ...shardFields } of this.unindexedShards) {
      const shard = this.createShard(shardFields);
      for (const record of records) {
        const otherVersion = this.getIndexedRecord(record.id);
        if (otherVersion && isNewerVersion(otherVersion, record)) {
          // The later version may not be stored yet, so this one stays in its shard.
          shard.recordsById.set(record.id, record);
          continue;
        }
        if (otherVersion) this.removeRecord(otherVersion);
        this.assignRecord(record, shard);
      }
    }
    this.unindexedShards = [];
  }

  private getIndexedRecord(id: string): BaseRecord | undefined {
    return this.shardsByRecordId.get(id)?.recordsById.get(id);
  }

  private getIndexedRecords(): BaseRecord[] {
    const records: BaseRecord[] = [];
    this.shardsByRecordId.forEach((shard, id) => {
      const record = shard.recordsById.get(id);
      if (record) records.push(record);
    });
    return records;
  }

  private assignRecord(record: BaseRecord, shard: Shard): void {
    shard.recordsById.set(record.id, record);
    this.shardsByRecordId.set(record.id, shard);
    if (record.isDirty) this.dirtyIds.add(record.id);
    else this.dirtyIds.delete(record.id);
  }

  private removeRecord(record: BaseRecord): void {
    const shard = this.shardsByRecordId.get(record.id);
    if (!shard) return;
    shard.recordsById.delete(record.id);
    shard.serializedLength -= getSerializedLength(record);
  }

  private createShard(fields: Omit<StoredShard, 'records'>): Shard {
    this.lastShard = { ...fields, collection: this.collection, recordsById: new Map() };
    return this.lastShard;
  }
}
