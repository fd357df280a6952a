import { z } from 'zod';

import { baseRecordSchema, countSchema, idSchema, instantSchema } from './baseRecordSchema';

/**
 * `id` is the card id. A card has no schedule until its first review. Compiled, because every
 * schedule is parsed at start.
 */
export const cardScheduleSchema = z.compile(
  baseRecordSchema.extend({
    packId: idSchema,
    ease: z.number(),
    intervalDays: z.number(),
    repetitionCount: countSchema,
    lapseCount: countSchema,
    dueAt: instantSchema,
    firstReviewedAt: instantSchema,
    lastReviewedAt: instantSchema,
  }),
);

export type CardSchedule = z.infer<typeof cardScheduleSchema>;
