import { DELETED_PACK_RETENTION_MS, PACK_CONTENT_COLLECTIONS } from '@/domain/records/packSchema';
import type { AppThunk } from '@/store/createAppStore';
import { GUEST_OWNER_ID } from '@/store/persistence/storageKeys';
import { findRecord } from '@/store/records/recordTable';
import { selectRecords } from '@/store/records/recordSelectors';
import { deleteRecord } from '@/store/records/recordThunks';

/** Erases from the device the contents of packs deleted `DELETED_PACK_RETENTION_MS` ago. */
export function purgeDeletedPacks(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, ownerId, recordRepository }) => {
    for (const { id } of selectRecords(getState(), 'packSummaries')) {
      const pack = findRecord(getState().records.packs, id);
      if (pack?.deletedAt === undefined) continue;
      // An unsent delete can still lose to a later rename, and no pull would return the cards.
      if (pack.isDirty && ownerId !== GUEST_OWNER_ID) continue;
      if (clock.getNowMs() - pack.deletedAt < DELETED_PACK_RETENTION_MS) continue;

      for (const collection of PACK_CONTENT_COLLECTIONS) {
        await recordRepository.erasePartition(collection, id);
      }
      dispatch(deleteRecord('packSummaries', id));
    }
  };
}
