import type { RecordFields } from '@/domain/records/collections';

import { TEST_NOW_MS } from './createTestServices';

export function buildScheduleFields(
  overrides: Partial<RecordFields<'cardSchedules'>> = {},
): RecordFields<'cardSchedules'> {
  return {
    id: 'card-1',
    packId: 'pack-1',
    ease: 2.5,
    intervalDays: 1,
    repetitionCount: 1,
    lapseCount: 0,
    dueAt: TEST_NOW_MS,
    firstReviewedAt: TEST_NOW_MS,
    lastReviewedAt: TEST_NOW_MS,
    ...overrides,
  };
}

export function buildDraftFields(
  overrides: Partial<RecordFields<'drafts'>> = {},
): RecordFields<'drafts'> {
  return { id: 'exercise-1', text: 'Celula', finalAnswer: '', ...overrides };
}
