import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { getQuizIndex, type QuizAssignment } from '@/domain/competition/quizRotation';
import type { CalendarWeek } from '@/domain/competition/weekCalendar';
import type { MultipleChoiceExercise } from '@/domain/exercises/exerciseSchema';
import { COMPETITION_QUIZZES } from '@/generated/server/competitionQuizzes';

/** Needs no transaction, because concurrent calls store the same assignment. */
async function assignQuiz(
  assignments: CollectionReference<QuizAssignment>,
  { weekId, weekIndex }: CalendarWeek,
  quizCount: number,
): Promise<QuizAssignment> {
  const { docs } = await assignments.orderBy('weekIndex', 'desc').limit(1).get();
  const assignment = { weekIndex, quizIndex: getQuizIndex(weekIndex, quizCount, docs[0]?.data()) };
  await assignments.doc(weekId).set(assignment);
  return assignment;
}

/** The first call for `week` stores its choice, so that adding to `quizzes` cannot change it. */
export async function loadQuiz(
  firestore: Firestore,
  week: CalendarWeek,
  quizzes = COMPETITION_QUIZZES,
): Promise<MultipleChoiceExercise[]> {
  const assignments = firestore.collection('competitions') as CollectionReference<QuizAssignment>;
  const storedAssignment = (await assignments.doc(week.weekId).get()).data();
  const { quizIndex } = storedAssignment ?? (await assignQuiz(assignments, week, quizzes.length));

  const quiz = quizzes[quizIndex];
  if (!quiz) {
    throw new RangeError(`quizIndex must be below ${quizzes.length}, received ${quizIndex}`);
  }
  return quiz;
}
