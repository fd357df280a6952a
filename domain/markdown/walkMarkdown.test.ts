import { parseMarkdown } from './parseMarkdown';
import { walkMarkdown } from './walkMarkdown';

it('lists nested formulas in reading order', () => {
  const blocks = parseMarkdown('## $a$\n\n> [!TIP] $b$\n> - **$c$**\n\n| $d$ |\n|-|\n| $e$ |');

  const formulas = walkMarkdown(blocks).filter((node) => node.type === 'inlineFormula');

  expect(formulas.map((formula) => formula.tex)).toEqual(['a', 'b', 'c', 'd', 'e']);
});
