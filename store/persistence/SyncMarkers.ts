import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';

import { getSyncMarkerKey } from './storageKeys';

/**
 * A marker states that a stored shard has no dirty record, so that sync need not read the shard.
 * It is removed before the shard is written: a crash can cause an extra read, never a missed upload.
 */
export class SyncMarkers {
  private readonly storedKeys: Set<string>;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    allKeys: readonly string[],
  ) {
    this.storedKeys = new Set(allKeys);
  }

  hasMarker(shardKey: string): boolean {
    return this.storedKeys.has(getSyncMarkerKey(shardKey));
  }

  async addMarkers(shardKeys: readonly string[]): Promise<void> {
    const keys = shardKeys.filter((key) => !this.hasMarker(key)).map(getSyncMarkerKey);
    if (keys.length === 0) return;
    // Tracked first, because a rejected setMany may have stored some of them.
    keys.forEach((key) => this.storedKeys.add(key));
    await this.keyValueStore.setMany(keys.map((key) => [key, 'true']));
  }

  async removeMarkers(shardKeys: readonly string[]): Promise<void> {
    const keys = shardKeys.filter((key) => this.hasMarker(key)).map(getSyncMarkerKey);
    if (keys.length === 0) return;
    await this.keyValueStore.removeMany(keys);
    keys.forEach((key) => this.storedKeys.delete(key));
  }
}
