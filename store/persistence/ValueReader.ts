import type { CrashReporter } from '@/services/crashReporter/crashReporter';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';

import {
  type CollectionDefinitions,
  parseBatches,
  serializeBatches,
  type StoredBatch,
} from './storageFormat';
import { getQuarantineKey } from './storageKeys';

export type ValueReaderOptions = {
  collections: CollectionDefinitions;
  keyValueStore: KeyValueStore;
  crashReporter: CrashReporter;
  /** Called when a value or a record is skipped. */
  onDamage: () => void;
};

type StoredValue = {
  key: string;
  batches: StoredBatch[];
  serializedLength: number;
  /** True when the value is damaged and has no quarantine copy. */
  isReadOnly: boolean;
};

/** Reads and parses stored values, and quarantines the damaged ones. */
export class ValueReader {
  private readonly failedKeys = new Set<string>();

  constructor(
    private readonly options: ValueReaderOptions,
    private readonly allocateKey: (prefix: string) => string,
  ) {}

  /**
   * Rejects the first time that a key is unreadable, because the failure may be transient. A retry
   * skips that key, so that one value cannot keep the student from the rest.
   */
  async readValues(keys: string[]): Promise<StoredValue[]> {
    if (keys.length === 0) return [];
    const values = await this.readRawValues(keys);

    const unreadableKeys = keys.filter((_key, index) => values[index] === null);
    const hasNewFailure = unreadableKeys.some((key) => !this.failedKeys.has(key));
    unreadableKeys.forEach((key) => this.failedKeys.add(key));
    if (hasNewFailure) throw new Error(`Failed to read ${unreadableKeys.length} stored values`);
    if (unreadableKeys.length > 0) this.options.onDamage();

    const storedValues: StoredValue[] = [];
    for (const [index, key] of keys.entries()) {
      const value = values[index];
      if (typeof value !== 'string') continue;
      const { batches, isDamaged } = parseBatches(value, this.options.collections);
      const isReadOnly = isDamaged && !(await this.quarantineValue(key, value, batches));
      storedValues.push({ key, batches, serializedLength: value.length, isReadOnly });
    }
    return storedValues;
  }

  /** Every key is known to exist, so null stands for a failed read. */
  private async readRawValues(keys: string[]): Promise<(string | null)[]> {
    const { keyValueStore } = this.options;
    try {
      return await keyValueStore.getMany(keys);
    } catch {
      // One unreadable value rejects the whole batch.
      const reads = keys.map((key) => keyValueStore.getMany([key]).catch(() => [null]));
      return (await Promise.all(reads)).flat();
    }
  }

  /** Copies `value` to a quarantine key, then replaces it with `validBatches`. False on failure. */
  private async quarantineValue(
    key: string,
    value: string,
    validBatches: StoredBatch[],
  ): Promise<boolean> {
    const { keyValueStore, crashReporter, onDamage } = this.options;
    crashReporter.reportError(new Error('Stored value is invalid'), { operation: 'parseValue' });
    onDamage();
    try {
      await keyValueStore.setMany([[this.allocateKey(`${getQuarantineKey(key)}/`), value]]);
      await keyValueStore.setMany([[key, serializeBatches(validBatches)]]);
      return true;
    } catch (error) {
      crashReporter.reportError(error, { operation: 'quarantineValue' });
      return false;
    }
  }
}
