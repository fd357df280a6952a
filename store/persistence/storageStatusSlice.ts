import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CollectionName } from '@/domain/records/collections';
import type { RootState } from '@/store/createAppStore';

import { getPartitionPath } from './storageKeys';

export type LoadStatus = 'idle' | 'loading' | 'loaded' | 'failed';

/** `failed` lasts until a retry has stored every change. */
export type SaveStatus = 'saved' | 'saving' | 'failed';

type StorageStatusState = {
  /** Keyed by `STUDY_DATA_SCOPE` or a partition path. */
  loadStatuses: Record<string, LoadStatus>;
  saveStatus: SaveStatus;
  hasDamagedData: boolean;
};

export const STUDY_DATA_SCOPE = 'studyData';

const initialState: StorageStatusState = {
  loadStatuses: {},
  saveStatus: 'saved',
  hasDamagedData: false,
};

const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    loadStatusChanged(state, action: PayloadAction<{ scope: string; status: LoadStatus }>) {
      state.loadStatuses[action.payload.scope] = action.payload.status;
    },
    saveStatusChanged(state, action: PayloadAction<SaveStatus>) {
      state.saveStatus = action.payload;
    },
    damageDetected(state) {
      state.hasDamagedData = true;
    },
  },
});

export const { loadStatusChanged, saveStatusChanged, damageDetected } = storageStatusSlice.actions;
export const storageStatusReducer = storageStatusSlice.reducer;

/** Returns the status of `loadStudyData`. */
export function selectLoadStatus(state: RootState): LoadStatus {
  return state.storageStatus.loadStatuses[STUDY_DATA_SCOPE] ?? 'idle';
}

/** Returns the status of `loadCollection` with the same arguments. */
export function selectCollectionLoadStatus(
  state: RootState,
  collection: CollectionName,
  partitionId?: string,
): LoadStatus {
  return state.storageStatus.loadStatuses[getPartitionPath(collection, partitionId)] ?? 'idle';
}

export function selectSaveStatus(state: RootState): SaveStatus {
  return state.storageStatus.saveStatus;
}

/** Returns true when a load since start skipped an unreadable value or an invalid record. */
export function selectHasDamagedData(state: RootState): boolean {
  return state.storageStatus.hasDamagedData;
}
