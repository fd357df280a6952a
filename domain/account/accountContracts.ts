import { z } from 'zod';

import type { CallableContract } from '../backend/callableContract';
import { accountSchema } from './accountSchema';
import { randomTokenSchema, signInRequestSchema } from './signInRequest';

/** The `refusalCode` of any call by a user whose account was deleted. */
export const ACCOUNT_DELETED_CODE = 'accountDeleted';

/** Called by the sign-in page, after it has checked the password. */
export const CREATE_SIGN_IN_CODE = {
  name: 'createSignInCode',
  inputSchema: signInRequestSchema.pick({ redirectUri: true, state: true, codeChallenge: true }),
  outputSchema: z.object({ callbackUrl: z.string() }),
} satisfies CallableContract;

export const EXCHANGE_SIGN_IN_CODE = {
  name: 'exchangeSignInCode',
  inputSchema: z.object({ code: randomTokenSchema, codeVerifier: randomTokenSchema }),
  outputSchema: z.object({ customToken: z.string(), account: accountSchema }),
  isPublic: true,
} satisfies CallableContract;

export const DELETE_ACCOUNT = {
  name: 'deleteAccount',
  inputSchema: z.object({}),
  outputSchema: z.object({}),
  timeoutSeconds: 120,
} satisfies CallableContract;

export const EXPORT_ACCOUNT_DATA = {
  name: 'exportAccountData',
  inputSchema: z.object({}),
  /** The documents that only the server writes, by Firestore path. */
  outputSchema: z.object({ documents: z.record(z.string(), z.unknown()) }),
  timeoutSeconds: 60,
} satisfies CallableContract;
