import { getLocalDayStart } from '@/domain/time/localDays';
import { saveRecord } from '@/store/records/recordThunks';
import { saveSubjectChoices } from '@/store/subjects/chosenSubjects';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { answerExercises, BIOLOGY, EXERCISE_IDS } from '@/test/progressFixtures';
import { startTestStore } from '@/test/startTestStore';

import { selectInitialSession } from './sessions';

it.each([
  ['the same day', 1],
  ['a later day', 2],
])('continues a limited missed set past its skipped exercises on %s', async (_day, dayOffset) => {
  const { dispatch, getState } = await startTestStore();
  const [firstId, secondId, thirdId] = EXERCISE_IDS;
  const set = { scope: 'missed', maxCount: '2' };
  dispatch(saveSubjectChoices([BIOLOGY]));
  dispatch(answerExercises([firstId, secondId, thirdId], false));
  const session = selectInitialSession(getState(), set, getLocalDayStart(TEST_NOW_MS, 1));
  const outcomesById = { [firstId]: 'skipped', [secondId]: 'skipped' };
  dispatch(saveRecord('exerciseSessions', { ...session, outcomesById }));

  const nowMs = getLocalDayStart(TEST_NOW_MS, dayOffset);

  expect(selectInitialSession(getState(), set, nowMs).exerciseIds).toEqual([thirdId, firstId]);
});
