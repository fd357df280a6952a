import { baseRecordSchema, instantSchema } from './baseRecordSchema';

/** `id` is the pack id. Every card of an opened pack can be introduced as a new card. */
export const openedPackSchema = baseRecordSchema.extend({
  openedAt: instantSchema,
});
