import { z } from 'zod';

import { contentIdSchema, nonEmptyTextSchema } from '../content/fieldSchemas';
import type { Exercise } from '../exercises/exerciseSchema';

export const GENRES = ['poetry', 'prose', 'drama', 'criticism'] as const;

export const MOVEMENTS = [
  'romanticism',
  'junimism',
  'realism',
  'symbolism',
  'modernism',
  'traditionalism',
  'neomodernism',
] as const;

export const workHeaderSchema = z.strictObject({
  id: contentIdSchema,
  title: nonEmptyTextSchema,
  author: nonEmptyTextSchema,
  /** As shown, such as `1955/1967`. */
  year: nonEmptyTextSchema,
  genre: z.enum(GENRES),
  movement: z.enum(MOVEMENTS),
  /** The literary species, in Romanian. */
  species: nonEmptyTextSchema,
  isPublicDomain: z.boolean(),
  fullTextLinks: z.array(z.strictObject({ label: nonEmptyTextSchema, url: z.url() })),
});

export type WorkOutline = z.infer<typeof workHeaderSchema> & { exerciseIds: string[] };

export type WorkContent = {
  studyText: string;
  essayPlan: string;
  /** Plain text, written to be heard. A blank line separates paragraphs. */
  commentaryScript: string;
  /** The multiple-choice items, then the essay, whose `modelAnswer` is the model essay. */
  exercises: Exercise[];
};
