import type { CrashReporter } from '@/services/crashReporter/crashReporter';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';

import type { KeyIndex } from './KeyIndex';
import { type CollectionDefinitions, parseBatches, type StoredBatch } from './storageFormat';
import { getQuarantineKey } from './storageKeys';

export type ValueReaderOptions = {
  collections: CollectionDefinitions;
  keyValueStore: KeyValueStore;
  crashReporter: CrashReporter;
  /** Called when an unreadable value is skipped, and when an invalid value is first found. */
  onDamage: () => Promise<void>;
};

type StoredValue = {
  key: string;
  batches: StoredBatch[];
  serializedLength: number;
  isDamaged: boolean;
};

/** Reads and parses stored values, and quarantines the damaged ones. */
export class ValueReader {
  /** The unreadable keys that a retry skipped. */
  readonly skippedKeys = new Set<string>();
  private readonly failedKeys = new Set<string>();

  constructor(
    private readonly options: ValueReaderOptions,
    private readonly keyIndex: KeyIndex,
  ) {}

  /**
   * Rejects the first time that a key is unreadable, because the failure may be transient. A retry
   * skips that key, so that one value cannot block access to all the others.
   */
  async readValues(keys: string[]): Promise<StoredValue[]> {
    if (keys.length === 0) return [];
    const values = await this.readRawValues(keys);

    const unreadableKeys = keys.filter((_key, index) => values[index] === null);
    const hasNewFailure = unreadableKeys.some((key) => !this.failedKeys.has(key));
    unreadableKeys.forEach((key) => this.failedKeys.add(key));
    if (hasNewFailure) throw new Error(`Failed to read ${unreadableKeys.length} stored values`);
    if (unreadableKeys.some((key) => !this.skippedKeys.has(key))) {
      unreadableKeys.forEach((key) => this.skippedKeys.add(key));
      await this.options.onDamage().catch((error: unknown) => {
        this.options.crashReporter.reportError(error, { operation: 'skipValue' });
      });
    }

    const storedValues: StoredValue[] = [];
    for (const [index, key] of keys.entries()) {
      const value = values[index];
      if (typeof value !== 'string') continue;
      const { batches, isDamaged } = parseBatches(value, this.options.collections);
      if (isDamaged) await this.quarantineValue(key, value);
      storedValues.push({ key, batches, serializedLength: value.trimEnd().length, isDamaged });
    }
    return storedValues;
  }

  /** Every key is known to exist, so null stands for a failed read. */
  private async readRawValues(keys: string[]): Promise<(string | null)[]> {
    const { keyValueStore } = this.options;
    try {
      return await keyValueStore.getMany(keys);
    } catch {
      // Sequential, because AsyncStorage merges concurrent reads and one failure rejects them all.
      const values: (string | null)[] = [];
      for (const key of keys) {
        const [value] = await keyValueStore.getMany([key]).catch(() => []);
        values.push(value ?? null);
      }
      return values;
    }
  }

  /** The original stays under `key`, so that a release that can parse it recovers its records. */
  private async quarantineValue(key: string, value: string): Promise<void> {
    const { keyValueStore, crashReporter, onDamage } = this.options;
    const quarantineKey = getQuarantineKey(key);
    if (this.keyIndex.hasKey(quarantineKey)) return;

    crashReporter.reportError(new Error(`Value of ${key} is invalid`), { operation: 'parseValue' });
    try {
      // First, because the quarantine key suppresses this call at later starts.
      await onDamage();
      await keyValueStore.setMany([[quarantineKey, value]]);
    } catch (error) {
      crashReporter.reportError(error, { operation: 'quarantineValue' });
    }
  }
}
