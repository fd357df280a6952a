import { z } from 'zod';

import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import type { CollectionDefinition } from '@/domain/records/collections';

const SCHEMA_VERSION = 1;

/**
 * AsyncStorage on iOS keeps values of up to 1,024 characters in its manifest. When a value shrinks
 * to that length, it deletes the value's file before it writes the manifest, so a crash or a full
 * disk in between loses the value. Padding keeps every value in a file of its own.
 */
const MIN_VALUE_LENGTH = 1_025;

/** At most 1.2 MB of UTF-8. Android stores a row over 2 MB but cannot read it back. */
const MAX_VALUE_LENGTH = 400_000;

export type CollectionDefinitions = Record<string, CollectionDefinition>;

/** A shard holds one batch. A journal entry holds the batches of one transaction. */
export type StoredBatch<Name extends string = string> = { collection: Name; records: BaseRecord[] };

type ParsedValue = { batches: StoredBatch[]; isDamaged: boolean };

/** Unlike `z.array`, does not visit the items, which `parseBatches` validates one by one. */
const unparsedRecordsSchema = z.custom<unknown[]>(Array.isArray);

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  batches: z.array(z.object({ collection: z.string(), records: unparsedRecordsSchema })),
});

export function serializeBatches(batches: StoredBatch[]): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, batches }).padEnd(MIN_VALUE_LENGTH);
}

/** A transaction of several batches is journaled, which makes it atomic. */
export function isJournaled(batches: StoredBatch[]): boolean {
  return batches.length > 1;
}

function assertLength({ length }: string): void {
  if (length <= MAX_VALUE_LENGTH) return;
  throw new RangeError(`Serialized length must be at most ${MAX_VALUE_LENGTH}, received ${length}`);
}

/** Throws a RangeError when a record or the journal entry of `batches` is too long for one value. */
export function assertValueLength(batches: StoredBatch[]): void {
  const payloads = isJournaled(batches) ? [batches] : batches.flatMap((batch) => batch.records);
  payloads.forEach((payload) => assertLength(JSON.stringify(payload)));
}

function parseJson<Data>(value: string, schema: z.ZodType<Data>): Data | null {
  try {
    return schema.parse(JSON.parse(value));
  } catch {
    return null;
  }
}

/** Serializes data other than records. Throws a RangeError when it is too long for one value. */
export function serializeValue(data: unknown): string {
  const value = JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
  assertLength(value);
  return value;
}

/** Parses the result of `serializeValue`. Returns undefined when `value` is missing or invalid. */
export function parseValue<Data>(
  value: string | null | undefined,
  schema: z.ZodType<Data>,
): Data | undefined {
  const valueSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), data: schema });
  return value ? parseJson(value, valueSchema)?.data : undefined;
}

/** Returns the valid records of `value`. `isDamaged` is true when anything else was in it. */
export function parseBatches(value: string, collections: CollectionDefinitions): ParsedValue {
  const envelope = parseJson(value, envelopeSchema);
  if (envelope === null) return { batches: [], isDamaged: true };

  let isDamaged = false;
  const batches = envelope.batches.map(({ collection, records }) => {
    const schema = collections[collection]?.schema;
    const validRecords: BaseRecord[] = [];
    for (const record of records) {
      const result = schema?.safeParse(record);
      if (result?.success) validRecords.push(result.data);
      else isDamaged = true;
    }
    return { collection, records: validRecords };
  });
  return { batches, isDamaged };
}
