import { z } from 'zod';

import type { CallableContract } from '../backend/callableContract';
import { contentIdSchema } from '../content/fieldSchemas';
import { instantSchema } from '../records/baseRecordSchema';
import {
  assessmentSchema,
  itemAnswerSchema,
  itemResultsSchema,
  simulationAttemptSchema,
} from './attemptSchemas';
import { questionSectionsSchema, solutionSectionsSchema } from './paperSchemas';

export const ATTEMPT_NOT_FOUND_CODE = 'attemptNotFound';

const MAX_ANSWER_COUNT = 50;

const attemptIdSchema = z.uuid();

const attemptResponseSchema = z.object({
  attempt: simulationAttemptSchema,
  itemResults: itemResultsSchema,
  serverNowMs: instantSchema,
  /** Present while the attempt is in progress. */
  questions: questionSectionsSchema.optional(),
  /** Present once the attempt is graded, except in the response to an assessment. */
  solutions: solutionSectionsSchema.optional(),
});

export type AttemptResponse = z.infer<typeof attemptResponseSchema>;

/** Responds with the paper's running attempt if there is one, whose id differs from `attemptId`. */
export const START_SIMULATION = {
  name: 'startSimulation',
  inputSchema: z.object({ attemptId: attemptIdSchema, paperId: contentIdSchema }),
  outputSchema: attemptResponseSchema,
} satisfies CallableContract;

export const GET_SIMULATION = {
  name: 'getSimulation',
  inputSchema: z.object({ attemptId: attemptIdSchema }),
  outputSchema: attemptResponseSchema,
} satisfies CallableContract;

/** Responds with the attempt still in progress when it declines a premature submission. */
export const SUBMIT_SIMULATION = {
  name: 'submitSimulation',
  inputSchema: z.object({
    attemptId: attemptIdSchema,
    submittedAt: instantSchema,
    answers: z.array(itemAnswerSchema).max(MAX_ANSWER_COUNT),
    /** True when the device's timer submitted, and not the student. */
    isAutomatic: z.boolean().optional(),
  }),
  outputSchema: attemptResponseSchema,
} satisfies CallableContract;

export const ASSESS_SIMULATION_ITEM = {
  name: 'assessSimulationItem',
  inputSchema: assessmentSchema.extend({
    attemptId: attemptIdSchema,
    itemId: contentIdSchema,
    source: z.literal('self'),
  }),
  outputSchema: attemptResponseSchema,
} satisfies CallableContract;
