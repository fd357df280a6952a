import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import { COLLECTIONS, type CollectionName } from '@/domain/records/collections';
import { hasLostText, resolveVersions } from '@/domain/sync/recordVersions';
import type { AppThunk } from '@/store/createAppStore';

import { saveConflictCopies, selectHasConflictCopy } from './conflictCopies';
import { storeVersions } from './localVersions';

export type IncomingRecord = {
  record: BaseRecord;
  /** This store uploaded `record`, so a later local version descends from it. */
  isOwnUpload: boolean;
};

type MergePlan = { winners: BaseRecord[]; losersToCopy: BaseRecord[] };

function planMerge(collection: CollectionName, incoming: IncomingRecord[]): AppThunk<MergePlan> {
  return (_dispatch, getState, { recordRepository }) => {
    const { textFields } = COLLECTIONS[collection];
    const plan: MergePlan = { winners: [], losersToCopy: [] };
    for (const { record, isOwnUpload } of incoming) {
      const local = recordRepository.findVersion(collection, record);
      if (!local) {
        plan.winners.push(record);
        continue;
      }
      const resolution = resolveVersions(local, record);
      if (resolution.winner !== local) plan.winners.push(resolution.winner);

      const isAncestor = isOwnUpload && resolution.winner === local;
      const isConflict = (local.isDirty || record.isDirty) && !isAncestor;
      if (!textFields || !isConflict || !hasLostText(resolution, textFields)) continue;
      if (!selectHasConflictCopy(getState(), collection, resolution.loser)) {
        plan.losersToCopy.push(resolution.loser);
      }
    }
    return plan;
  };
}

/** Merges the server's or a guest's versions into the local ones, and resolves once stored. */
export function mergeIncomingRecords(
  collection: CollectionName,
  incoming: IncomingRecord[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { recordRepository }) => {
    const records = incoming.map(({ record }) => record);
    await recordRepository.loadVersions(collection, records);

    let plan = dispatch(planMerge(collection, incoming));
    while (plan.losersToCopy.length > 0) {
      await dispatch(saveConflictCopies(collection, plan.losersToCopy));
      // The student may have typed during the write.
      plan = dispatch(planMerge(collection, incoming));
    }
    dispatch(storeVersions(collection, plan.winners));
    await recordRepository.flushWrites();
  };
}
