import { getNicknameProblem, nicknameSchema } from './nickname';

it.each(['Ion', 'Ștefan_2008', 'Harap-Alb', 'Riga Crypto', 'Győző', 'Ştefăniţă'])(
  'accepts %s',
  (nickname) => {
    expect(getNicknameProblem(nickname)).toBeUndefined();
  },
);

it.each([
  ['extra spaces', '  Riga \u00a0Crypto\n', 'Riga Crypto'],
  ['invisible characters', '\ufeffOti\u200blia\u202e', 'Otilia'],
  ['combining marks', 'S\u0326tefan', 'Ștefan'],
  ['full-width letters', 'Ａｎａ', 'Ana'],
])('normalizes %s', (_description, text, expectedNickname) => {
  expect(nicknameSchema.parse(text)).toBe(expectedNickname);
});

it.each([
  ['ana@example.com', 'emailAddress'],
  ['ana＠example', 'emailAddress'],
  ['ana at gmail', 'emailAddress'],
  ['https://example.com', 'link'],
  ['example.com/ana', 'link'],
  ['ana punct ro', 'link'],
  ['+40 722 123 456', 'phoneNumber'],
  ['Ana 0722-123-456', 'phoneNumber'],
  ['<b>Ana</b>', 'invalidCharacters'],
  ['\u3164\u3164\u3164', 'invalidCharacters'],
  ['', 'invalidLength'],
  ['a'.repeat(21), 'invalidLength'],
  ['112', 'noLetter'],
  ['Ｍｕ\u200bie', 'obscenity'],
])('rejects %j as %s', (text, expectedProblem) => {
  expect(getNicknameProblem(text)).toBe(expectedProblem);
});
