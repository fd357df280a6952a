import { createSelector } from '@reduxjs/toolkit';

import { filterOutline } from '@/domain/subjects/filterOutline';
import {
  type ChapterLocation,
  getSubjectOutline,
  type LessonLocation,
} from '@/services/content/contentIndex';
import type { RootState } from '@/store/createAppStore';

import { selectChosenSubjects } from './chosenSubjects';

/** Returns the outlines of the chosen subjects, narrowed to the student's syllabus variants. */
export const selectSyllabus = createSelector([selectChosenSubjects], (chosenSubjects) =>
  chosenSubjects.map(({ id, syllabusVariants }) =>
    filterOutline(getSubjectOutline(id), syllabusVariants),
  ),
);

export const selectSyllabusChapters = createSelector(
  [selectSyllabus],
  (subjects): ChapterLocation[] =>
    subjects.flatMap((subject) => subject.chapters.map((chapter) => ({ subject, chapter }))),
);

export const selectSyllabusLessons = createSelector(
  [selectSyllabusChapters],
  (chapters): LessonLocation[] =>
    chapters.flatMap((location) =>
      location.chapter.lessons.map((lesson) => ({ ...location, lesson })),
    ),
);

/** Returns undefined when the chapter is outside the student's syllabus. */
export function selectSyllabusChapter(
  state: RootState,
  chapterId: string,
): ChapterLocation | undefined {
  return selectSyllabusChapters(state).find(({ chapter }) => chapter.id === chapterId);
}

function indexLessons(
  lessons: LessonLocation[],
  idField: 'exerciseIds' | 'cardIds',
): Map<string, LessonLocation> {
  return new Map(
    lessons.flatMap((location) => location.lesson[idField].map((id) => [id, location] as const)),
  );
}

export const selectSyllabusLessonsByExerciseId = createSelector(
  [selectSyllabusLessons],
  (lessons) => indexLessons(lessons, 'exerciseIds'),
);

export const selectSyllabusLessonsByCardId = createSelector([selectSyllabusLessons], (lessons) =>
  indexLessons(lessons, 'cardIds'),
);
