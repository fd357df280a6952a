import fc from 'fast-check';
import { evaluate } from 'mathjs/number';

import { formatMathInput } from '../math/formatMathInput';
import { mathAnswerSchema } from './answerKeySchemas';
import { checkMathAnswer } from './checkMathAnswer';

const OPTIONS = { seed: 2027, numRuns: 300 };
const KEYS_BY_KIND = {
  number: '1',
  expression: 'x+1',
  solutionSet: '1; 2',
  tuple: '1; 2',
  interval: '(1; 2]',
  matrix: '[[1, 2], [2, 1]]',
};
const FRAGMENTS = [
  ...'012xei,.;+-*/^_!%°|()[]{}=<≤≠≈±√∞∪∅\\R ²₂',
  'sin',
  'log',
  'root',
  ' sau ',
  ' cm',
];

const integer = fc.integer({ min: -999, max: 999 });
const { arithmetic } = fc.letrec((tie) => ({
  arithmetic: fc.oneof(
    { maxDepth: 3 },
    fc.integer({ min: 1, max: 9 }).map(String),
    fc
      .tuple(tie('arithmetic'), fc.constantFrom(...'+-*/'), tie('arithmetic'))
      .map((parts) => parts.join('')),
    tie('arithmetic').map((operand) => `(-${operand})^2`),
    tie('arithmetic').map((operand) => `sqrt(abs(${operand}))`),
  ),
}));

function isCorrect(input, kind, value, options = {}) {
  return checkMathAnswer(input, { kind, value, ...options }).status === 'correct';
}

it('agrees with mathjs on plain arithmetic', () => {
  fc.assert(
    fc.property(arithmetic, (input) => {
      const expected = evaluate(input);
      fc.pre(Math.abs(expected) < 1e6);
      return isCorrect(input, 'number', expected.toFixed(8), { tolerance: 1e-7 });
    }),
    OPTIONS,
  );
});

it('accepts a fraction exactly when it equals the key', () => {
  const term = fc.integer({ min: 1, max: 6 });

  fc.assert(
    fc.property(
      term,
      term,
      term,
      term,
      (a, b, c, d) => isCorrect(`${a}:${b}`, 'number', `${c}/${d}`) === (a * d === b * c),
    ),
    OPTIONS,
  );
});

it('reads a decimal comma as a decimal point', () => {
  fc.assert(
    fc.property(integer, (hundredths) =>
      isCorrect((hundredths / 100).toFixed(2).replace('.', ','), 'number', `${hundredths}/100`),
    ),
    OPTIONS,
  );
});

it('accepts solutions in reverse order with any separator', () => {
  const separator = fc.constantFrom('; ', ';', ', ', ',', ' sau ', ' și ');

  fc.assert(
    fc.property(fc.uniqueArray(integer, { minLength: 1 }), separator, (solutions, text) =>
      isCorrect(`{${[...solutions].reverse().join(text)}}`, 'solutionSet', solutions.join('; ')),
    ),
    OPTIONS,
  );
});

it('accepts an expanded quadratic exactly when its constant term is right', () => {
  fc.assert(
    fc.property(
      integer,
      integer,
      fc.constantFrom(0, 1),
      (a, b, error) =>
        isCorrect(
          `x² + (${a + b})x + (${a * b + error})`,
          'expression',
          `(x+(${a}))*(x+(${b}))`,
        ) ===
        (error === 0),
    ),
    OPTIONS,
  );
});

it('gives a verdict only on input that has a preview, and never throws', () => {
  const text = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 8 });

  fc.assert(
    fc.property(text, fc.constantFrom(...mathAnswerSchema.shape.kind.options), (input, kind) => {
      const { status } = checkMathAnswer(input, {
        kind,
        value: KEYS_BY_KIND[kind],
        form: 'simplified',
      });
      return formatMathInput(input, kind) !== null || status === 'unparseable';
    }),
    { ...OPTIONS, numRuns: 3000 },
  );
});
