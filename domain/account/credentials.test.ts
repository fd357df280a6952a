import { findEmailError, findPasswordError, normalizeEmail } from './credentials';

it.each([
  'Ana@Example.com',
  ' ana@example.com\n',
  '\uFEFFana@example.com\u00A0',
  'ana\u200B@example.com',
  'ana＠example.com',
])('normalizes the email %j', (input) => {
  expect(normalizeEmail(input)).toBe('ana@example.com');
});

it.each(['ana.pop+bac@elev.liceu-1.ro', "o'neil@example.com"])('accepts the email %s', (email) => {
  expect(findEmailError(email)).toBeUndefined();
});

it.each(['', 'ana', 'ana@gmail', 'ana@gmail,com', 'ana pop@gmail.com', 'ana@@gmail.com'])(
  'rejects the email %j',
  (email) => {
    expect(findEmailError(email)).toBe('invalidEmail');
  },
);

it.each([
  ['signIn', '', 'missingPassword'],
  ['signIn', '123456', undefined],
  ['createAccount', '1234567', 'weakPassword'],
  ['createAccount', '12345678', undefined],
  ['resetPassword', '', undefined],
])('in mode %s, gives the password %j the error %s', (mode, password, expectedError) => {
  expect(findPasswordError(password, mode)).toBe(expectedError);
});
