import { z } from 'zod';

import { baseRecordSchema, countSchema, instantSchema } from './baseRecordSchema';

/**
 * The projection of one exercise's attempts. `id` is the exercise id. Compiled, because there is
 * one to parse at start for each attempted exercise.
 */
export const exerciseProgressSchema = z.compile(
  baseRecordSchema.extend({
    attemptCount: countSchema,
    lastIsCorrect: z.boolean().nullable(),
    lastAnsweredAt: instantSchema,
    missedQueueEntry: z.object({ dueAt: instantSchema, streak: countSchema }).nullable(),
  }),
);

export type ExerciseProgress = z.infer<typeof exerciseProgressSchema>;
