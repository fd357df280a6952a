import { z } from 'zod';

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
  return z.email().max(254).safeParse(email).success ? undefined : 'invalidEmail';
}

export function findPasswordError(
  password: string,
  mode: SignInMode,
): 'missingPassword' | 'weakPassword' | undefined {
  if (mode === 'signIn' && password === '') return 'missingPassword';
  if (mode === 'createAccount' && password.length < MIN_PASSWORD_LENGTH) return 'weakPassword';
  return undefined;
}
