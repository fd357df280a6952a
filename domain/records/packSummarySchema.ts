import { z } from 'zod';

import { baseRecordSchema, countSchema, idSchema } from './baseRecordSchema';

/** `id` is the pack id. A projection of the pack's `cards`, so that counts need no card text. */
export const packSummarySchema = baseRecordSchema.extend({
  cardCount: countSchema,
  /** The deleted cards that still have a schedule. */
  deletedCardIds: z.array(idSchema),
  /** True while the cards of a new pack are being written, before its `packs` record exists. */
  isIncomplete: z.boolean().optional(),
});
