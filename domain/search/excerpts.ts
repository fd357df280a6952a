import { getPlainText } from '../markdown/getPlainText';
import { parseText } from '../markdown/parseText';
import { getWordSource } from '../text/matchWords';
import { removeHiddenWords, type SearchDocument } from './searchIndex';

const LEADING_CONTEXT_LENGTH = 40;
const MAX_EXCERPT_LENGTH = 200;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}\p{M}]/u;
const BLANK_LINE_PATTERN = /\n\s*\n/;

export type TextSegment = { text: string; isMatch: boolean };

type Range = { start: number; end: number };

/** Returns the ranges where one of `words` starts a word of `text`, in order. */
function findMatches(text: string, words: readonly string[]): Range[] {
  // The first alternative that matches wins, so a longer word must precede its own prefix.
  const sortedWords = [...words].sort((first, second) => second.length - first.length);
  const pattern = new RegExp(sortedWords.map(getWordSource).join('|'), 'gi');
  return [...text.matchAll(pattern)]
    .filter(({ index }) => !WORD_CHARACTER_PATTERN.test(text.charAt(index - 1)))
    .map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

function splitSegments(text: string, words: readonly string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of findMatches(text, words)) {
    segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Cuts `text` at spaces, so that its first match is near the start. */
function cropText(text: string, words: readonly string[]): string {
  const matchStart = findMatches(text, words)[0]?.start ?? 0;
  const start = text.lastIndexOf(' ', matchStart - LEADING_CONTEXT_LENGTH) + 1;
  const end = text.indexOf(' ', start + MAX_EXCERPT_LENGTH);
  const croppedText = end === -1 ? text.slice(start) : `${text.slice(start, end)}…`;
  return start === 0 ? croppedText : `…${croppedText}`;
}

/** Returns the first paragraph that has the most of `words`, preferring body text to a heading. */
function findBestParagraph({ body, textFormat }: SearchDocument, words: readonly string[]): string {
  const paragraphs = body.split(BLANK_LINE_PATTERN);
  const isHeading = (paragraph: string): boolean => paragraph.trimStart().startsWith('#');
  const candidates = [
    ...paragraphs.filter((paragraph) => !isHeading(paragraph)),
    ...paragraphs.filter(isHeading),
  ];
  let best = { paragraph: '', wordCount: -1 };
  for (const paragraph of candidates) {
    const visibleText = removeHiddenWords(paragraph, textFormat);
    const wordCount = words.filter((word) => findMatches(visibleText, [word]).length > 0).length;
    if (wordCount === words.length) return paragraph;
    if (wordCount > best.wordCount) best = { paragraph, wordCount };
  }
  return best.paragraph;
}

function removeMarkup(source: string, textFormat: SearchDocument['textFormat']): string {
  return getPlainText(parseText(source, textFormat)).replace(/\s+/g, ' ').trim();
}

/** Returns a result's title and an excerpt of its body, with the matches of `words` marked. */
export function highlightDocument(
  document: SearchDocument,
  words: readonly string[],
): { title: TextSegment[]; excerpt: TextSegment[] } {
  const { kind, title, textFormat } = document;
  const titleText = kind === 'card' ? removeMarkup(title, textFormat) : title;
  const paragraph = removeMarkup(findBestParagraph(document, words), textFormat);
  return {
    title: splitSegments(titleText, words),
    excerpt: splitSegments(cropText(paragraph, words), words),
  };
}
