import { z } from 'zod';

export const NICKNAME_LIMITS = { minLength: 3, maxLength: 20, maxDigitCount: 4 };

export type NicknameProblem =
  'emailAddress' | 'link' | 'phoneNumber' | 'invalidCharacters' | 'invalidLength' | 'noLetter';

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

function findProblem(nickname: string): NicknameProblem | undefined {
  const { minLength, maxLength, maxDigitCount } = NICKNAME_LIMITS;
  if (EMAIL_PATTERN.test(nickname)) return 'emailAddress';
  if (LINK_PATTERN.test(nickname)) return 'link';
  if (nickname.replace(/\D/g, '').length > maxDigitCount) return 'phoneNumber';
  if (!ALLOWED_CHARACTERS_PATTERN.test(nickname)) return 'invalidCharacters';
  if (nickname.length < minLength || nickname.length > maxLength) return 'invalidLength';
  return /\p{L}/u.test(nickname) ? undefined : 'noLetter';
}

/** Many students are minors, so a public nickname must not carry contact details. */
export const nicknameSchema = z
  .string()
  .overwrite(normalizeNickname)
  .superRefine((nickname, context) => {
    const problem = findProblem(nickname);
    if (problem) context.addIssue({ code: 'custom', message: problem });
  });

/** Returns the reason for which `nicknameSchema` rejects `text`, or undefined when it is valid. */
export function getNicknameProblem(text: string): NicknameProblem | undefined {
  return nicknameSchema.safeParse(text).error?.issues[0]?.message as NicknameProblem | undefined;
}
