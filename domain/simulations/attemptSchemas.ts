import { z } from 'zod';

import { contentIdSchema } from '../content/fieldSchemas';
import { MAX_MATH_INPUT_LENGTH } from '../math/mathTypes';
import { instantSchema } from '../records/baseRecordSchema';
import { MAX_ANSWER_LENGTH } from '../records/draftSchema';
import { SIMULATION_TRACKS } from './paper';

export const answerContentSchema = z.object({
  /** The prose of a Romanian item, or the working of a Mathematics item. */
  text: z.string().max(MAX_ANSWER_LENGTH),
  finalAnswer: z.string().max(MAX_MATH_INPUT_LENGTH),
  isOnPaper: z.boolean(),
  paperWordCount: z.number().nullable(),
});

export const itemAnswerSchema = answerContentSchema.extend({
  itemId: contentIdSchema,
  /** On the server's clock, so that versions from two devices are comparable. */
  updatedAt: instantSchema,
});

export const assessmentSchema = z.object({
  source: z.enum(['self', 'correction']),
  /** By requirement index. Null: not assessed yet. */
  requirementPoints: z.array(z.number().nullable()).max(50),
  /** The length of an answer on paper. Overrides the count that was declared in the runner. */
  wordCount: z.int().nonnegative().nullish(),
  assessedAt: instantSchema,
});

const itemResultSchema = z.object({
  answer: itemAnswerSchema,
  /** Absent before grading, and on an item whose final answer is empty or not asked for. */
  verdict: z.enum(['correct', 'incorrect', 'unparseable']).optional(),
  assessment: assessmentSchema.optional(),
});

/** By item id. An item that the student never edited has no entry. */
export const itemResultsSchema = z.record(z.string(), itemResultSchema);

const chapterScoreSchema = z.object({
  chapterId: z.string(),
  awardedPoints: z.number(),
  openPoints: z.number(),
  maxPoints: z.number(),
});

export const simulationAttemptSchema = z.object({
  id: z.string(),
  /** Grows with each write on the server. */
  version: z.number(),
  paperId: z.string(),
  track: z.enum(SIMULATION_TRACKS),
  paperNumber: z.number(),
  state: z.enum(['in_progress', 'submitted', 'graded', 'expired']),
  startedAt: instantSchema,
  deadlineAt: instantSchema,
  submittedAt: instantSchema.nullable(),
  scaleScore: z.number().nullable(),
  /** The points that await assessment. `scaleScore` is provisional while there are any. */
  openPoints: z.number(),
  chapterScores: z.array(chapterScoreSchema),
});

export type AnswerContent = z.infer<typeof answerContentSchema>;
export type ItemAnswer = z.infer<typeof itemAnswerSchema>;
export type Assessment = z.infer<typeof assessmentSchema>;
export type ItemResult = z.infer<typeof itemResultSchema>;
export type ItemResults = z.infer<typeof itemResultsSchema>;
export type ChapterScore = z.infer<typeof chapterScoreSchema>;
export type SimulationAttempt = z.infer<typeof simulationAttemptSchema>;

/** All that the server stores for one attempt. */
export type AttemptSnapshot = { attempt: SimulationAttempt; itemResults: ItemResults };
