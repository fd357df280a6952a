import { formatMathInput } from './formatMathInput';

it.each([
  ['x = 4', 'number', 'x = 4'],
  ['a₅ = 0.5', 'number', 'a_{5} = 0{,}5'],
  ['-√2/2', 'number', String.raw`-\frac{\sqrt{2}}{2}`],
  ['1-(2-3)', 'number', String.raw`1 - \left(2 - 3\right)`],
  ['(-2)^2', 'number', String.raw`\left(-2\right)^{2}`],
  ['3x10^8 m/s', 'number', String.raw`3 \cdot 10^{8}\;\text{m}/\text{s}`],
  ['25%', 'number', String.raw`25\%`],
  ['1/2x', 'expression', String.raw`\frac{1}{2} x`],
  ['tan 2x', 'expression', String.raw`\operatorname{tg} \left(2 x\right)`],
  ['ln2 x', 'expression', String.raw`\operatorname{ln} 2 \cdot x`],
  ['{0,5}', 'solutionSet', String.raw`\left\{0;\, 5\right\}`],
  ['A(2, 7)', 'tuple', String.raw`\left(2;\, 7\right)`],
  ['m ≥ 4', 'interval', String.raw`\left[4;\, +\infty\right)`],
  ['R*', 'interval', String.raw`\mathbb{R} \setminus \left\{0\right\}`],
  ['(1 2; 3 4)', 'matrix', String.raw`\begin{pmatrix}1 & 2 \\ 3 & 4\end{pmatrix}`],
])('formats %j as a %s', (input, kind, expectedTex) => {
  expect(formatMathInput(input, kind)).toBe(expectedTex);
});

it('returns null for unparseable input', () => {
  expect(formatMathInput('1/', 'number')).toBeNull();
});

it('leaves out a label that contains TeX commands', () => {
  expect(formatMathInput(String.raw`\href{a}{b} = 4`, 'number')).toBe('4');
});
