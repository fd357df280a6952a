import { z } from 'zod';

import { COLLECTIONS, type CollectionName } from '@/domain/records/collections';

type JsonSchema = {
  type?: string | string[];
  enum?: unknown[];
  const?: unknown;
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  maxLength?: number;
};

const LOCAL_FIELDS = ['id', 'isDirty'];

/** The first alternative of a nullable field. */
function getMainSchema(schema: JsonSchema) {
  const mainSchema = schema.anyOf?.[0] ?? schema;
  return { ...mainSchema, type: [mainSchema.type].flat()[0] };
}

function createSampleObject(properties: [string, JsonSchema][]): Record<string, unknown> {
  return Object.fromEntries(properties.map(([field, schema]) => [field, createSample(schema)]));
}

function createSample(fieldSchema: JsonSchema): unknown {
  const schema = getMainSchema(fieldSchema);
  if (schema.enum ?? schema.const) return schema.const ?? schema.enum?.[0];
  switch (schema.type) {
    case 'string':
      return 'ș'.repeat(schema.maxLength ?? 1);
    case 'boolean':
      return true;
    case 'array':
      return [createSample(schema.items ?? {})];
    case 'object':
      return createSampleObject(Object.entries(schema.properties ?? {}));
    case 'integer':
      return 1;
    default:
      return 1.5;
  }
}

/** Derives from a collection's schema the documents that its rule must accept and must deny. */
export function createSampleDocuments(collection: CollectionName) {
  const { properties = {}, required = [] } = z.toJSONSchema(
    COLLECTIONS[collection].schema,
  ) as JsonSchema;
  const fields = Object.entries(properties).filter(([field]) => !LOCAL_FIELDS.includes(field));
  const largest = createSampleObject(fields);
  const valid: Record<string, typeof largest> = { 'every field at its maximum length': largest };
  const invalid: typeof valid = { 'an unknown key': { ...largest, unknownKey: true } };

  for (const [field, fieldSchema] of fields) {
    const { type, maxLength = 1_000, enum: options = [] } = getMainSchema(fieldSchema);
    const replaceValue = (value: unknown) => ({ ...largest, [field]: value });
    const otherFields = createSampleObject(fields.filter(([name]) => name !== field));
    const isNullable = JSON.stringify([fieldSchema.type, fieldSchema.anyOf?.[1]]).includes(
      '"null"',
    );

    (required.includes(field) ? invalid : valid)[`no ${field}`] = otherFields;
    if (isNullable) valid[`a null ${field}`] = replaceValue(null);
    options.forEach((option) => (valid[`${field} ${option}`] = replaceValue(option)));
    invalid[`${field} of another type`] = replaceValue(type === 'string' ? 1 : 'text');
    if (type === 'string') invalid[`too long a ${field}`] = replaceValue('a'.repeat(maxLength + 1));
  }
  return { largest, valid, invalid };
}
