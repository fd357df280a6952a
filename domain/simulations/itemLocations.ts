import type { PaperSection } from './paper';

export type ItemLocation<Item> = { item: Item; sectionIndex: number; passage: string | undefined };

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
