import { SIGN_IN_CALLBACK_PATH } from '@/domain/account/signInRequest';

export const PHONE_REDIRECT_URI = `sporlabac://${SIGN_IN_CALLBACK_PATH}`;

/** Returns the phone app's redirect URI and one for each of the comma-separated `webAppOrigins`. */
export function listAllowedRedirectUris(webAppOrigins: string): string[] {
  const origins = webAppOrigins.split(',').filter((origin) => origin.trim() !== '');
  const webUris = origins.map((origin) => new URL(`/${SIGN_IN_CALLBACK_PATH}`, origin).href);
  return [PHONE_REDIRECT_URI, ...webUris];
}
