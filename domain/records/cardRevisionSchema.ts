import { baseRecordSchema, instantSchema } from './baseRecordSchema';

/** `id` is the card id. Its latest revision during the final weeks before a paper. */
export const cardRevisionSchema = baseRecordSchema.extend({
  revisedAt: instantSchema,
});
