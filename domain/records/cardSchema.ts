import { z } from 'zod';

import { baseRecordSchema, idSchema } from './baseRecordSchema';

/** The limit on `front` and on `back`, in UTF-16 code units. */
export const MAX_CARD_SIDE_LENGTH = 20_000;

/** The text of a card in a student's own pack. Its SM-2 state is a `cardSchedules` record. */
export const cardSchema = baseRecordSchema.extend({
  packId: idSchema,
  front: z.string().max(MAX_CARD_SIDE_LENGTH),
  back: z.string().max(MAX_CARD_SIDE_LENGTH),
  textFormat: z.enum(['plain', 'markdown']),
  /** The sort key within the pack. Two devices can assign the same value; `id` breaks the tie. */
  position: z.number(),
  /** SVG source by the path that the Markdown uses. */
  figuresByPath: z.record(z.string(), z.string()).optional(),
});

export type CardRecord = z.infer<typeof cardSchema>;

export type CardContent = Pick<CardRecord, 'front' | 'back' | 'textFormat' | 'figuresByPath'>;

export type CardSides = Pick<CardRecord, 'front' | 'back'>;
