import {
  type DailyTestProgress,
  getDailyTestProgress,
  isDailyTestUnlocked,
} from '@/domain/geography/dailyTestStatus';
import type { ExerciseSession, OutcomesById } from '@/domain/records/exerciseSessionSchema';
import { useClockValue } from '@/hooks/useClockValue';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';

type DailyTestSession = {
  /** Undefined until the first answer. */
  session: ExerciseSession | undefined;
  progress: DailyTestProgress;
  saveSession: (exerciseIds: string[], outcomesById: OutcomesById) => void;
};

/** Returns the student's run through the test of `date`, without loading its questions. */
export function useDailyTestSession(date: string): DailyTestSession {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const session = useAppSelector((state) => selectRecord(state, 'dailyTestSessions', date));
  const isUnlocked = useClockValue((nowMs) => isDailyTestUnlocked(date, nowMs));

  function saveSession(exerciseIds: string[], outcomesById: OutcomesById): void {
    const startedAt = session?.startedAt ?? clock.getNowMs();
    dispatch(saveRecord('dailyTestSessions', { id: date, startedAt, exerciseIds, outcomesById }));
  }

  return { session, progress: getDailyTestProgress(session, isUnlocked), saveSession };
}
