import { buildSearchDocument } from '@/test/searchBuilders';

import { highlightDocument } from './excerpts';

/** Returns the excerpt with each match in brackets. */
function formatExcerpt(body, words) {
  const { excerpt } = highlightDocument(buildSearchDocument({ body }), words);
  return excerpt.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

it('marks a match in its original spelling, without markup', () => {
  expect(formatExcerpt('Un **Țesut** viu', ['tesut'])).toBe('Un [Țesut] viu');
});

it('marks only the start of a word', () => {
  expect(formatExcerpt('Ionul reacționează', ['ion'])).toBe('[Ion]ul reacționează');
});

it('takes the paragraph that has the most words', () => {
  expect(formatExcerpt('Un acid.\n\nUn acid tare.', ['acid', 'tare'])).toBe('Un [acid] [tare].');
});

it('crops a long paragraph around its match', () => {
  const padding = 'text '.repeat(100);

  const excerpt = formatExcerpt(`${padding}nucleu ${padding}`, ['nucleu']);

  expect(excerpt).toMatch(/^…(text ){1,10}\[nucleu\]( text)+…$/);
});

it('skips a paragraph whose only match is in a figure path', () => {
  const body = '![Schema](figures/acid.svg)\n\nUn acid.';

  expect(formatExcerpt(body, ['acid'])).toBe('Un [acid].');
});
