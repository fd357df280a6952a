import { getSequenceNumber } from './storageKeys';

/** Tracks one owner's numbered keys, and allocates keys that are not in use. */
export class KeyIndex {
  private readonly keys: Set<string>;
  private lastSequenceNumber: number;

  constructor(ownerId: string, allKeys: readonly string[]) {
    const numberedKeys = allKeys
      .filter((key) => key.startsWith(`${ownerId}/`))
      .map((key) => ({ key, sequenceNumber: getSequenceNumber(key) }))
      .filter(({ sequenceNumber }) => Number.isSafeInteger(sequenceNumber))
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    this.keys = new Set(numberedKeys.map(({ key }) => key));
    this.lastSequenceNumber = numberedKeys.at(-1)?.sequenceNumber ?? 0;
  }

  hasKey(key: string): boolean {
    return this.keys.has(key);
  }

  /** Returns the keys that start with `prefix`, oldest first. */
  getKeys(prefix: string): string[] {
    return [...this.keys].filter((key) => key.startsWith(prefix));
  }

  allocateKey(prefix: string): string {
    this.lastSequenceNumber += 1;
    const key = `${prefix}${this.lastSequenceNumber}`;
    this.keys.add(key);
    return key;
  }

  removeKeys(keys: readonly string[]): void {
    keys.forEach((key) => this.keys.delete(key));
  }
}
