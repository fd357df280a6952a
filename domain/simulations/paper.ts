import type { StructuredExercise } from '../exercises/exerciseSchema';

export const SIMULATION_TRACKS = ['ro', 'm1', 'm2'] as const;

export type SimulationTrack = (typeof SIMULATION_TRACKS)[number];

export const PAPER_DURATION_MINUTES = 180;
export const BASE_POINTS = 10;
export const SCALE_MAX = 100;

/** A catalogue entry. It is public, and holds nothing of the paper itself. */
export type SimulationSummary = {
  id: string;
  track: SimulationTrack;
  /** The paper's 1-based number within its track. */
  paperNumber: number;
  durationMinutes: number;
};

export type PaperItem = StructuredExercise & {
  /** The item's number in the paper, such as `I.3`, `II.1.b` or `I.A.5`. */
  label: string;
  chapterId: string;
};

/** Items that share a `passage`: a reading text, or the statement of a problem in parts. */
type PaperGroup<Item = PaperItem> = { passage?: string; items: Item[] };

export type PaperSection<Item = PaperItem> = { groups: PaperGroup<Item>[] };

/** A paper with its keys. Only the server bundles it. */
export type Paper = SimulationSummary & { sections: PaperSection[] };

export function listPaperItems<Item>(sections: readonly PaperSection<Item>[]): Item[] {
  return sections.flatMap(({ groups }) => groups).flatMap(({ items }) => items);
}
