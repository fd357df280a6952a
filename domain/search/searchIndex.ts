import type { ReviewCard } from '../flashcards/flashcardTypes';
import type { SubjectId } from '../subjects/subjectIds';
import { splitWords } from '../text/matchWords';

export const SEARCH_KINDS = ['lesson', 'work', 'card'] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];

export type SearchDocument = {
  id: string;
  /** Null for a card in a student's own pack. */
  subjectId: SubjectId | null;
  /** A card's title is its front, and its body is its back. */
  title: string;
  /** The chapter, the author or the pack. */
  context: string;
  body: string;
  textFormat: ReviewCard['textFormat'];
} & ({ kind: 'lesson' | 'work' } | { kind: 'card'; card: ReviewCard });

/** Each key holds normalized words with a space on both sides, so that matching is `includes`. */
export type IndexEntry = {
  document: SearchDocument;
  titleKey: string;
  contextKey: string;
  bodyKey: string;
};

/** TeX commands, figure paths, callout types and code languages, which the student never sees. */
const MARKUP_PATTERN =
  /\\(?:begin|end)\{\w+\}|\\[a-zA-Z]+|\]\(figures\/[^)]*\)|\[![A-Z]+\]|```\w+/g;

function createSearchKey(text: string, textFormat: SearchDocument['textFormat']): string {
  const visibleText = textFormat === 'markdown' ? text.replace(MARKUP_PATTERN, ' ') : text;
  return ` ${splitWords(visibleText).join(' ')} `;
}

export function createIndexEntry(document: SearchDocument): IndexEntry {
  return {
    document,
    titleKey: createSearchKey(document.title, document.textFormat),
    // A match on a pack's title would list every card of that pack.
    contextKey: document.kind === 'card' ? '' : createSearchKey(document.context, 'plain'),
    bodyKey: createSearchKey(document.body, document.textFormat),
  };
}
