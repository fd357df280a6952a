import { checkTextAnswer } from './checkTextAnswer';

function getStatus(input, value, options = {}) {
  return checkTextAnswer(input, { kind: 'text', value, ...options }).status;
}

it.each([
  ['  Respiratia   AEROBA. ', 'respirația aerobă'],
  ['respira\u0163ia', 'respirația'],
  ['O₂', 'O2'],
  ['„Moara cu noroc”.', 'Moara cu noroc'],
  [',,Ion"', 'Ion'],
  ['Cluj Napoca', 'Cluj-Napoca'],
  ['1914 – 1918', '1914-1918'],
  ['i <= n', 'i<=n'],
  ['!', '!'],
])('accepts %j for %j', (input, value) => {
  expect(getStatus(input, value)).toBe('correct');
});

it.each([
  ['anaerobă', 'aerobă'],
  ['nu mitocondria', 'mitocondria'],
  ['-5', '5'],
  ['Rh', 'Rh-'],
  ['1 23', '12 3'],
  ['?', '!'],
])('rejects %j for %j', (input, value) => {
  expect(getStatus(input, value)).toBe('incorrect');
});

it('accepts an alternative', () => {
  expect(getStatus('oxigen', 'oxigenul', { alternatives: ['oxigen'] })).toBe('correct');
});

it.each(['', ' \n', '\u200B'])('gives no verdict on the empty input %j', (input) => {
  expect(getStatus(input, 'oxigen')).toBe('unparseable');
});

it.each([
  ['Și-a.', 'correct'],
  ['\u015Fi\u2011a', 'correct'],
  ['si-a', 'incorrect'],
  ['și a', 'incorrect'],
  ['șia', 'incorrect'],
])('marks %j as %s when spelling is tested', (input, expectedStatus) => {
  expect(getStatus(input, 'și-a', { isSpellingTested: true })).toBe(expectedStatus);
});
