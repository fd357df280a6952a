import { weakMapMemoize } from '@reduxjs/toolkit';

import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import type { CollectionName, CollectionRecord } from '@/domain/records/collections';
import type { RootState } from '@/store/createAppStore';

import { findRecord, type RecordTable } from './recordTable';

function isLiveRecord(record: BaseRecord): boolean {
  return record.deletedAt === undefined;
}

const listChunkRecords = weakMapMemoize((chunk: readonly BaseRecord[]) =>
  chunk.filter(isLiveRecord),
);

const listCollectionRecords = weakMapMemoize(({ chunks }: RecordTable) =>
  ([] as BaseRecord[]).concat(...chunks.map((chunk) => listChunkRecords(chunk))),
);

/** Returns undefined when the record is absent, deleted or not loaded. */
export function selectRecord<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  id: string,
): CollectionRecord<Name> | undefined {
  const record = findRecord(state.records[collection], id);
  return record && isLiveRecord(record) ? (record as CollectionRecord<Name>) : undefined;
}

/**
 * Returns the loaded records without tombstones, in unspecified order. The array keeps its identity
 * until the collection changes.
 */
export function selectRecords<Name extends CollectionName>(
  state: RootState,
  collection: Name,
): readonly CollectionRecord<Name>[] {
  return listCollectionRecords(state.records[collection]) as CollectionRecord<Name>[];
}
