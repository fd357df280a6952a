import { createSelector } from '@reduxjs/toolkit';

import { calculateMastery, type Mastery, type ResultsById } from '@/domain/progress/mastery';
import type { ChapterLocation } from '@/services/content/contentIndex';
import type { RootState } from '@/store/createAppStore';
import { selectRecords } from '@/store/records/recordSelectors';
import { selectSyllabusChapters } from '@/store/subjects/syllabus';

export type ChapterMastery = ChapterLocation & { mastery: Mastery };

export function listChapterExerciseIds({ chapter }: ChapterLocation): string[] {
  return chapter.lessons.flatMap(({ exerciseIds }) => exerciseIds);
}

export const selectResultsById = createSelector(
  [(state: RootState) => selectRecords(state, 'exerciseProgress')],
  (records): ResultsById => new Map(records.map(({ id, lastIsCorrect }) => [id, lastIsCorrect])),
);

/** Returns every syllabus chapter with its mastery, in study order. */
export const selectChapterMasteries = createSelector(
  [selectSyllabusChapters, selectResultsById],
  (locations, resultsById): ChapterMastery[] =>
    locations.map((location) => ({
      ...location,
      mastery: calculateMastery(listChapterExerciseIds(location), resultsById),
    })),
);
