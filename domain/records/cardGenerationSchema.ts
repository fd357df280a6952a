import { z } from 'zod';

import { baseRecordSchema } from './baseRecordSchema';
import { cardSchema } from './cardSchema';

/** Above the limit of a request, so that notes that are too long are kept until they are cut. */
export const MAX_STORED_NOTES_LENGTH = 100_000;

const draftCardSchema = cardSchema
  .pick({ id: true, front: true, back: true })
  .extend({ isAccepted: z.boolean() });

/** `id` is the id of the lesson whose notes are used, or a constant for pasted notes. */
export const cardGenerationSchema = baseRecordSchema.extend({
  /** Null until the student edits the field, which shows the lesson's notes meanwhile. */
  notes: z.string().max(MAX_STORED_NOTES_LENGTH).nullable(),
  /** The generated cards that are not yet saved to a pack. */
  draftCards: z.array(draftCardSchema),
});

export type DraftCard = z.infer<typeof draftCardSchema>;
export type CardGeneration = Pick<z.infer<typeof cardGenerationSchema>, 'notes' | 'draftCards'>;
