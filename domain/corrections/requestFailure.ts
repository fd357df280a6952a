import { z } from 'zod';

import { BackendError } from '../backend/BackendError';
import { PHOTO_TOO_LARGE_CODE } from '../media/mediaKeys';
import { PREMIUM_REQUIRED_CODE } from '../subscription/subscriptionContracts';

export const EXERCISE_NOT_FOUND_CODE = 'exerciseNotFound';

/** The failures of a paid request that the app explains differently. */
export const requestFailureSchema = z.enum([
  'offline',
  'unauthenticated',
  'failed',
  PREMIUM_REQUIRED_CODE,
  PHOTO_TOO_LARGE_CODE,
  EXERCISE_NOT_FOUND_CODE,
]);

export type RequestFailure = z.infer<typeof requestFailureSchema>;

export function getRequestFailure(error: unknown): RequestFailure {
  if (!(error instanceof BackendError)) return 'failed';
  const code = error.reason === 'refused' ? error.refusalCode : error.reason;
  return requestFailureSchema.safeParse(code).data ?? 'failed';
}
