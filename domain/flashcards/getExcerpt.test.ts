import { getInlineText } from '../markdown/getPlainText';
import { parseMarkdown } from '../markdown/parseMarkdown';
import { parsePlainText } from '../markdown/parsePlainText';
import { getExcerpt, MAX_EXCERPT_LENGTH } from './getExcerpt';

it.each(['$x^3$', '$$x^3$$', '**$x^3$**', '- $x^3$'])('keeps the formula of %j', (source) => {
  expect(getExcerpt(parseMarkdown(source))).toEqual([{ type: 'inlineFormula', tex: 'x^3' }]);
});

it('joins blocks with a space', () => {
  const excerpt = getExcerpt(parseMarkdown('Alege:\n\n- unu\n- doi'));

  expect(getInlineText(excerpt)).toBe('Alege: unu doi');
});

it('truncates a long text after a whole word', () => {
  const firstWord = 'a'.repeat(MAX_EXCERPT_LENGTH - 3);

  const excerpt = getExcerpt(parsePlainText(`${firstWord} 1859`));

  expect(getInlineText(excerpt)).toBe(`${firstWord}…`);
});

it('ends after a formula that crosses the limit', () => {
  const source = `${'a'.repeat(MAX_EXCERPT_LENGTH - 3)} \\(x^3 + 2x + 1\\) și \\(y\\)`;

  expect(getExcerpt(parsePlainText(source)).slice(1)).toEqual([
    { type: 'inlineFormula', tex: 'x^3 + 2x + 1' },
    { type: 'text', text: '…' },
  ]);
});
