import { EXPORT_ACCOUNT_DATA } from '@/domain/account/accountContracts';
import type { Account } from '@/domain/account/accountSchema';
import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import { COLLECTION_NAMES } from '@/domain/records/collections';
import { shareJsonFile } from '@/services/shareJsonFile';
import type { AppThunk } from '@/store/createAppStore';
import { flushWrites } from '@/store/persistence/persistenceThunks';
import { syncNow } from '@/store/sync/syncThunks';

export const EXPORT_FILE_NAME = 'spor-la-bac.json';

function loadAllRecords(): AppThunk<Promise<Record<string, BaseRecord[]>>> {
  return async (dispatch, _getState, { recordRepository }) => {
    await dispatch(flushWrites());
    const recordsByCollection: Record<string, BaseRecord[]> = {};
    for (const collection of COLLECTION_NAMES) {
      const records = await recordRepository.loadRecords(collection);
      recordsByCollection[collection] = records.filter(({ deletedAt }) => deletedAt === undefined);
    }
    return recordsByCollection;
  };
}

/** Shares the student's data as one JSON file. `isComplete` is false when the server's part is missing. */
export function exportData(account: Account | null): AppThunk<Promise<{ isComplete: boolean }>> {
  return async (dispatch, _getState, { functionsClient, clock }) => {
    await dispatch(syncNow());
    const serverData = account
      ? await functionsClient.callFunction(EXPORT_ACCOUNT_DATA, {}).catch(() => undefined)
      : { documents: {} };

    const contents = {
      exportedAt: clock.getNowMs(),
      isComplete: serverData !== undefined,
      account,
      records: await dispatch(loadAllRecords()),
      serverDocuments: serverData?.documents,
    };
    await shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(contents, null, 2));
    return { isComplete: contents.isComplete };
  };
}
