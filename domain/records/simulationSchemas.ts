import { z } from 'zod';

import {
  answerContentSchema,
  itemResultsSchema,
  simulationAttemptSchema,
} from '../simulations/attemptSchemas';
import { questionSectionsSchema, solutionSectionsSchema } from '../simulations/paperSchemas';
import { baseRecordSchema, idSchema } from './baseRecordSchema';

/** `id` is `<attemptId>_<itemId>`. In the schemas below it is the attempt id. */
export const simulationAnswerSchema = baseRecordSchema.extend({
  ...answerContentSchema.shape,
  attemptId: idSchema,
  itemId: idSchema,
});

/** The server's attempt, with this device's queued submission and assessments applied. */
export const simulationAttemptRecordSchema = baseRecordSchema.extend(simulationAttemptSchema.shape);

/** Exists on each device that received the attempt while it was in progress. */
export const simulationSessionSchema = baseRecordSchema.extend({
  /** The server's clock minus this device's clock. */
  clockOffsetMs: z.number(),
  currentItemId: idSchema.optional(),
  bookmarkedItemIds: z.array(idSchema),
});

export const simulationPaperSchema = baseRecordSchema.extend({
  questions: questionSectionsSchema.optional(),
  solutions: solutionSectionsSchema.optional(),
});

export const simulationResultSchema = baseRecordSchema.extend({
  /** The attempt's `version` when `itemResults` was received. */
  version: z.number(),
  itemResults: itemResultsSchema,
});
