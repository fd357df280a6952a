import type { CorrectionTask } from '@/domain/corrections/correctionTask';
import type { Exercise } from '@/domain/exercises/exerciseSchema';
import type { SubjectId } from '@/domain/subjects/subjectIds';

import type { SubjectSource } from '../source/sourceTypes';
import type { WorkSource } from '../works/readWorks';

function listTasks(exercises: Exercise[], subjectId: SubjectId, title: string): CorrectionTask[] {
  return exercises
    .filter((exercise) => exercise.type === 'structured')
    .map(({ id, prompt, rubric, modelAnswer }) => {
      return { id, subjectId, title, prompt, rubric, modelAnswer };
    });
}

function listSubjectTasks(subject: SubjectSource): CorrectionTask[] {
  return subject.chapters.flatMap(({ lessons, exercises }) =>
    lessons.flatMap((lesson) => {
      const lessonExercises = exercises.items.filter(({ lessonId }) => lessonId === lesson.id);
      return listTasks(lessonExercises, subject.id, lesson.title);
    }),
  );
}

/** Returns the structured exercises of every subject, and the essay of every work. */
export function compileCorrectionTasks(
  subjects: readonly SubjectSource[],
  works: readonly WorkSource[],
): CorrectionTask[] {
  return [
    ...subjects.flatMap(listSubjectTasks),
    ...works.flatMap(({ header, exercises }) =>
      listTasks(exercises.items, 'romanian', `Eseu · ${header.title}`),
    ),
  ];
}
