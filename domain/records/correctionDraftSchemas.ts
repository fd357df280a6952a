import { z } from 'zod';

import { answerSourceSchema, MAX_PAGE_COUNT } from '../corrections/correctionSchemas';
import { requestFailureSchema } from '../corrections/requestFailure';
import { baseRecordSchema, idSchema } from './baseRecordSchema';

/** Above the limits of a request, so that a text that is too long is kept until it is shortened. */
export const MAX_STORED_TEXT_LENGTH = 25_000;

const storedTextSchema = z.string().max(MAX_STORED_TEXT_LENGTH);

const draftPageSchema = z.object({
  id: idSchema,
  status: z.enum(['uploading', 'uploaded', 'transcribed', 'failed']),
  /** With the student's edits. */
  transcript: storedTextSchema,
  /** Present while `status` is `failed`. */
  failure: requestFailureSchema.optional(),
});

/** An answer that the server does not hold yet. `id` is the correction id. */
export const correctionDraftSchema = baseRecordSchema.extend({
  ...answerSourceSchema.shape,
  typedText: storedTextSchema,
  finalAnswer: storedTextSchema,
  pages: z.array(draftPageSchema).max(MAX_PAGE_COUNT),
  /** True once the student asks for the correction, unless that request fails. */
  isSubmitting: z.boolean(),
});

/** `id` is the correction id. */
export const tutorDraftSchema = baseRecordSchema.extend({
  text: storedTextSchema,
  unansweredQuestion: z.object({ messageId: idSchema, text: storedTextSchema }).nullable(),
});

export type DraftPage = z.infer<typeof draftPageSchema>;
export type CorrectionDraft = z.infer<typeof correctionDraftSchema>;
export type TutorDraft = Pick<z.infer<typeof tutorDraftSchema>, 'text' | 'unansweredQuestion'>;
