import { getPlainText } from './getPlainText';
import { parseMarkdown } from './parseMarkdown';

it.each([
  ['## a\n**b** *c* `d`', 'a\nb c d'],
  ['- a\n- b', 'a\nb'],
  ['> [!TIP] a\n> b', 'a\nb'],
  ['| a | b |\n|-|-|\n| c | d |', 'a, b\nc, d'],
  ['![Celula](figures/cell.svg)', 'Celula'],
  ['în {{1}}', 'în (1) …'],
])('removes the markup of %j', (source, expectedText) => {
  expect(getPlainText(parseMarkdown(source))).toBe(expectedText);
});

it.each([
  ['\\frac{a+1}{2}', '(a+1)/2'],
  ['\\frac{\\sqrt{\\Delta}}{2a}', '(√Δ)/(2a)'],
  ['e^{x+1}', 'e^(x+1)'],
  ['x\\in\\mathbb{R}', 'x∈R'],
  ['0{,}5\\ \\mathrm{m/s}', '0,5 m/s'],
  ['\\left\\{1\\right\\}', '{1}'],
  ['\\sin 30^\\circ', 'sin 30°'],
])('writes the formula %s in linear notation', (tex, expectedText) => {
  expect(getPlainText(parseMarkdown(`$${tex}$`))).toBe(expectedText);
});
