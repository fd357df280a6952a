import { highlightCode } from './highlightCode';

const getTexts = (tokens, kind) =>
  tokens.filter((token) => token.kind === kind).map((token) => token.text);

it.each([
  ['cpp', 'for (int print, format;;)', ['for', 'int']],
  ['cpp', 'cout << "if"; // while', []],
  ['pseudocode', '┌dacă x și citește2 atunci', ['dacă', 'și', 'atunci']],
  ['text', 'int', []],
])('finds the %s keywords in %s', (language, code, expectedKeywords) => {
  expect(getTexts(highlightCode(code, language), 'keyword')).toEqual(expectedKeywords);
});

it('keeps every character', () => {
  const code = '#include <iostream>\n\tchar c = \'"\'; /* a\nb */ x1 = 2.5; "open';

  const tokens = highlightCode(code, 'cpp');

  expect(tokens.map((token) => token.text).join('')).toBe(code);
});
