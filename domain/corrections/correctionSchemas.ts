import { z } from 'zod';

import { contentIdSchema } from '../content/fieldSchemas';
import { instantSchema } from '../records/baseRecordSchema';
import { MAX_ANSWER_LENGTH } from '../records/draftSchema';
import { SUBJECT_IDS } from '../subjects/subjectIds';

export const MAX_PAGE_COUNT = 8;
export const MAX_QUESTION_LENGTH = 2_000;

/** An id that the app generates. It becomes part of a document path or a storage key. */
export const clientIdSchema = z.string().regex(/^[\w-]{1,100}$/);

export const answerSourceSchema = z.object({
  /** A structured exercise, or an item of the paper of `simulationAttemptId`. */
  exerciseId: contentIdSchema,
  simulationAttemptId: clientIdSchema.nullable(),
});

export const submissionSchema = answerSourceSchema.extend({
  id: clientIdSchema,
  answerText: z.string().max(MAX_ANSWER_LENGTH),
  finalAnswer: z.string().max(MAX_ANSWER_LENGTH),
  pageIds: z.array(clientIdSchema).max(MAX_PAGE_COUNT),
});

const correctionItemSchema = z.object({
  requirement: z.string(),
  awardedPoints: z.number(),
  maxPoints: z.number(),
  comment: z.string(),
});

export const correctionSchema = submissionSchema.extend({
  subjectId: z.enum(SUBJECT_IDS),
  /** The title of the lesson, the work or the paper item. */
  title: z.string(),
  status: z.enum(['pending', 'done', 'failed']),
  /** Empty until `status` is `done`. */
  items: z.array(correctionItemSchema),
  createdAt: instantSchema,
  /** The start of the latest grading run. */
  startedAt: instantSchema,
});

export const correctionSummarySchema = correctionSchema
  .pick({ id: true, subjectId: true, title: true, status: true, createdAt: true })
  .extend({ awardedPoints: z.number(), maxPoints: z.number() });

export const tutorMessageSchema = z.object({
  id: z.string(),
  correctionId: z.string(),
  role: z.enum(['user', 'tutor']),
  text: z.string(),
  sentAt: instantSchema,
});

export type AnswerSource = z.infer<typeof answerSourceSchema>;
export type Submission = z.infer<typeof submissionSchema>;
export type WrittenAnswer = Pick<Submission, 'answerText' | 'finalAnswer'>;
export type CorrectionItem = z.infer<typeof correctionItemSchema>;
export type Correction = z.infer<typeof correctionSchema>;
export type CorrectionSummary = z.infer<typeof correctionSummarySchema>;
export type TutorMessage = z.infer<typeof tutorMessageSchema>;
