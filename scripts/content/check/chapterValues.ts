import { getExerciseTexts } from '../rules/exerciseTexts';
import type { LocatedValue } from '../rules/uniquenessRules';
import type { ChapterSource, ListFile } from '../source/sourceTypes';

export function listItemValues<Item extends { id: string }>(
  { filePath, items }: ListFile<Item>,
  getValues: (item: Item) => string[],
): LocatedValue[] {
  return items.flatMap((item) =>
    getValues(item).map((value) => ({ filePath, itemId: item.id, value })),
  );
}

export function listIds(chapter: ChapterSource): LocatedValue[] {
  return [
    ...[chapter, ...chapter.lessons].map(({ filePath, id }) => ({
      filePath,
      itemId: id,
      value: id,
    })),
    ...listItemValues(chapter.exercises, (exercise) => [exercise.id]),
    ...listItemValues(chapter.cards, (card) => [card.id]),
  ];
}

export function listCardFronts({ cards }: ChapterSource): LocatedValue[] {
  return listItemValues(cards, (card) => [card.front]);
}

export function listFigureNames({ figures }: ChapterSource): LocatedValue[] {
  return figures.map(({ filePath, markdownPath }) => ({ filePath, value: markdownPath }));
}

export function listMarkdownTexts(chapter: ChapterSource): LocatedValue[] {
  return [
    ...chapter.lessons.map(({ filePath, id, body }) => ({ filePath, itemId: id, value: body })),
    { filePath: chapter.summary.filePath, value: chapter.summary.body },
    ...listItemValues(chapter.exercises, getExerciseTexts),
    ...listItemValues(chapter.cards, (card) => [card.front, card.back]),
  ];
}
