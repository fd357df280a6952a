import type { QueryKey } from '@tanstack/react-query';

/** The prefix of the key of every list of corrections. */
export const CORRECTION_LISTS_KEY = ['correctionLists'];

export function getCorrectionKey(correctionId: string): QueryKey {
  return ['correction', correctionId];
}
