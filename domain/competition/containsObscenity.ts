import { normalizeText } from '../text/normalizeText';
import { COMPOUND_AFFIXES, OBSCENE_STEMS, OBSCENE_WORDS } from './obsceneTerms';

const LOOKALIKE_DIGITS_BY_LETTER: Record<string, string> = {
  a: '4',
  e: '3',
  i: '1',
  l: '1',
  o: '0',
  s: '5',
  t: '7',
};

/** Returns a pattern source for any of `terms`, in which a letter can repeat or be a digit. */
function getTermsSource(terms: readonly string[]): string {
  return terms
    .join('|')
    .replace(/[a-z]/g, (letter) => `[${letter}${LOOKALIKE_DIGITS_BY_LETTER[letter] ?? ''}]+`);
}

const AFFIXES_SOURCE = `(?:${COMPOUND_AFFIXES.join('|')})*`;
const WORD_PATTERN = new RegExp(
  `^${AFFIXES_SOURCE}(?:${getTermsSource(OBSCENE_WORDS)})${AFFIXES_SOURCE}$`,
);
const STEM_PATTERN = new RegExp(getTermsSource(OBSCENE_STEMS));

/** Splits `AnaMaria_08` into `ana`, `maria`, `0` and `8`. */
function splitTokens(text: string): string[] {
  const spacedText = text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  return normalizeText(spacedText).match(/\p{L}+|\d/gu) ?? [];
}

/** Returns every concatenation of consecutive `tokens`. */
function listConcatenations(tokens: readonly string[]): string[] {
  const concatenations: string[] = [];
  for (let startIndex = 0; startIndex < tokens.length; startIndex += 1) {
    for (let endIndex = startIndex + 1; endIndex <= tokens.length; endIndex += 1) {
      concatenations.push(tokens.slice(startIndex, endIndex).join(''));
    }
  }
  return concatenations;
}

/**
 * A term that spans tokens must start where a token starts, so that two names cannot form one at
 * their boundary, as in `Lupu Laura`.
 */
export function containsObscenity(nickname: string): boolean {
  const tokens = splitTokens(nickname);
  if (tokens.some((token) => STEM_PATTERN.test(token))) return true;
  return listConcatenations(tokens).some(
    (text) => WORD_PATTERN.test(text) || text.search(STEM_PATTERN) === 0,
  );
}
