import { type CardSides, MAX_CARD_SIDE_LENGTH } from '../records/cardSchema';
import { MAX_PACK_TITLE_LENGTH } from '../records/packSchema';

export type TextProblem = 'empty' | 'tooLong';

/** Validates a card side or a pack title, which is stored trimmed. */
export function findTextProblem(text: string, maxLength: number): TextProblem | undefined {
  const { length } = text.trim();
  if (length === 0) return 'empty';
  return length > maxLength ? 'tooLong' : undefined;
}

export function isValidPackTitle(title: string): boolean {
  return findTextProblem(title, MAX_PACK_TITLE_LENGTH) === undefined;
}

/** Returns the trimmed sides, or null when either is invalid. */
export function parseCardSides({ front, back }: CardSides): CardSides | null {
  const hasProblem = [front, back].some((text) => findTextProblem(text, MAX_CARD_SIDE_LENGTH));
  return hasProblem ? null : { front: front.trim(), back: back.trim() };
}
