import type { SubjectContent } from '@/domain/content/contentTypes';
import type { Exercise } from '@/domain/exercises/exerciseSchema';
import { useSubjectContents } from '@/hooks/subjects/useSubjectContent';
import { useAppSelector } from '@/hooks/useStore';
import { selectSyllabusLessonsByExerciseId } from '@/store/subjects/syllabus';

export type ExerciseItem = { exercise: Exercise; figuresByPath?: SubjectContent['figuresByPath'] };

type ExerciseItemsState =
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'loaded'; items: ExerciseItem[] };

/** Loads exercises of any subjects, in the given order. Omits ids outside the student's syllabus. */
export function useExerciseItems(exerciseIds: readonly string[]): ExerciseItemsState {
  const lessonsByExerciseId = useAppSelector(selectSyllabusLessonsByExerciseId);
  const locations = exerciseIds.flatMap((exerciseId) => {
    const subjectId = lessonsByExerciseId.get(exerciseId)?.subject.id;
    return subjectId ? { exerciseId, subjectId } : [];
  });
  const subjectIds = [...new Set(locations.map(({ subjectId }) => subjectId))];
  const queries = useSubjectContents(subjectIds);

  if (queries.some((query) => query.isError)) {
    return { status: 'failed', retry: () => queries.forEach((query) => void query.refetch()) };
  }
  if (queries.some((query) => query.isPending)) return { status: 'loading' };

  const items = locations.flatMap(({ exerciseId, subjectId }) => {
    const content = queries[subjectIds.indexOf(subjectId)]?.data;
    const exercise = content?.exercisesById[exerciseId];
    return exercise ? { exercise, figuresByPath: content.figuresByPath } : [];
  });
  return { status: 'loaded', items };
}
