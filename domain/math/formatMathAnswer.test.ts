import { formatMathAnswer } from './formatMathAnswer';

it.each([
  [{ kind: 'number', value: '2*sqrt(10)' }, String.raw`2 \sqrt{10}`],
  [{ kind: 'number', value: '9.8', unit: 'm/s²' }, String.raw`9{,}8\;\text{m}/\text{s}^{2}`],
  [{ kind: 'expression', value: 'e^x*(x-1)' }, String.raw`e^{x} \left(x - 1\right)`],
  [{ kind: 'interval', value: '(-inf; 1]' }, String.raw`\left(-\infty;\, 1\right]`],
])('formats %j in Romanian notation', (answer, expectedTex) => {
  expect(formatMathAnswer(answer)).toBe(expectedTex);
});

it('throws for an invalid key', () => {
  expect(() => formatMathAnswer({ kind: 'number', value: '1/' })).toThrow('received "1/"');
});
