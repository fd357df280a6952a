import { splitWords } from '../text/matchWords';
import type { WorkOutline } from './workSchema';

export type WorkFilter = {
  query: string;
  genre: WorkOutline['genre'] | 'all';
  movement: WorkOutline['movement'] | 'all';
};

export const EMPTY_WORK_FILTER: WorkFilter = { query: '', genre: 'all', movement: 'all' };

/** Each field loses its spaces and punctuation, so that "IL" matches "I. L. Caragiale". */
function getSearchText({ title, author, species }: WorkOutline): string {
  return [title, author, species].map((field) => splitWords(field).join('')).join(' ');
}

/** Keeps the works of `genre` and `movement` that contain every word of `query`. */
export function filterWorks(
  works: readonly WorkOutline[],
  { query, genre, movement }: WorkFilter,
): WorkOutline[] {
  const queryWords = splitWords(query);
  return works
    .filter((work) => genre === 'all' || work.genre === genre)
    .filter((work) => movement === 'all' || work.movement === movement)
    .filter((work) => queryWords.every((word) => getSearchText(work).includes(word)));
}
