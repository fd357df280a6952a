import { z } from 'zod';

import { baseRecordSchema, countSchema, instantSchema } from './baseRecordSchema';

/** The projection of one exercise's attempts. `id` is the exercise id. */
export const exerciseProgressSchema = baseRecordSchema.extend({
  attemptCount: countSchema,
  lastIsCorrect: z.boolean().nullable(),
  lastAnsweredAt: instantSchema,
  missedQueueEntry: z.object({ dueAt: instantSchema, streak: countSchema }).nullable(),
});

export type ExerciseProgress = z.infer<typeof exerciseProgressSchema>;
