import { listPaperItems, type PaperItem, type PaperSection } from './paper';

export type ItemLocation<Item> = { item: Item; sectionIndex: number; passage: string | undefined };

/** What the item navigator shows of one item. */
export type ItemMarker = {
  id: string;
  label: string;
  sectionIndex: number;
  isAnswered: boolean;
  isBookmarked: boolean;
};

export const SECTION_NUMERALS = ['I', 'II', 'III'] as const;

/** Returns each item with its section and passage, in the paper's order. */
export function listItemLocations<Item>(sections: PaperSection<Item>[]): ItemLocation<Item>[] {
  return sections.flatMap(({ groups }, sectionIndex) =>
    groups.flatMap(({ passage, items }) => items.map((item) => ({ item, sectionIndex, passage }))),
  );
}

/** Drops the section from `label`: `II.1.b` gives `1b`. A section's only item keeps its label. */
export function getShortLabel(label: string): string {
  return label.split('.').slice(1).join('') || label;
}

/** Returns the first of `candidates` that follows the item `itemId` in the paper. */
export function findNextItem(
  sections: PaperSection[],
  itemId: string,
  candidates: PaperItem[],
): PaperItem | undefined {
  const items = listPaperItems(sections);
  const laterItems = items.slice(items.findIndex(({ id }) => id === itemId) + 1);
  return laterItems.find((item) => candidates.includes(item));
}
