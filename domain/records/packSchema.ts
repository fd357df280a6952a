import { z } from 'zod';

import { baseRecordSchema, instantSchema } from './baseRecordSchema';

export const MAX_PACK_TITLE_LENGTH = 100;

/**
 * A student's own pack. It holds nothing about its cards, so that a change to a card on one device
 * cannot revert a rename or a delete made on another.
 */
export const packSchema = baseRecordSchema.extend({
  title: z.string().max(MAX_PACK_TITLE_LENGTH),
  source: z.enum(['user', 'anki', 'generated']),
  createdAt: instantSchema,
});

export type Pack = z.infer<typeof packSchema>;
