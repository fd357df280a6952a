import { z } from 'zod';

import { baseRecordSchema, idSchema, instantSchema } from './baseRecordSchema';

/**
 * The latest run through an exercise set. `id` is `missed` or `<scope>:<scopeId>` in
 * `exerciseSessions`, and a local date, `YYYY-MM-DD`, in `dailyTestSessions`.
 */
export const exerciseSessionSchema = baseRecordSchema.extend({
  startedAt: instantSchema,
  exerciseIds: z.array(idSchema),
  outcomesById: z.record(idSchema, z.enum(['correct', 'incorrect', 'skipped'])),
});

export type ExerciseSession = z.infer<typeof exerciseSessionSchema>;
export type OutcomesById = ExerciseSession['outcomesById'];
export type ExerciseOutcome = OutcomesById[string];
