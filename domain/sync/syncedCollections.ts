import { COLLECTION_NAMES, COLLECTIONS, type CollectionName } from '../records/collections';

function isParentCollection(name: CollectionName): boolean {
  return Object.values(COLLECTIONS).some(({ parentCollection }) => parentCollection === name);
}

/** Parents come last, so that a pack appears only after all of its cards. */
export const TRANSFER_ORDER = [
  ...COLLECTION_NAMES.filter((name) => !isParentCollection(name)),
  ...COLLECTION_NAMES.filter(isParentCollection),
];

export const SYNCED_COLLECTION_NAMES = TRANSFER_ORDER.filter(
  (name) => !COLLECTIONS[name].isDeviceOnly,
);
