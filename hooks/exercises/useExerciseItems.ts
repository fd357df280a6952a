import { useQueries } from '@tanstack/react-query';

import type { SubjectContent } from '@/domain/content/contentTypes';
import type { Exercise } from '@/domain/exercises/exerciseSchema';
import type { GeographyQuestion } from '@/domain/geography/questionTypes';
import { useSubjectContents } from '@/hooks/subjects/useSubjectContent';
import { useAppSelector } from '@/hooks/useStore';
import { findQuestionBank } from '@/services/content/questionBanks';
import { selectSyllabusLessonsByExerciseId } from '@/store/subjects/syllabus';

import { getQuestionBankQuery } from './getQuestionBankQuery';

export type ExerciseItem = { exercise: Exercise; figuresByPath?: SubjectContent['figuresByPath'] };

export type RunnerItem = Omit<ExerciseItem, 'exercise'> & {
  exercise: Exercise | GeographyQuestion;
};

export type ExerciseItemsState =
  | { status: 'loading' }
  | { status: 'failed'; error?: unknown; retry: () => void; loadedItems?: RunnerItem[] }
  | { status: 'loaded'; items: RunnerItem[] };

/** Loads exercises in the given order. Omits ids outside the syllabus and the question banks. */
export function useExerciseItems(exerciseIds: readonly string[]): ExerciseItemsState {
  const lessonsByExerciseId = useAppSelector(selectSyllabusLessonsByExerciseId);
  const subjectIds = [
    ...new Set(exerciseIds.flatMap((id) => lessonsByExerciseId.get(id)?.subject.id ?? [])),
  ];
  const contentQueries = useSubjectContents(subjectIds);
  const banks = [...new Set(exerciseIds.flatMap((id) => findQuestionBank(id) ?? []))];
  const bankQueries = useQueries({ queries: banks.map((bank) => getQuestionBankQuery(bank)) });
  const queries = [...contentQueries, ...bankQueries];

  if (queries.some((query) => query.isPending)) return { status: 'loading' };

  const bankQuestions = bankQueries.flatMap((query) => query.data ?? []);
  const items = exerciseIds.flatMap((exerciseId) => {
    const subjectId = lessonsByExerciseId.get(exerciseId)?.subject.id;
    const content = subjectId && contentQueries[subjectIds.indexOf(subjectId)]?.data;
    const exercise =
      content?.exercisesById[exerciseId] ?? bankQuestions.find(({ id }) => id === exerciseId);
    return exercise ? { exercise, figuresByPath: content?.figuresByPath } : [];
  });
  const error = queries.find((query) => query.isError)?.error;
  if (!error) return { status: 'loaded', items };
  return {
    status: 'failed',
    error,
    retry: () => queries.forEach((query) => void query.refetch()),
    loadedItems: items,
  };
}
