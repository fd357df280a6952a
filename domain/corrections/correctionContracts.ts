import { z } from 'zod';

import type { CallableContract } from '../backend/callableContract';
import {
  clientIdSchema,
  correctionSchema,
  MAX_QUESTION_LENGTH,
  submissionSchema,
  tutorMessageSchema,
} from './correctionSchemas';

/** The timeout of a function that calls the language model once. */
export const MODEL_FUNCTION_TIMEOUT_SECONDS = 150;

/** A repeated `id` returns the stored correction, and grades it again only if it is retryable. */
export const CORRECT_ANSWER = {
  name: 'correctAnswer',
  inputSchema: submissionSchema,
  outputSchema: correctionSchema,
  timeoutSeconds: MODEL_FUNCTION_TIMEOUT_SECONDS,
} satisfies CallableContract;

export const TRANSCRIBE_PHOTO_PAGE = {
  name: 'transcribePhotoPage',
  inputSchema: z.object({ correctionId: clientIdSchema, pageId: clientIdSchema }),
  outputSchema: z.object({ transcript: z.string() }),
  timeoutSeconds: MODEL_FUNCTION_TIMEOUT_SECONDS,
} satisfies CallableContract;

export const DELETE_PHOTO_PAGE = {
  name: 'deletePhotoPage',
  inputSchema: z.object({ pageId: clientIdSchema }),
  outputSchema: z.object({}),
} satisfies CallableContract;

/** Returns the whole conversation, oldest message first. */
export const ASK_TUTOR = {
  name: 'askTutor',
  inputSchema: z.object({
    correctionId: clientIdSchema,
    messageId: clientIdSchema,
    text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  }),
  outputSchema: z.object({ messages: z.array(tutorMessageSchema) }),
  timeoutSeconds: MODEL_FUNCTION_TIMEOUT_SECONDS,
} satisfies CallableContract;
