import type { CardSides } from '../records/cardSchema';

export const SKIP_REASONS = ['emptySide', 'imageOcclusion', 'tooLong'] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export type AnkiPackage = {
  title: string;
  cards: CardSides[];
  skippedNoteCount: number;
  skippedCountsByReason: Record<SkipReason, number>;
};
