import { baseRecordSchema, instantSchema } from './baseRecordSchema';

/** `id` is the card id. `revisedAt` is when the student last knew the card in a revision. */
export const cardRevisionSchema = baseRecordSchema.extend({
  revisedAt: instantSchema,
});
