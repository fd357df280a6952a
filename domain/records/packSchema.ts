import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { baseRecordSchema, instantSchema } from './baseRecordSchema';

export const MAX_PACK_TITLE_LENGTH = 100;

/** How long the cards of a deleted pack are kept. A later rename on another device restores it. */
export const DELETED_PACK_RETENTION_MS = 30 * millisecondsInDay;

/** The collections whose records have a `packId`, and are erased with their pack. */
export const PACK_CONTENT_COLLECTIONS = ['cards', 'cardSchedules'] as const;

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
