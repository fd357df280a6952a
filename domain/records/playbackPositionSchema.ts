import { z } from 'zod';

import { baseRecordSchema } from './baseRecordSchema';

/** `id` is the work id. */
export const playbackPositionSchema = baseRecordSchema.extend({
  /** A fraction, because a recording and the device's voice differ in duration. */
  progress: z.number().min(0).max(1),
  rate: z.number().positive(),
});
