// The sign-in page bundles this module, and zod would make its script five times larger.

const EMAIL_PATTERN = /^[^\s@,;<>]{1,64}@(?:[\p{L}\d-]{1,63}\.){1,8}\p{L}{2,63}$/u;

export const MIN_PASSWORD_LENGTH = 8;

export type SignInMode = 'signIn' | 'createAccount' | 'resetPassword';

/** Removes what keyboards and pasting add: capitals, outer spaces and invisible characters. */
export function normalizeEmail(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

export function findEmailError(email: string): 'invalidEmail' | undefined {
  return EMAIL_PATTERN.test(email) ? undefined : 'invalidEmail';
}

export function findPasswordError(
  password: string,
  mode: SignInMode,
): 'missingPassword' | 'weakPassword' | undefined {
  if (mode === 'signIn' && password === '') return 'missingPassword';
  if (mode === 'createAccount' && password.length < MIN_PASSWORD_LENGTH) return 'weakPassword';
  return undefined;
}
