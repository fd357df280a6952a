import type { CardSides } from '../records/cardSchema';
import { normalizeText } from '../text/normalizeText';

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

/**
 * Returns the cards that contain every word of `query`, ignoring case and diacritics. The query is
 * expanded to patterns, which avoids normalizing the text of every card.
 */
export function searchCards<Card extends CardSides>(
  cards: readonly Card[],
  query: string,
): readonly Card[] {
  const words = normalizeText(query).split(' ').filter(Boolean);
  if (words.length === 0) return cards;
  const patterns = words.map(
    (word) => new RegExp(word.split('').map(getCharacterSource).join(''), 'i'),
  );
  return cards.filter(({ front, back }) =>
    patterns.every((pattern) => pattern.test(front) || pattern.test(back)),
  );
}
