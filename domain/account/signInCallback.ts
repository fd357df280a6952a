import { SIGN_IN_CALLBACK_PATH } from './signInRequest';

/** `code` is null when the student cancelled on the sign-in page. */
export type SignInCallback = { state: string | null; code: string | null };

/** Returns undefined when `url` is any other link. */
export function parseSignInCallback(url: string | null): SignInCallback | undefined {
  const [address, query] = (url ?? '').split(/[?#]/);
  if (!address?.replace(/\/$/, '').endsWith(`/${SIGN_IN_CALLBACK_PATH}`)) return undefined;

  const parameters = new URLSearchParams(query);
  return { state: parameters.get('state'), code: parameters.get('code') };
}
