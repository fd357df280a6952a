import { z } from 'zod';

import { baseRecordSchema, countSchema } from './baseRecordSchema';

/** `id` is the week id. */
export const competitionDraftSchema = baseRecordSchema.extend({
  answers: z.record(z.string(), z.string()),
  questionIndex: countSchema,
  /** As typed, so it may be invalid. */
  nickname: z.string(),
});
