import { renderFormula } from './renderFormula';

const TALL_MATRIX = '\\begin{pmatrix}1\\\\2\\\\3\\\\4\\end{pmatrix}';

it.each([
  '\\text{ăâîșț ĂÂÎȘȚ}',
  'm_{soluție}',
  '\\mathbb{R}',
  '\\mathcal{M}_2',
  '\\ell',
  '\\vec{v}+\\overrightarrow{AB}',
  '\\widehat{ABC}',
  '\\sphericalangle A',
  TALL_MATRIX,
  '\\begin{cases}x,&x>0\\\\0,&x\\le 0\\end{cases}',
  '\\begin{aligned}a&=b\\\\&=c\\end{aligned}',
  '\\xrightarrow{t^\\circ}\\rightleftharpoons',
  'a\\bmod b',
])('draws %s', (tex) => {
  expect(renderFormula(tex).svg).toContain('<path');
});

it('measures a formula in em', () => {
  expect(renderFormula('\\rule[-1em]{2em}{3em}')).toMatchObject({
    width: expect.closeTo(2, 0),
    height: expect.closeTo(3, 0),
    depth: expect.closeTo(1, 0),
  });
});

it('sets a display fraction taller than an inline one', () => {
  const tex = '\\frac{1}{2}';

  expect(renderFormula(tex, true).height).toBeGreaterThan(renderFormula(tex, false).height);
});

it('returns the cached result for the same TeX', () => {
  expect(renderFormula('x^2')).toBe(renderFormula('x^2'));
});

it('merges all glyphs into one path', () => {
  expect(renderFormula(TALL_MATRIX).svg.match(/<\w+/g)).toEqual(['<svg', '<path']);
});

it('gives the rule of an augmented matrix a stroke', () => {
  const { svg } = renderFormula('\\begin{array}{c|c}1&2\\end{array}');

  expect(svg).toMatch(/<path [^>]*stroke-width="70"/);
});

it('reads a bare percent sign as a percent sign', () => {
  expect(renderFormula('20%+5')).toEqual(renderFormula('20\\%+5'));
});

it.each([
  ['an unknown command', '\\unknown'],
  ['an unclosed group', '\\frac{1'],
  ['a font range that is not bundled', '\\mathfrak{A}'],
  ['a character that the font lacks', '\\text{😀}'],
  ['a link', '\\href{https://example.com}{x}'],
  ['a link attribute', '\\mmlToken{mi}[href="https://example.com"]{x}'],
  ['a recursive macro', '\\def\\a{\\a}\\a'],
  ['an excessive column count', '\\begin{alignedat}{999999999}a\\end{alignedat}'],
  ['an excessive column repetition', '\\begin{array}{*{999999999}{c}}a\\end{array}'],
  ['excessive nesting', `${'\\sqrt{'.repeat(100)}x${'}'.repeat(100)}`],
  ['excessive length', 'x+'.repeat(2000)],
  ['excessive size', '\\rule{999em}{999em}'],
])('fails on %s', (_description, tex) => {
  expect(renderFormula(tex).status).toBe('failed');
});

it.each(['\\newcommand{\\custom}{x}', '\\DeclareMathOperator{\\custom}{x}'])(
  'keeps no macro from %s',
  (definition) => {
    renderFormula(definition);

    expect(renderFormula(`\\custom ${definition.length}`).status).toBe('failed');
  },
);
