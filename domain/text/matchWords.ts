import { normalizeText } from './normalizeText';

/** Latin, Greek and Cyrillic letters with diacritics, punctuation, subscripts and superscripts. */
const VARIANT_RANGES = [
  { start: 0x00a0, end: 0x04ff },
  { start: 0x1e00, end: 0x209f },
  { start: 0x2212, end: 0x2212 },
];
const COMBINING_MARKS_SOURCE = '[\\u0300-\\u036F]*';

let variantsByCharacter: Map<string, string> | undefined;

function buildVariantTable(): Map<string, string> {
  const table = new Map<string, string>();
  for (const { start, end } of VARIANT_RANGES) {
    for (let codePoint = start; codePoint <= end; codePoint += 1) {
      const variant = String.fromCodePoint(codePoint);
      const character = normalizeText(variant);
      table.set(character, (table.get(character) ?? '') + variant);
    }
  }
  return table;
}

function getCharacterSource(character: string): string {
  variantsByCharacter ??= buildVariantTable();
  const escapedCharacter = character.replace(/[\\\]^-]/, '\\$&');
  return `[${escapedCharacter}${variantsByCharacter.get(character) ?? ''}]${COMBINING_MARKS_SOURCE}`;
}

/** Returns the normalized runs of letters and digits in `text`. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/**
 * Returns the source of a case-insensitive pattern that finds the normalized `word` in text that is
 * not normalized.
 */
export function getWordSource(word: string): string {
  return word.split('').map(getCharacterSource).join('');
}
