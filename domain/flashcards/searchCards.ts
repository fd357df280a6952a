import type { CardSides } from '../records/cardSchema';
import { getWordSource } from '../text/matchWords';
import { normalizeText } from '../text/normalizeText';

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
  const patterns = words.map((word) => new RegExp(getWordSource(word), 'i'));
  return cards.filter(({ front, back }) =>
    patterns.every((pattern) => pattern.test(front) || pattern.test(back)),
  );
}
