export type KeyValueEntry = [key: string, value: string];

export type KeyValueStore = {
  getAllKeys(): Promise<readonly string[]>;
  /** Resolves to one value per key, in the order of `keys`, with null for a missing key. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  /**
   * Replaces each value atomically. The batch is not atomic: after a rejection or a crash, any
   * subset of `entries` may be stored.
   */
  setMany(entries: KeyValueEntry[]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
};
