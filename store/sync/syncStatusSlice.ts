import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncStatus } from '@/domain/sync/syncStatus';
import type { RootState } from '@/store/createAppStore';

const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: 'idle' as SyncStatus,
  reducers: {
    syncStatusChanged: (_status, action: PayloadAction<SyncStatus>) => action.payload,
  },
});

export const { syncStatusChanged } = syncStatusSlice.actions;
export const syncStatusReducer = syncStatusSlice.reducer;

export function selectSyncStatus(state: RootState): SyncStatus {
  return state.syncStatus;
}
