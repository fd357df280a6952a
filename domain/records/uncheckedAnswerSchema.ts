import { z } from 'zod';

import { baseRecordSchema } from './baseRecordSchema';
import { MAX_ANSWER_LENGTH } from './draftSchema';

/** A fill-in-blank or matching answer that is not graded yet. `id` is the exercise id. */
export const uncheckedAnswerSchema = baseRecordSchema.extend({
  /** The text of each blank, or the right side chosen for each pair. Empty where there is none. */
  inputs: z.array(z.string().max(MAX_ANSWER_LENGTH)),
});
