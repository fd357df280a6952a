import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import { isNewerVersion } from '@/domain/sync/recordVersions';

/** The records of one collection. A change copies one chunk, not the whole collection. */
export type RecordTable = {
  /**
   * Shared by the successive versions of a table. That is safe because an id's index never changes,
   * and an earlier version has no record at an index that was assigned later.
   */
  readonly indexesById: Map<string, number>;
  readonly chunks: readonly (readonly BaseRecord[])[];
};

const CHUNK_SIZE = 256;

export const EMPTY_TABLE: RecordTable = { indexesById: new Map(), chunks: [] };

/** Returns the record or tombstone with this `id`. */
export function findRecord(table: RecordTable, id: string): BaseRecord | undefined {
  const index = table.indexesById.get(id);
  if (index === undefined) return undefined;
  return table.chunks[Math.floor(index / CHUNK_SIZE)]?.[index % CHUNK_SIZE];
}

/** Returns `table` with `records` added. A record replaces only an older version. */
export function mergeRecords(table: RecordTable, records: readonly BaseRecord[]): RecordTable {
  const indexesById = table === EMPTY_TABLE ? new Map<string, number>() : table.indexesById;
  const changedChunks: BaseRecord[][] = [];
  for (const record of records) {
    let index = indexesById.get(record.id);
    if (index === undefined) {
      index = indexesById.size;
      indexesById.set(record.id, index);
    }
    const chunkIndex = Math.floor(index / CHUNK_SIZE);
    const chunk = (changedChunks[chunkIndex] ??= table.chunks[chunkIndex]?.slice() ?? []);
    const existing = chunk[index % CHUNK_SIZE];
    if (!existing || isNewerVersion(record, existing)) chunk[index % CHUNK_SIZE] = record;
  }

  const chunks = table.chunks.slice();
  changedChunks.forEach((chunk, chunkIndex) => (chunks[chunkIndex] = chunk));
  return { indexesById, chunks };
}
