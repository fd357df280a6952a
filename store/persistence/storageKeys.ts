/** Returns `<collection>/` or `<collection>/<partitionId>/`. */
export function getPartitionPath(collection: string, partitionId?: string): string {
  if (partitionId === undefined) return `${collection}/`;
  return `${collection}/${encodeURIComponent(partitionId)}/`;
}

/** A shard's key is this prefix followed by a sequence number. */
export function getShardPrefix(ownerId: string, collection: string, partitionId?: string): string {
  return `${ownerId}/records/${getPartitionPath(collection, partitionId)}`;
}

/** A journal entry's key is this prefix followed by a sequence number. */
export function getJournalPrefix(ownerId: string): string {
  return `${ownerId}/journal/`;
}

/** Inserts `quarantine/` after the owner id of `key`. */
export function getQuarantineKey(key: string): string {
  return key.replace('/', '/quarantine/');
}

export function getKeyPrefix(key: string): string {
  return key.slice(0, key.lastIndexOf('/') + 1);
}

export function getSequenceNumber(key: string): number {
  return Number(key.slice(key.lastIndexOf('/') + 1));
}
