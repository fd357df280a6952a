import { z } from 'zod';

import { baseRecordSchema } from './baseRecordSchema';

/** The limit on every typed answer, in UTF-16 code units. */
export const MAX_ANSWER_LENGTH = 20_000;

/** `id` is the exercise id. */
export const draftSchema = baseRecordSchema.extend({
  text: z.string().max(MAX_ANSWER_LENGTH),
  finalAnswer: z.string().max(MAX_ANSWER_LENGTH),
});
