import { z } from 'zod';

import { nonEmptyTextSchema } from '../content/fieldSchemas';

const requirementSchema = z.strictObject({
  requirement: nonEmptyTextSchema,
  maxPoints: z.int().positive(),
  /** The scores above 0 that the scale allows, highest first. Omitted: any whole number. */
  levels: z
    .array(z.strictObject({ points: z.int().positive(), description: nonEmptyTextSchema }))
    .min(1)
    .optional(),
  /** The requirement scores 0 for an answer outside `minWordCount`..`maxWordCount`. */
  minWordCount: z.int().positive().optional(),
  maxWordCount: z.int().positive().optional(),
});

export const rubricSchema = z.array(requirementSchema).min(1);

export type Requirement = z.infer<typeof requirementSchema>;
export type Rubric = z.infer<typeof rubricSchema>;
