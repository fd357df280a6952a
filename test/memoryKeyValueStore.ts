import type { KeyValueEntry, KeyValueStore } from '@/services/keyValueStore/keyValueStore';

/** Android cannot read a larger row. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** An in-memory store with injectable faults. As on iOS, `setMany` is not atomic. */
export class MemoryKeyValueStore implements KeyValueStore {
  readonly values: Map<string, string>;
  /** `getMany` rejects when it is given one of these keys. */
  readonly unreadableKeys = new Set<string>();
  /** A write that would take the total size past this limit rejects. */
  capacityBytes = Infinity;
  /** After this many values are set or removed, every write rejects, as if the process had died. */
  remainingWriteCount = Infinity;
  writtenBytes = 0;

  constructor(initialValues: Iterable<KeyValueEntry> = []) {
    this.values = new Map(initialValues);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<(string | null)[]> {
    const unreadableKey = keys.find((key) => this.unreadableKeys.has(key));
    if (unreadableKey) throw new Error(`Failed to read key ${unreadableKey}`);
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async setMany(entries: KeyValueEntry[]): Promise<void> {
    for (const [key, value] of entries) {
      const valueBytes = Buffer.byteLength(value);
      if (valueBytes > MAX_VALUE_BYTES)
        throw new Error(`Value of ${valueBytes} bytes is too large`);
      this.assertCapacity(key, valueBytes);
      this.countWrite();
      this.values.set(key, value);
      this.writtenBytes += valueBytes;
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.countWrite();
      this.values.delete(key);
    }
  }

  findKeys(substring: string): string[] {
    return [...this.values.keys()].filter((key) => key.includes(substring));
  }

  /** Returns a store with the same values and no faults, as a new process would find it. */
  clone(): MemoryKeyValueStore {
    return new MemoryKeyValueStore(this.values);
  }

  private assertCapacity(key: string, valueBytes: number): void {
    if (this.capacityBytes === Infinity) return;
    let totalBytes = valueBytes;
    for (const [otherKey, value] of this.values) {
      if (otherKey !== key) totalBytes += Buffer.byteLength(value);
    }
    if (totalBytes > this.capacityBytes) throw new Error('database or disk is full');
  }

  private countWrite(): void {
    if (this.remainingWriteCount <= 0) throw new Error('remainingWriteCount is 0');
    this.remainingWriteCount -= 1;
  }
}
