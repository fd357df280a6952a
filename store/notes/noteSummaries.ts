import { createSelector } from '@reduxjs/toolkit';

import { convertHtmlToText } from '@/domain/text/convertHtmlToText';
import { findLesson, type LessonLocation } from '@/services/content/contentIndex';
import type { RootState } from '@/store/createAppStore';
import { selectRecords } from '@/store/records/recordSelectors';

const EXCERPT_LENGTH = 300;

type NoteSummary = LessonLocation & { excerpt: string; updatedAt: number };

/** Returns the notes that have text, the most recently edited first. */
export const selectNoteSummaries = createSelector(
  [(state: RootState) => selectRecords(state, 'notes')],
  (notes): NoteSummary[] =>
    notes
      .flatMap(({ id, html, updatedAt }) => {
        const location = findLesson(id);
        const excerpt = convertHtmlToText(html).slice(0, EXCERPT_LENGTH);
        return location && excerpt ? { ...location, excerpt, updatedAt } : [];
      })
      .sort((first, second) => second.updatedAt - first.updatedAt),
);
