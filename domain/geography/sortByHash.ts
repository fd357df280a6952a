import { hashText } from '../text/hashText';

/** Returns `items` in a random-looking order that depends only on their ids. */
export function sortByHash<Item extends { id: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, hash: hashText(item.id) }))
    .sort((first, second) => first.hash - second.hash || (first.item.id < second.item.id ? -1 : 1))
    .map(({ item }) => item);
}
