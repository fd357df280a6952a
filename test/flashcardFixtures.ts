import type { RecordFields } from '@/domain/records/collections';
import { getLocalDayStart } from '@/domain/time/localDays';
import { getSubjectOutline } from '@/services/content/contentIndex';
import { saveRecords } from '@/store/records/recordThunks';

import { TEST_NOW_MS } from './createTestServices';
import { buildScheduleFields } from './recordBuilders';

export const SUBJECTS = [{ id: 'biology', syllabusVariants: [] }];

/** A bundled pack with several lessons, so that one can be covered without the others. */
export const PACK = getSubjectOutline('biology').chapters.find(({ lessons }) => lessons.length > 1);

export const CARD_IDS = PACK.lessons.flatMap(({ cardIds }) => cardIds);

/** Saves schedules in `PACK` with interval 4 and ease 2.5 that are due today. */
export function saveSchedules(
  cardIds: string[],
  overrides: Partial<RecordFields<'cardSchedules'>> = {},
) {
  const fields = {
    packId: PACK.id,
    intervalDays: 4,
    dueAt: getLocalDayStart(TEST_NOW_MS),
    firstReviewedAt: getLocalDayStart(TEST_NOW_MS, -4),
    lastReviewedAt: getLocalDayStart(TEST_NOW_MS, -4),
    ...overrides,
  };
  return saveRecords(
    'cardSchedules',
    cardIds.map((id) => buildScheduleFields({ id, ...fields })),
  );
}
