import { z } from 'zod';

import { nonEmptyTextSchema } from '@/domain/content/fieldSchemas';
import { structuredSchema } from '@/domain/exercises/exerciseSchema';
import { SIMULATION_TRACKS } from '@/domain/simulations/paper';

import type { Failure } from '../failures';
import { listDirectory, readYamlFile } from '../source/sourceFiles';

const groupSchema = z.strictObject({
  passage: nonEmptyTextSchema.optional(),
  items: z.array(structuredSchema.extend({ label: nonEmptyTextSchema })).min(1),
});

const paperSchema = z.strictObject({
  id: z.string().regex(/^(ro|m1|m2)-\d\d$/),
  track: z.enum(SIMULATION_TRACKS),
  paperNumber: z.int().positive(),
  sections: z.array(z.strictObject({ groups: z.array(groupSchema).min(1) })).length(3),
});

export type PaperSource = z.infer<typeof paperSchema> & { filePath: string };

export function readPapers(failures: Failure[]): PaperSource[] {
  return listDirectory('content/simulations').flatMap((filePath) => {
    const paper = readYamlFile(filePath, paperSchema, failures);
    return paper ? { ...paper, filePath } : [];
  });
}
