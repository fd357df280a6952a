import { z } from 'zod';

import { baseRecordSchema } from './baseRecordSchema';

/** In UTF-16 code units, markup included. */
export const MAX_NOTE_HTML_LENGTH = 100_000;

/** `id` is the lesson id. */
export const noteSchema = baseRecordSchema.extend({
  html: z.string().max(MAX_NOTE_HTML_LENGTH),
});
