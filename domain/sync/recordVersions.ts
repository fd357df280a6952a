import type { BaseRecord } from '../records/baseRecordSchema';

/** The `updatedAt` of a guest record that applies only if the account has no live version. */
const FALLBACK_UPDATED_AT = 0;

export type TextsByField = Record<string, string>;

type GuestMergeOptions = {
  textFields?: readonly string[];
  isGuestFallback?: (record: Record<string, unknown>) => boolean;
};

/** Compares two versions of a record. The later `updatedAt` wins, and the server's wins a tie. */
export function isNewerVersion(record: BaseRecord, otherVersion: BaseRecord): boolean {
  if (record.updatedAt !== otherVersion.updatedAt) return record.updatedAt > otherVersion.updatedAt;
  return otherVersion.isDirty && !record.isDirty;
}

/** Returns the version that the device keeps, and the one that it drops. */
export function resolveVersions(
  local: BaseRecord,
  incoming: BaseRecord,
): { winner: BaseRecord; loser: BaseRecord } {
  const [newer, older] = isNewerVersion(incoming, local) ? [incoming, local] : [local, incoming];
  const isUnsentFallback = older.isDirty && older.updatedAt === FALLBACK_UPDATED_AT;
  if (isUnsentFallback && newer.deletedAt !== undefined) {
    return { winner: { ...older, updatedAt: newer.updatedAt + 1 }, loser: newer };
  }
  return { winner: newer, loser: older };
}

export function getTexts(
  record: Record<string, unknown>,
  textFields: readonly string[],
): TextsByField {
  return Object.fromEntries(textFields.map((field) => [field, String(record[field] ?? '')]));
}

function isBlank(textsByField: TextsByField): boolean {
  return Object.values(textsByField).every((text) => text.trim() === '');
}

/** Returns true when `loser` holds text that `winner` does not. */
export function hasLostText(
  { winner, loser }: { winner: BaseRecord; loser: BaseRecord },
  textFields: readonly string[],
): boolean {
  if (loser.deletedAt !== undefined) return false;
  const winnerTexts = getTexts(winner, textFields);
  return Object.entries(getTexts(loser, textFields)).some(
    ([field, text]) => text.trim() !== '' && text !== winnerTexts[field],
  );
}

/** Returns the version of a guest's record that competes with the account's version. */
export function createAccountVersion(
  guestRecord: BaseRecord,
  { textFields, isGuestFallback }: GuestMergeOptions,
): BaseRecord {
  const hasBlankText = textFields !== undefined && isBlank(getTexts(guestRecord, textFields));
  if (!hasBlankText && !isGuestFallback?.(guestRecord)) return guestRecord;
  return { ...guestRecord, updatedAt: FALLBACK_UPDATED_AT };
}
