import { baseRecordSchema } from './baseRecordSchema';

/** `id` is a local date, `YYYY-MM-DD`, on which a card was rated. Schedules keep no such history. */
export const reviewDaySchema = baseRecordSchema;
