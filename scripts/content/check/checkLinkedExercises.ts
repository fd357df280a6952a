import type { Exercise } from '@/domain/exercises/exerciseSchema';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import { isInSyllabus, type SyllabusVariant } from '@/domain/subjects/syllabusVariants';

import { type Failure, locateFailures } from '../failures';
import { checkExercise } from '../rules/exerciseRules';
import type { LessonIndex } from '../source/lessonIndex';
import type { ListFile } from '../source/sourceTypes';

export type Syllabus = { subjectId: SubjectId; variants: SyllabusVariant[] };

/** The Romanian lessons that every candidate sees. */
export const COMMON_ROMANIAN_SYLLABUS: Syllabus = { subjectId: 'romanian', variants: [] };

function checkLessonInSyllabus(
  lessonId: string,
  { subjectId, variants }: Syllabus,
  lessonIndex: LessonIndex,
): string[] {
  const lesson = lessonIndex.get(lessonId);
  if (lesson?.subjectId === subjectId && isInSyllabus(lesson.syllabusVariants, variants)) return [];
  return [
    `lessonId ${lessonId} is not a ${subjectId} lesson for the variants [${variants.join(', ')}]`,
  ];
}

/** Checks exercises that are stored outside a chapter and link to a lesson of `syllabus`. */
export function checkLinkedExercises(
  { filePath, items }: ListFile<Exercise>,
  syllabus: Syllabus,
  lessonIndex: LessonIndex,
): Failure[] {
  return items.flatMap((exercise) =>
    locateFailures({ filePath, itemId: exercise.id }, [
      ...checkExercise(exercise),
      ...checkLessonInSyllabus(exercise.lessonId, syllabus, lessonIndex),
    ]),
  );
}
