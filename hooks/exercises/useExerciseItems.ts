import type { SubjectContent } from '@/domain/content/contentTypes';
import type { Exercise } from '@/domain/exercises/exerciseSchema';
import { isGeographyQuestionId } from '@/domain/geography/questionIds';
import type { GeographyQuestion } from '@/domain/geography/questionTypes';
import { useGeographyQuestions } from '@/hooks/geography/useGeographyQuestions';
import { useSubjectContents } from '@/hooks/subjects/useSubjectContent';
import { useAppSelector } from '@/hooks/useStore';
import { selectSyllabusLessonsByExerciseId } from '@/store/subjects/syllabus';

export type ExerciseItem = { exercise: Exercise; figuresByPath?: SubjectContent['figuresByPath'] };

export type RunnerItem = Omit<ExerciseItem, 'exercise'> & {
  exercise: Exercise | GeographyQuestion;
};

export type ExerciseItemsState =
  | { status: 'loading' }
  | { status: 'failed'; error?: unknown; retry: () => void }
  | { status: 'loaded'; items: RunnerItem[] };

/** Loads exercises of any subjects, in the given order. Omits ids outside the student's syllabus. */
export function useExerciseItems(exerciseIds: readonly string[]): ExerciseItemsState {
  const lessonsByExerciseId = useAppSelector(selectSyllabusLessonsByExerciseId);
  const subjectIds = [
    ...new Set(exerciseIds.flatMap((id) => lessonsByExerciseId.get(id)?.subject.id ?? [])),
  ];
  const contentQueries = useSubjectContents(subjectIds);
  const hasGeographyQuestion = exerciseIds.some(isGeographyQuestionId);
  const geographyQuery = useGeographyQuestions(hasGeographyQuestion);
  const queries = hasGeographyQuestion ? [...contentQueries, geographyQuery] : contentQueries;

  const error = queries.find((query) => query.isError)?.error;
  if (error) {
    return {
      status: 'failed',
      error,
      retry: () => queries.forEach((query) => void query.refetch()),
    };
  }
  if (queries.some((query) => query.isPending)) return { status: 'loading' };

  const items = exerciseIds.flatMap((exerciseId) => {
    const subjectId = lessonsByExerciseId.get(exerciseId)?.subject.id;
    const content = subjectId && contentQueries[subjectIds.indexOf(subjectId)]?.data;
    const exercise =
      content?.exercisesById[exerciseId] ??
      geographyQuery.data?.find(({ id }) => id === exerciseId);
    return exercise ? { exercise, figuresByPath: content?.figuresByPath } : [];
  });
  return { status: 'loaded', items };
}
