import { createSelector } from '@reduxjs/toolkit';

import type { PackOutline, ReviewCard } from '@/domain/flashcards/flashcardTypes';
import { loadSubjectContent } from '@/services/content/loadSubjectContent';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectStudiedIds } from '@/store/progress/coverage';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';
import { selectSyllabusChapter, selectSyllabusChapters } from '@/store/subjects/syllabus';

import { selectPackCards } from './cards';
import { selectOwnPacks } from './ownPacks';
import { refreshPackSummary } from './packSummaries';

/** Returns one pack per syllabus chapter that has cards, in study order. */
const selectBundledPacks = createSelector(
  [selectSyllabusChapters, selectStudiedIds],
  (chapters, { coveredLessonIds }): PackOutline[] =>
    chapters
      .map(({ subject, chapter }) => ({
        id: chapter.id,
        title: chapter.title,
        source: 'bundled' as const,
        subjectId: subject.id,
        cardCount: chapter.lessons.flatMap(({ cardIds }) => cardIds).length,
        coveredCardIds: chapter.lessons
          .filter(({ id }) => coveredLessonIds.has(id))
          .flatMap(({ cardIds }) => cardIds),
      }))
      .filter(({ cardCount }) => cardCount > 0),
);

/** Returns the student's own packs, followed by the bundled ones. */
export const selectPacks = createSelector(
  [selectOwnPacks, selectBundledPacks],
  (ownPacks, bundledPacks) => [...ownPacks, ...bundledPacks],
);

export function selectPack(state: RootState, packId: string): PackOutline | undefined {
  return selectPacks(state).find(({ id }) => id === packId);
}

/** Resolves to the cards of a pack from `selectPacks`, in study order. */
export function loadPackCards(pack: PackOutline): AppThunk<Promise<ReviewCard[]>> {
  return async (dispatch, getState, services) => {
    if (pack.source !== 'bundled') {
      await dispatch(refreshPackSummary(pack.id));
      return selectPackCards(getState(), pack.id).map((card) => ({ ...card, pack }));
    }

    const location = selectSyllabusChapter(getState(), pack.id);
    if (!location) throw new RangeError(`pack.id ${pack.id} is not a syllabus chapter`);

    const { cardsById, figuresByPath } = await loadSubjectContent(location.subject.id, services);
    return location.chapter.lessons
      .flatMap(({ cardIds }) => cardIds)
      .flatMap((id) => cardsById[id] ?? [])
      .map(({ id, front, back }) => ({
        id,
        pack,
        front,
        back,
        textFormat: 'markdown',
        figuresByPath,
      }));
  };
}

export function markPackOpened(packId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (selectRecord(getState(), 'openedPacks', packId)) return;
    dispatch(saveRecord('openedPacks', { id: packId, openedAt: clock.getNowMs() }));
  };
}
