import { z } from 'zod';

// No length or range checks: they double the time that parsing takes at start without a JIT.
export const idSchema = z.string();
export const countSchema = z.number();

/** Epoch milliseconds. */
export const instantSchema = z.number();

/** The fields that every record has. The store sets all of them except `id`. */
export const baseRecordSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  /** Present on a tombstone. */
  deletedAt: instantSchema.optional(),
  /** True while the record has a change that the server has not received. */
  isDirty: z.boolean(),
});

export type BaseRecord = z.infer<typeof baseRecordSchema>;

export type WithoutMetadata<T> = Omit<T, 'updatedAt' | 'deletedAt' | 'isDirty'>;
