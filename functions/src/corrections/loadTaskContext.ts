import type { Firestore } from 'firebase-admin/firestore';

import type { AnswerSource } from '@/domain/corrections/correctionSchemas';
import type { CorrectionTask } from '@/domain/corrections/correctionTask';
import { EXERCISE_NOT_FOUND_CODE } from '@/domain/corrections/requestFailure';
import type { Rubric } from '@/domain/exercises/rubricSchema';
import { hasWriting } from '@/domain/simulations/answers';
import type { AnswerContent } from '@/domain/simulations/attemptSchemas';
import { listItemLocations } from '@/domain/simulations/itemLocations';
import { getAttainableRubric } from '@/domain/simulations/scoreItem';
import { TRACK_SUBJECT_IDS } from '@/domain/simulations/tracks';
import { CORRECTION_TASKS } from '@/generated/server/correctionTasks';

import { RefusalError } from '../platform/errors';
import { type AttemptKey, readAttempt } from '../simulations/attemptStore';
import { getPaper } from '../simulations/papers';

export type TaskContext = {
  task: CorrectionTask;
  /** Present for an item of a simulation. */
  simulation?: { key: AttemptKey; answer: AnswerContent; attainableRubric: Rubric };
};

async function loadSimulationContext(
  firestore: Firestore,
  key: AttemptKey,
  itemId: string,
): Promise<TaskContext> {
  const { attempt, itemResults } = await readAttempt(firestore, key);
  // A correction reveals the rubric, which is secret while the attempt runs.
  if (attempt.state !== 'graded') throw new RefusalError('attemptNotGraded');

  const { sections, track, paperNumber } = getPaper(attempt.paperId);
  const location = listItemLocations(sections).find(({ item }) => item.id === itemId);
  if (!location) throw new RefusalError(EXERCISE_NOT_FOUND_CODE);
  const result = itemResults[itemId];
  if (!result || !hasWriting(result.answer)) throw new RefusalError('emptyAnswer');

  const { item, passage } = location;
  return {
    task: {
      ...item,
      subjectId: TRACK_SUBJECT_IDS[track],
      title: `Simularea ${paperNumber} · ${item.label}`,
      prompt: passage === undefined ? item.prompt : `${passage}\n\n${item.prompt}`,
    },
    simulation: { key, answer: result.answer, attainableRubric: getAttainableRubric(item, result) },
  };
}

/** Reads the prompt, rubric and model answer from the server's own content. */
export async function loadTaskContext(
  firestore: Firestore,
  uid: string,
  { exerciseId, simulationAttemptId }: AnswerSource,
): Promise<TaskContext> {
  if (simulationAttemptId !== null) {
    return loadSimulationContext(firestore, { uid, attemptId: simulationAttemptId }, exerciseId);
  }
  const task = CORRECTION_TASKS.find(({ id }) => id === exerciseId);
  if (!task) throw new RefusalError(EXERCISE_NOT_FOUND_CODE);
  return { task };
}
