import fc from 'fast-check';

import { parseMarkdown } from './parseMarkdown';

const buildText = (text) => ({ type: 'text', text });
const buildFormula = (tex) => ({ type: 'inlineFormula', tex });
const buildDisplayFormula = (tex) => ({ type: 'displayFormula', tex });
const buildParagraph = (...children) => ({ type: 'paragraph', children });

describe('text', () => {
  it.each([
    '~P și ~Q',
    '~~P~~',
    'a<b',
    'a<b and c>d',
    'vector<int>',
    '2*3*4',
    'v[i](x)',
    '[1]: notă',
    'www.example.com',
    '<https://example.com>',
    'A & B &amp; C',
    '5$ sau 10$',
    '$5 sau $10',
    '1918.',
    '+',
  ])('keeps %s literal', (source) => {
    expect(parseMarkdown(source)).toEqual([buildParagraph(buildText(source))]);
  });

  it.each(['\n', '\r\n'])('reads %j as a line break', (newline) => {
    expect(parseMarkdown(`a${newline}b`)).toEqual([buildParagraph(buildText('a\nb'))]);
  });

  it.each([
    ['**a**', { type: 'strong', children: [buildText('a')] }],
    ['*a*', { type: 'emphasis', children: [buildText('a')] }],
    ['`$a$ < {{1}}`', { type: 'inlineCode', text: '$a$ < {{1}}' }],
    ['{{2}}', { type: 'blank', blankNumber: 2 }],
    ['<br>', { type: 'html', text: '<br>' }],
    ['\\$a\\$', buildText('$a$')],
  ])('parses %s', (source, expectedNode) => {
    expect(parseMarkdown(source)).toEqual([buildParagraph(expectedNode)]);
  });
});

describe('formulas', () => {
  it.each(['a*b*c', 'a_1+b_1', '\\{1\\}', 'a<b', '\\frac{{1}}{2}'])('keeps the TeX %s', (tex) => {
    expect(parseMarkdown(`$${tex}$`)).toEqual([buildParagraph(buildFormula(tex))]);
  });

  it('accepts the LaTeX delimiters that language models write', () => {
    expect(parseMarkdown('\\(a\\) \\[b\\]')).toEqual([
      buildParagraph(buildFormula('a')),
      buildDisplayFormula('b'),
    ]);
  });

  it('does not close emphasis at an asterisk in a formula', () => {
    expect(parseMarkdown('*legea $x*y$*')).toEqual([
      buildParagraph({ type: 'emphasis', children: [buildText('legea '), buildFormula('x*y')] }),
    ]);
  });

  it.each([' ', '\n', '\n\n'])('splits a paragraph at a display formula after %j', (separator) => {
    expect(parseMarkdown(['a', '$$x$$', 'b'].join(separator))).toEqual([
      buildParagraph(buildText('a')),
      buildDisplayFormula('x'),
      buildParagraph(buildText('b')),
    ]);
  });

  it('does not read a line of a display formula as a list item', () => {
    expect(parseMarkdown('a\n$$x\n- y$$')[1]).toEqual(buildDisplayFormula('x\n- y'));
  });

  it('parses a display formula in a list item', () => {
    expect(parseMarkdown('- a\n  $$x$$')[0].items).toEqual([
      [buildParagraph(buildText('a')), buildDisplayFormula('x')],
    ]);
  });

  it('removes the quotation markers from a display formula in a callout', () => {
    expect(parseMarkdown('> [!TIP]\n> $$x\n> y$$')[0].children).toEqual([
      buildDisplayFormula('x\ny'),
    ]);
  });
});

describe('blocks', () => {
  it.each([
    ['### a', { type: 'heading', level: 3, children: [buildText('a')] }],
    ['> a', { type: 'quote', children: [buildParagraph(buildText('a'))] }],
    ['3. a', { type: 'list', startNumber: 3, items: [[buildParagraph(buildText('a'))]] }],
    ['```cpp\na<b\n$$x$$\n```', { type: 'codeBlock', language: 'cpp', text: 'a<b\n$$x$$' }],
    [
      '![Celula](figures/cell.svg)',
      { type: 'figure', path: 'figures/cell.svg', caption: 'Celula' },
    ],
    ['---', { type: 'divider' }],
  ])('parses %j', (source, expectedBlock) => {
    expect(parseMarkdown(source)).toEqual([expectedBlock]);
  });

  it('parses a table with its column alignments', () => {
    expect(parseMarkdown('| a | b |\n|---|--:|\n| $x$ | c |')).toEqual([
      {
        type: 'table',
        alignments: ['left', 'right'],
        header: [[buildText('a')], [buildText('b')]],
        rows: [[[buildFormula('x')], [buildText('c')]]],
      },
    ]);
  });

  it('separates the title of a callout from its body', () => {
    expect(parseMarkdown('> [!EXAMPLE] 1. Cazul $x$\n> a')).toEqual([
      {
        type: 'callout',
        kind: 'EXAMPLE',
        title: [buildText('1. Cazul '), buildFormula('x')],
        children: [buildParagraph(buildText('a'))],
      },
    ]);
  });

  it('keeps an unknown callout kind', () => {
    expect(parseMarkdown('> [!NOTE]\n> a')[0].kind).toBe('NOTE');
  });
});

it('never throws on malformed markup', () => {
  const unit = fc.constantFrom(...'$*_`>|-#[]()!{}\\<a1 \n', '$$', '[!TIP]', '```');

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (source) => {
      expect(() => parseMarkdown(source)).not.toThrow();
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it('parses emphasis that follows inline code', () => {
  const [paragraph] = parseMarkdown('`while` are **test inițial**, ca și `for`');

  expect(paragraph.children.map(({ type }) => type)).toContain('strong');
});
