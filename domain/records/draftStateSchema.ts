import { z } from 'zod';

import { baseRecordSchema, countSchema } from './baseRecordSchema';

/** The fields of a `StructuredDraft` that are not its text. `id` is the exercise id. */
export const draftStateSchema = baseRecordSchema.extend({
  isOnPaper: z.boolean(),
  paperWordCount: countSchema.nullable(),
  isSubmitted: z.boolean(),
  claimedPoints: z.array(z.number().nullable()).readonly(),
});
