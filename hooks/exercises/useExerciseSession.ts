import type { OutcomesById } from '@/domain/records/exerciseSessionSchema';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { type ExerciseSet, selectInitialSession } from '@/store/exercises/sessions';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';

import { useInitialSelection } from './useInitialSelection';

type OpenSession = {
  exerciseIds: string[];
  outcomesById: OutcomesById;
  saveOutcomes: (outcomesById: OutcomesById) => void;
};

/** Resumes or starts the session of `set`. Its exercises stay fixed until the component unmounts. */
export function useExerciseSession(set: ExerciseSet): OpenSession {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const session = useInitialSelection((state) =>
    selectInitialSession(state, set, clock.getNowMs()),
  );
  // A second player, opened from the linked lesson, can advance the same session.
  const savedSession = useAppSelector((state) =>
    selectRecord(state, 'exerciseSessions', session.id),
  );
  const { outcomesById } = savedSession?.startedAt === session.startedAt ? savedSession : session;

  return {
    exerciseIds: session.exerciseIds,
    outcomesById,
    saveOutcomes: (nextOutcomesById) =>
      dispatch(saveRecord('exerciseSessions', { ...session, outcomesById: nextOutcomesById })),
  };
}
