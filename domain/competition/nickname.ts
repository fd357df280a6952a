import { z } from 'zod';

import { containsObscenity } from './containsObscenity';

export const NICKNAME_LIMITS = { minLength: 3, maxLength: 20, maxDigitCount: 4 };

export type NicknameProblem =
  | 'emailAddress'
  | 'link'
  | 'phoneNumber'
  | 'invalidCharacters'
  | 'invalidLength'
  | 'noLetter'
  | 'obscenity';

const EMAIL_PATTERN = /@|gmail|yahoo|hotmail|icloud/i;
const LINK_PATTERN = /http|www|\.[a-z]{2}|\b(dot|punct)[ _-]?(com|ro|net|org)\b/i;
const ALLOWED_CHARACTERS_PATTERN = /^[\p{Script=Latin}\d _-]*$/u;

function normalizeNickname(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Only normalizes. `getNicknameProblem` validates, so that a refusal can name its cause. */
export const nicknameSchema = z.string().overwrite(normalizeNickname);

/**
 * Returns undefined for a valid nickname. Many students are minors, so a public nickname must carry
 * no contact details and no obscenity.
 */
export function getNicknameProblem(text: string): NicknameProblem | undefined {
  const nickname = normalizeNickname(text);
  const { minLength, maxLength, maxDigitCount } = NICKNAME_LIMITS;
  if (EMAIL_PATTERN.test(nickname)) return 'emailAddress';
  if (LINK_PATTERN.test(nickname)) return 'link';
  if (nickname.replace(/\D/g, '').length > maxDigitCount) return 'phoneNumber';
  if (!ALLOWED_CHARACTERS_PATTERN.test(nickname)) return 'invalidCharacters';
  if (nickname.length < minLength || nickname.length > maxLength) return 'invalidLength';
  if (!/\p{L}/u.test(nickname)) return 'noLetter';
  return containsObscenity(nickname) ? 'obscenity' : undefined;
}
