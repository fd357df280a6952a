import { z } from 'zod';

import { nonEmptyTextSchema } from '../content/fieldSchemas';

export const mathAnswerSchema = z.strictObject({
  kind: z.enum(['number', 'expression', 'solutionSet', 'tuple', 'interval', 'matrix']),
  value: nonEmptyTextSchema,
  /** `simplified` rejects an input that equals `value` but still contains work to do. */
  form: z.literal('simplified').optional(),
  /** The unit of `value`. The input may repeat it. */
  unit: nonEmptyTextSchema.optional(),
  /** Largest accepted absolute difference from `value`, for a rounded result. */
  tolerance: z.number().positive().optional(),
});

export const textAnswerSchema = z.strictObject({
  kind: z.literal('text'),
  value: nonEmptyTextSchema,
  alternatives: z.array(nonEmptyTextSchema).optional(),
  /** When true, diacritics and hyphens must match. */
  isSpellingTested: z.boolean().optional(),
});

export type MathAnswer = z.infer<typeof mathAnswerSchema>;
export type TextAnswer = z.infer<typeof textAnswerSchema>;
