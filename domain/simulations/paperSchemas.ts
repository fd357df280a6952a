import { z } from 'zod';

import { mathAnswerSchema } from '../exercises/answerKeySchemas';
import { structuredSchema } from '../exercises/exerciseSchema';
import { type PaperSection, SIMULATION_TRACKS, type SimulationSummary } from './paper';

function createSectionsSchema<Item>(
  itemSchema: z.ZodType<Item, Item>,
): z.ZodType<PaperSection<Item>[], PaperSection<Item>[]> {
  const groupSchema = z.object({ passage: z.string().optional(), items: z.array(itemSchema) });
  return z.array(z.object({ groups: z.array(groupSchema) }));
}

/** An item without its key, rubric or solution. */
const questionSchema = z.object({
  id: z.string(),
  label: z.string(),
  points: z.number(),
  prompt: z.string(),
  wordThresholds: z.array(
    z.object({ minWordCount: z.number().optional(), maxWordCount: z.number().optional() }),
  ),
  /** Present when the item asks for a final answer. */
  answerFormat: z
    .object({
      kind: mathAnswerSchema.shape.kind,
      unit: z.string().optional(),
      matrixSize: z.object({ rowCount: z.number(), columnCount: z.number() }).optional(),
    })
    .optional(),
});

export type Question = z.infer<typeof questionSchema>;

export const questionSectionsSchema = createSectionsSchema(questionSchema);

export const solutionSectionsSchema = createSectionsSchema(
  z.object({ ...structuredSchema.shape, label: z.string(), chapterId: z.string() }),
);

export const simulationSummarySchema: z.ZodType<SimulationSummary> = z.object({
  id: z.string(),
  track: z.enum(SIMULATION_TRACKS),
  paperNumber: z.number(),
  durationMinutes: z.number(),
});
