import { z } from 'zod';

import { baseRecordSchema, idSchema, instantSchema } from './baseRecordSchema';

/** The text of a record version that lost against a concurrent change. */
export const conflictCopySchema = baseRecordSchema.extend({
  collection: idSchema,
  recordId: idSchema,
  /** The value of each of the collection's `textFields`. */
  textsByField: z.record(z.string(), z.string()),
  editedAt: instantSchema,
});

export type ConflictCopy = z.infer<typeof conflictCopySchema>;
