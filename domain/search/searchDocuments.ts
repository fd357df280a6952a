import { sumBy } from '../numbers/sumBy';
import { splitWords } from '../text/matchWords';
import type { IndexEntry, SearchDocument } from './searchIndex';

const MIN_QUERY_LENGTH = 2;

const FIELD_WEIGHTS = { title: 10, cardFront: 3, context: 4, body: 1 };
const WHOLE_WORD_POINTS = 2;
const PREFIX_POINTS = 1;
const PHRASE_POINTS = 2;
const MAX_COUNTED_OCCURRENCES = 10;
const POINTS_PER_OCCURRENCE = 0.5;

/** Returns the words to search for, or none while `query` is too short. */
export function parseQuery(query: string): string[] {
  const words = splitWords(query);
  return words.join('').length < MIN_QUERY_LENGTH ? [] : words;
}

function scoreWord(key: string, word: string): number {
  if (key.includes(` ${word} `)) return WHOLE_WORD_POINTS;
  return key.includes(` ${word}`) ? PREFIX_POINTS : 0;
}

function scoreKey(key: string, words: readonly string[]): number {
  const wordPoints = sumBy(words, (word) => scoreWord(key, word));
  const hasPhrase = words.length > 1 && key.includes(` ${words.join(' ')}`);
  return hasPhrase ? wordPoints + PHRASE_POINTS : wordPoints;
}

function scoreEntry(entry: IndexEntry, words: readonly string[]): number {
  const { document, titleKey, contextKey, bodyKey } = entry;
  const phrase = ` ${words.join(' ')}`;
  const titleWeight = document.kind === 'card' ? FIELD_WEIGHTS.cardFront : FIELD_WEIGHTS.title;
  const exactTitlePoints = titleKey === `${phrase} ` ? PHRASE_POINTS : 0;
  const occurrenceCount = bodyKey.split(phrase, MAX_COUNTED_OCCURRENCES + 1).length - 1;
  return (
    titleWeight * (scoreKey(titleKey, words) + exactTitlePoints) +
    FIELD_WEIGHTS.context * scoreKey(contextKey, words) +
    FIELD_WEIGHTS.body * scoreKey(bodyKey, words) +
    POINTS_PER_OCCURRENCE * occurrenceCount
  );
}

/** Returns the documents in which each of `words` starts a word, the best match first. */
export function searchDocuments(
  entries: readonly IndexEntry[],
  words: readonly string[],
): SearchDocument[] {
  if (words.length === 0) return [];
  const prefixes = words.map((word) => ` ${word}`);
  return entries
    .filter(({ titleKey, contextKey, bodyKey }) =>
      prefixes.every(
        (prefix) =>
          titleKey.includes(prefix) || contextKey.includes(prefix) || bodyKey.includes(prefix),
      ),
    )
    .map((entry) => ({ document: entry.document, score: scoreEntry(entry, words) }))
    .sort((first, second) => second.score - first.score)
    .map(({ document }) => document);
}
