import { MAX_PACK_TITLE_LENGTH } from '../records/packSchema';

/** The deck that Anki creates in every collection. */
const DEFAULT_DECK_NAME = 'Default';

/**
 * Returns the path that all of `deckPaths` share. When that says nothing about the cards, returns
 * `fileName` without its extension or, without one, the first top-level deck.
 */
export function getPackTitle(deckPaths: readonly string[][], fileName = ''): string {
  const [firstPath = []] = deckPaths;
  const mismatchIndex = firstPath.findIndex((name, depth) =>
    deckPaths.some((path) => path[depth] !== name),
  );
  const sharedPath = mismatchIndex === -1 ? firstPath : firstPath.slice(0, mismatchIndex);
  const candidates = [sharedPath.join(' · '), fileName.replace(/\.\w+$/, ''), ...firstPath];
  const title = candidates.find((name) => name.trim() !== '' && name !== DEFAULT_DECK_NAME);
  return (title ?? 'Anki').trim().slice(0, MAX_PACK_TITLE_LENGTH);
}
