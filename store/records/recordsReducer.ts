import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/records/collections';

import { EMPTY_TABLE, mergeRecords, type RecordTable } from './recordTable';

export type RecordBatch = { collection: CollectionName; records: BaseRecord[] };

type RecordsState = Record<CollectionName, RecordTable>;

const INITIAL_STATE = Object.fromEntries(
  COLLECTION_NAMES.map((collection) => [collection, EMPTY_TABLE]),
) as RecordsState;

export const recordsMerged = createAction<RecordBatch[]>('records/merged');

/** Written without `createSlice`, because Immer would deep-freeze every record loaded at start. */
export function recordsReducer(state = INITIAL_STATE, action: UnknownAction): RecordsState {
  if (!recordsMerged.match(action)) return state;

  const nextState = { ...state };
  for (const { collection, records } of action.payload) {
    if (records.length > 0) nextState[collection] = mergeRecords(nextState[collection], records);
  }
  return nextState;
}
