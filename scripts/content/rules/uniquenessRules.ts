import { normalizeTypography } from '@/domain/text/normalizeText';

import { type Failure, formatLocation, type SourceLocation } from '../failures';

export type LocatedValue = SourceLocation & { value: string };

/** Fails on each repetition of a value. Case counts, as in the genotypes `AA` and `Aa`. */
export function checkUniqueValues(name: string, entries: readonly LocatedValue[]): Failure[] {
  const firstEntriesByKey = new Map<string, LocatedValue>();
  const failures: Failure[] = [];
  for (const entry of entries) {
    const key = normalizeTypography(entry.value);
    const firstEntry = firstEntriesByKey.get(key);
    if (firstEntry === undefined) {
      firstEntriesByKey.set(key, entry);
    } else {
      const message = `duplicate ${name}, first used in ${formatLocation(firstEntry)}`;
      failures.push({ filePath: entry.filePath, itemId: entry.itemId, message });
    }
  }
  return failures;
}

/** Fails on each text that is repeated within one item. */
export function checkDistinctTexts(name: string, texts: readonly string[]): string[] {
  return texts
    .map(normalizeTypography)
    .filter((key, index, keys) => keys.indexOf(key) < index)
    .map((key) => `duplicate ${name} "${key}"`);
}
