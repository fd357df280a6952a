import { z } from 'zod';

import { baseRecordSchema } from './baseRecordSchema';

/** `id` is the lesson id. */
export const lessonProgressSchema = baseRecordSchema.extend({
  isCovered: z.boolean(),
});
