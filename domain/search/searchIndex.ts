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

const TEX_COMMAND_PATTERN = /\\(?:(?:begin|end)\{\w+\}|[a-zA-Z]+)/g;
const FIGURE_PATH_PATTERN = /\]\(figures\/[^)]*\)/g;
const BLOCK_TYPE_PATTERN = /\[![A-Z]+\]|```\w+/g;

/** Removes the words of the markup, which the student never sees. */
export function removeHiddenWords(text: string, textFormat: SearchDocument['textFormat']): string {
  if (textFormat === 'plain') return text;
  return text
    .replace(TEX_COMMAND_PATTERN, ' ')
    .replace(FIGURE_PATH_PATTERN, ' ')
    .replace(BLOCK_TYPE_PATTERN, ' ');
}

function createSearchKey(text: string, textFormat: SearchDocument['textFormat']): string {
  return ` ${splitWords(removeHiddenWords(text, textFormat)).join(' ')} `;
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
