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

  constructor(
    private readonly collection: string,
    private readonly allocateKey: () => string,
  ) {}

  getRecord(id: string): BaseRecord | undefined {
    return this.shardsByRecordId.get(id)?.recordsById.get(id);
  }

  getRecords(): BaseRecord[] {
    const records: BaseRecord[] = [];
    this.shardsByRecordId.forEach((shard, id) => {
      const record = shard.recordsById.get(id);
      if (record) records.push(record);
    });
    return records;
  }

  getDirtyRecords(): BaseRecord[] {
    return [...this.dirtyIds].flatMap((id) => this.getRecord(id) ?? []);
  }

  /** Returns the key of each dirty record's shard. */
  getDirtyShardKeys(): string[] {
    return [...this.dirtyIds].flatMap((id) => this.shardsByRecordId.get(id)?.key ?? []);
  }

  /** Adds a shard read from storage. Of two versions of a record, the newer one wins. */
  addStoredShard(
    storedShard: Pick<Shard, 'key' | 'serializedLength' | 'isDamaged'>,
    records: BaseRecord[],
  ): void {
    const shard: Shard = { ...storedShard, collection: this.collection, recordsById: new Map() };
    for (const record of records) {
      const otherVersion = this.getRecord(record.id);
      if (otherVersion && isNewerVersion(otherVersion, record)) {
        // The later version may not be stored yet, so this one stays in its shard.
        shard.recordsById.set(record.id, record);
        continue;
      }
      if (otherVersion) this.removeRecord(otherVersion);
      this.assignRecord(record, shard);
    }
    this.lastShard = shard;
  }

  /** Puts `record` in a shard, and returns that shard. */
  putRecord(record: BaseRecord): Shard {
    const recordLength = getSerializedLength(record);
    const getNextLength = (shard: Shard): number =>
      shard.serializedLength + recordLength - getSerializedLength(shard.recordsById.get(record.id));
    const hasCapacity = (shard: Shard | undefined): boolean => {
      if (!shard || shard.isDamaged) return false;
      const isOnlyRecord = shard.recordsById.size === 1 && shard.recordsById.has(record.id);
      const maxLength = Math.max(MAX_SHARD_LENGTH, shard.serializedLength);
      return isOnlyRecord || getNextLength(shard) <= maxLength;
    };

    const candidates = [this.shardsByRecordId.get(record.id), this.lastShard];
    const shard = candidates.find(hasCapacity) ?? this.createShard();
    shard.serializedLength = getNextLength(shard);
    this.assignRecord(record, shard);
    return shard;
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

  private createShard(): Shard {
    this.lastShard = {
      key: this.allocateKey(),
      collection: this.collection,
      recordsById: new Map(),
      serializedLength: 0,
      isDamaged: false,
    };
    return this.lastShard;
  }
}
