import { getSequenceNumber } from './storageKeys';

/** Lists the numbered keys that an owner had at start, and allocates keys that were not in use. */
export class KeyIndex {
  private readonly initialKeys: string[];
  private lastSequenceNumber: number;

  constructor(ownerId: string, allKeys: readonly string[]) {
    const numberedKeys = allKeys
      .filter((key) => key.startsWith(`${ownerId}/`))
      .map((key) => ({ key, sequenceNumber: getSequenceNumber(key) }))
      .filter(({ sequenceNumber }) => Number.isSafeInteger(sequenceNumber))
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    this.initialKeys = numberedKeys.map(({ key }) => key);
    this.lastSequenceNumber = numberedKeys.at(-1)?.sequenceNumber ?? 0;
  }

  /** Returns the matching keys, oldest first. */
  getInitialKeys(prefix: string): string[] {
    return this.initialKeys.filter((key) => key.startsWith(prefix));
  }

  allocateKey(prefix: string): string {
    this.lastSequenceNumber += 1;
    return `${prefix}${this.lastSequenceNumber}`;
  }
}
