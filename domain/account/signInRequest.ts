import { z } from 'zod';

import { profileSchema } from '../records/profileSchema';

export const SIGN_IN_PAGE_FUNCTION_NAME = 'signInPage';

/** The path, in the app, to which the sign-in page redirects. */
export const SIGN_IN_CALLBACK_PATH = 'sign-in-callback';

/** 256 bits or more, in the characters that RFC 7636 allows. */
export const randomTokenSchema = z.string().regex(/^[\w-]{43,128}$/);

/** The query parameters of the sign-in page. */
export const signInRequestSchema = z.object({
  redirectUri: z.string().max(500),
  state: randomTokenSchema,
  /** The base64url SHA-256 digest of the app's PKCE code verifier. */
  codeChallenge: randomTokenSchema,
  language: profileSchema.shape.language,
  themePreference: profileSchema.shape.themePreference,
});

export type SignInRequest = z.infer<typeof signInRequestSchema>;
