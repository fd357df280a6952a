import type { AppThunk } from '@/store/createAppStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';

export function saveCurrentItem(attemptId: string, itemId: string): AppThunk {
  return (dispatch, getState) => {
    const session = selectRecord(getState(), 'simulationSessions', attemptId);
    if (session) dispatch(saveRecord('simulationSessions', { ...session, currentItemId: itemId }));
  };
}

export function toggleBookmark(attemptId: string, itemId: string): AppThunk {
  return (dispatch, getState) => {
    const session = selectRecord(getState(), 'simulationSessions', attemptId);
    if (!session) return;

    const bookmarkedItemIds = session.bookmarkedItemIds.includes(itemId)
      ? session.bookmarkedItemIds.filter((id) => id !== itemId)
      : [...session.bookmarkedItemIds, itemId];
    dispatch(saveRecord('simulationSessions', { ...session, bookmarkedItemIds }));
  };
}
