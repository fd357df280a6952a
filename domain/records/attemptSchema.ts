import { z } from 'zod';

import { baseRecordSchema, idSchema, instantSchema } from './baseRecordSchema';
import { MAX_ANSWER_LENGTH } from './draftSchema';

export const attemptSchema = baseRecordSchema.extend({
  exerciseId: idSchema,
  /** Null when the answer was not graded. */
  isCorrect: z.boolean().nullable(),
  answerText: z.string().max(MAX_ANSWER_LENGTH),
  answeredAt: instantSchema,
  awardedPoints: z.number().nonnegative().optional(),
});

export type Attempt = z.infer<typeof attemptSchema>;
