export const GUEST_OWNER_ID = 'guest';

/** Returns `<collection>/` or `<collection>/<partitionId>/`. */
export function getPartitionPath(collection: string, partitionId?: string): string {
  if (partitionId === undefined) return `${collection}/`;
  return `${collection}/${encodeURIComponent(partitionId)}/`;
}

export function getRecordsPrefix(ownerId: string): string {
  return `${ownerId}/records/`;
}

/** A shard's key is this prefix followed by a sequence number. */
export function getShardPrefix(ownerId: string, collection: string, partitionId?: string): string {
  return getRecordsPrefix(ownerId) + getPartitionPath(collection, partitionId);
}

/** A journal entry's key is this prefix followed by a sequence number. */
export function getJournalPrefix(ownerId: string): string {
  return `${ownerId}/journal/`;
}

/** Inserts `quarantine/` after the owner id of `key`. */
export function getQuarantineKey(key: string): string {
  return key.replace('/', '/quarantine/');
}

/** Inserts `synced/` after the owner id of `shardKey`. */
export function getSyncMarkerKey(shardKey: string): string {
  return shardKey.replace('/', '/synced/');
}

export function getCursorKey(ownerId: string): string {
  return `${ownerId}/cursor`;
}

/** A query result's key is this prefix followed by the query's hash. */
export function getQueryPrefix(ownerId: string): string {
  return `${ownerId}/queries/`;
}

/** Returns the collection of a shard's key or prefix. */
export function getShardCollection(shardKey: string): string {
  const [, , collection = ''] = shardKey.split('/');
  return collection;
}

export function getKeyPrefix(key: string): string {
  return key.slice(0, key.lastIndexOf('/') + 1);
}

export function getSequenceNumber(key: string): number {
  return Number(key.slice(key.lastIndexOf('/') + 1));
}
