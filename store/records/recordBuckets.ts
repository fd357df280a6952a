import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import { isNewerVersion } from '@/domain/sync/recordVersions';

/** An immutable hash table by record id. A change copies one bucket, not the whole collection. */
export type RecordBuckets = readonly ReadonlyMap<string, BaseRecord>[];

const BUCKET_COUNT = 509;
const HASH_MULTIPLIER = 31;

export const EMPTY_BUCKETS: RecordBuckets = Array.from({ length: BUCKET_COUNT }, () => new Map());

function getBucketIndex(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + id.charCodeAt(index)) % BUCKET_COUNT;
  }
  return hash;
}

/** Returns the record or tombstone with this `id`. */
export function findRecord(buckets: RecordBuckets, id: string): BaseRecord | undefined {
  return buckets[getBucketIndex(id)]?.get(id);
}

/** Returns `buckets` with `records` added. A record replaces only an older version. */
export function mergeRecords(
  buckets: RecordBuckets,
  records: readonly BaseRecord[],
): RecordBuckets {
  const changedBuckets = new Map<number, Map<string, BaseRecord>>();
  for (const record of records) {
    const bucketIndex = getBucketIndex(record.id);
    let recordsById = changedBuckets.get(bucketIndex);
    if (!recordsById) {
      recordsById = new Map(buckets[bucketIndex]);
      changedBuckets.set(bucketIndex, recordsById);
    }
    const existing = recordsById.get(record.id);
    if (!existing || isNewerVersion(record, existing)) recordsById.set(record.id, record);
  }

  const nextBuckets = [...buckets];
  for (const [bucketIndex, recordsById] of changedBuckets) nextBuckets[bucketIndex] = recordsById;
  return nextBuckets;
}
