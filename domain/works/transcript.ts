import { countWords } from '../text/countWords';

const WORDS_PER_MINUTE = 140;
/** Closing punctuation ends a sentence only when a capital letter follows it. */
const SENTENCE_END_PATTERN = /([.!?…]["”»]?) (?=["„«]?\p{Lu})/gu;

/** A speech engine reports no times, so `startSeconds` is estimated from the word count. */
export type Sentence = { text: string; startSeconds: number };

export type Transcript = { paragraphs: Sentence[][]; durationSeconds: number };

function splitSentences(paragraph: string): string[] {
  return paragraph.trim().replace(/\s+/g, ' ').replace(SENTENCE_END_PATTERN, '$1\n').split('\n');
}

export function parseTranscript(script: string): Transcript {
  const paragraphs: Sentence[][] = [];
  let elapsedSeconds = 0;
  for (const paragraph of script.trim().split(/\n\s*\n/)) {
    const sentences: Sentence[] = [];
    for (const text of splitSentences(paragraph)) {
      sentences.push({ text, startSeconds: elapsedSeconds });
      elapsedSeconds += (countWords(text) * 60) / WORDS_PER_MINUTE;
    }
    paragraphs.push(sentences);
  }
  return { paragraphs, durationSeconds: elapsedSeconds };
}

/** Returns the index of the sentence that starts closest to `positionSeconds`. */
export function findSentenceIndex(sentences: readonly Sentence[], positionSeconds: number): number {
  const distances = sentences.map(({ startSeconds }) => Math.abs(startSeconds - positionSeconds));
  return distances.indexOf(Math.min(...distances));
}
