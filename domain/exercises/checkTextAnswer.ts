import { normalizeText, normalizeTypography } from '../text/normalizeText';
import type { TextAnswer } from './answerKeySchemas';

interface TextCheckResult {
  status: 'correct' | 'incorrect' | 'unparseable';
}

const FINAL_PUNCTUATION_PATTERN = /([^\s.,;:!?])[\s.,;:!?]+$/;
const QUOTED_TEXT_PATTERN = /^(?:"|,,)\s?(.+?)\s?"$/;
const SPACED_SYMBOL_PATTERN = / ?([^\p{L}\p{N} ]) ?/gu;
/** A hyphen beside a digit or at either end is a sign, a charge or a range, and always counts. */
const WORD_HYPHEN_PATTERN = /(\p{L})-(?=\p{L})/gu;

function getComparisonKey(text: string, isSpellingTested: boolean): string {
  const normalizedText = isSpellingTested
    ? normalizeTypography(text.normalize('NFKC')).toLowerCase()
    : normalizeText(text);
  const key = normalizedText
    .replace(FINAL_PUNCTUATION_PATTERN, '$1')
    .replace(QUOTED_TEXT_PATTERN, '$1')
    .replace(FINAL_PUNCTUATION_PATTERN, '$1')
    .replace(SPACED_SYMBOL_PATTERN, '$1');
  return isSpellingTested ? key : key.replace(WORD_HYPHEN_PATTERN, '$1 ');
}

/** Compares `input` with the answer's value and alternatives. Empty input is `unparseable`. */
export function checkTextAnswer(input: string, answer: TextAnswer): TextCheckResult {
  const { value, alternatives = [], isSpellingTested = false } = answer;
  const inputKey = getComparisonKey(input, isSpellingTested);
  if (inputKey === '') {
    return { status: 'unparseable' };
  }
  const isCorrect = [value, ...alternatives].some(
    (acceptedText) => getComparisonKey(acceptedText, isSpellingTested) === inputKey,
  );
  return { status: isCorrect ? 'correct' : 'incorrect' };
}
