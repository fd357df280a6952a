import type { Pack } from '../records/packSchema';
import type { SubjectId } from '../subjects/subjectIds';

/** What is known about a pack without loading its cards. */
export type PackOutline = {
  id: string;
  title: string;
  source: Pack['source'] | 'bundled';
  subjectId: SubjectId | null;
  cardCount: number;
  /** The cards of covered lessons, which can be introduced before the pack is opened. */
  coveredCardIds: readonly string[];
};

export type ReviewCard = {
  id: string;
  pack: Pick<PackOutline, 'id' | 'title' | 'subjectId'>;
  front: string;
  back: string;
  textFormat: 'markdown' | 'plain';
  figuresByPath?: Readonly<Record<string, string>>;
};
