import { z } from 'zod';

import type { CallableContract } from '../backend/callableContract';
import { nicknameSchema } from './nickname';

export const MAX_RANKING_ROW_COUNT = 50;

/** The `refusalCode` of answers whose `weekId` is not the open week by the server's clock. */
export const WEEK_CLOSED_CODE = 'weekClosed';
/** The `refusalCode` of an answer that is not among the options, as after a content update. */
export const UNKNOWN_OPTION_CODE = 'unknownOption';
/** The `refusalCode` of a nickname for which `getNicknameProblem` returns a problem. */
export const INVALID_NICKNAME_CODE = 'invalidNickname';

export const weekIdSchema = z.string().regex(/^\d{4}-W\d{2}$/);

const periodSchema = z.enum(['current', 'previous']);

/** The text of the chosen option, by question id. An unanswered question is absent. */
const answersSchema = z.record(z.string(), z.string());

const questionSchema = z.object({
  id: z.string(),
  prompt: z.string(),
  options: z.array(z.string()),
});

const solutionSchema = questionSchema.extend({
  answer: z.string(),
  explanation: z.string(),
  chosenOption: z.string().optional(),
  /** Why `chosenOption` is wrong. */
  feedback: z.string().optional(),
});

const entrySchema = z.object({
  /** Random, so that a ranking does not reveal uids. */
  entryId: z.string(),
  nickname: z.string(),
  score: z.number(),
  submittedAt: z.number(),
});

const rankedEntrySchema = entrySchema.extend({ rank: z.number() });

const rankingSchema = z.object({
  topEntries: z.array(rankedEntrySchema),
  ownEntry: rankedEntrySchema.optional(),
  entryCount: z.number(),
});

export const GET_COMPETITION_WEEK = {
  name: 'getCompetitionWeek',
  inputSchema: z.object({ period: periodSchema }),
  outputSchema: z.object({
    weekId: weekIdSchema,
    firstDate: z.string(),
    lastDate: z.string(),
    /** By the server's clock. Zero for a closed week. */
    remainingMs: z.number(),
    questions: z.array(questionSchema),
    /** Empty until the week closes. */
    solutions: z.array(solutionSchema),
    ranking: rankingSchema,
  }),
} satisfies CallableContract;

/** Returns the student's first entry of the week, however often it is called. */
export const SUBMIT_COMPETITION_ANSWERS = {
  name: 'submitCompetitionAnswers',
  inputSchema: z.object({ weekId: weekIdSchema, nickname: nicknameSchema, answers: answersSchema }),
  outputSchema: entrySchema,
} satisfies CallableContract;

export type CompetitionPeriod = z.infer<typeof periodSchema>;
export type CompetitionAnswers = z.infer<typeof answersSchema>;
export type CompetitionQuestion = z.infer<typeof questionSchema>;
export type CompetitionSolution = z.infer<typeof solutionSchema>;
export type CompetitionEntry = z.infer<typeof entrySchema>;
export type RankedEntry = z.infer<typeof rankedEntrySchema>;
export type Ranking = z.infer<typeof rankingSchema>;
export type CompetitionWeek = z.infer<typeof GET_COMPETITION_WEEK.outputSchema>;
