import type { AppThunk } from '@/store/createAppStore';
import { rebuildExerciseProgress } from '@/store/exercises/attempts';
import { listPackIds, refreshPackSummary } from '@/store/flashcards/packSummaries';
import { flushWrites } from '@/store/persistence/persistenceThunks';
import type { RecordBatch } from '@/store/records/recordsReducer';

/** Recomputes and stores the device-only records that derive from `mergedBatches`. */
export function rebuildProjections(mergedBatches: RecordBatch[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const batches = mergedBatches.filter(({ records }) => records.length > 0);
    if (batches.some(({ collection }) => collection === 'attempts')) {
      await dispatch(rebuildExerciseProgress());
    }
    const cards = batches.flatMap((batch) => (batch.collection === 'cards' ? batch.records : []));
    for (const packId of listPackIds(cards)) await dispatch(refreshPackSummary(packId));
    await dispatch(flushWrites());
  };
}
