import { parsePlainText } from './parsePlainText';

it.each(['**a** _b_', '# a\n\n- b', '<b>a</b>', '$x$', '  a  b ', '{{1}}', '\\(x', '\\( \\)'])(
  'keeps %j exactly as typed',
  (text) => {
    expect(parsePlainText(text)).toEqual([
      { type: 'paragraph', children: [{ type: 'text', text }] },
    ]);
  },
);

it('parses an inline formula', () => {
  expect(parsePlainText('a \\(x^2\\)')[0].children).toEqual([
    { type: 'text', text: 'a ' },
    { type: 'inlineFormula', tex: 'x^2' },
  ]);
});

it('parses a display formula as a block', () => {
  expect(parsePlainText('a\n\\[x^2\\]\n')).toEqual([
    { type: 'paragraph', children: [{ type: 'text', text: 'a' }] },
    { type: 'displayFormula', tex: 'x^2' },
  ]);
});

it('returns no block for an empty text', () => {
  expect(parsePlainText('')).toEqual([]);
});
