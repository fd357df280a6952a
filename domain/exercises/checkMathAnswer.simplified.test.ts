import { describeMathAnswer } from '@/test/describeMathAnswer';

describe('simplified form', () => {
  const kind = 'number';
  const form = 'simplified';
  describeMathAnswer(
    { kind, form, value: '8' },
    {
      correct: ['8', '+8', '8,0', '2^3 = 8'],
      notSimplified: [
        '5+3',
        '2^3',
        'sqrt(64)',
        'log2(256)',
        '16/2',
        '8/1',
        '2·4',
        '|-8|',
        '-(-8)',
        '8+0',
        '8·1',
        '√2·√32',
        '8 sin 90°',
        '8 = 2^3',
        '4!/3',
        'e^(ln 8)',
        '8(lg2+lg5)',
      ],
      incorrect: ['5+4'],
    },
  );
  describeMathAnswer(
    { kind, form, value: '2i' },
    { correct: ['2i', 'i·2'], notSimplified: ['(1+i)^2', '(1+i)(1+i)', 'i+i', '-2/i', '√-4'] },
  );
  describeMathAnswer(
    { kind, form, value: '2*sqrt(3)' },
    { correct: ['2√3'], notSimplified: ['√12', '√3+√3', '√2·√6'] },
  );
  describeMathAnswer(
    { kind, form, value: 'sqrt(3)/3' },
    { correct: ['√3/3', '1/√3', '1/3·√3'], notSimplified: ['tg 30°'] },
  );
  describeMathAnswer(
    { kind, form, value: '1+sqrt(2)' },
    { correct: ['√2+1'], notSimplified: ['1/(√2-1)', '√(3+2√2)'] },
  );
  describeMathAnswer(
    { kind, form, value: 'e/2-1/2' },
    { correct: ['(e-1)/2', '1/2(e-1)', '0,5e - 0,5'] },
  );
  describeMathAnswer(
    { kind, form, value: 'ln(e/2)' },
    { correct: ['1-ln2'], notSimplified: ['ln e - ln 2'] },
  );
  describeMathAnswer(
    { kind, form, value: '1/2' },
    {
      correct: ['0,5', '50%', '½', '3/6 = 1/2'],
      notSimplified: ['3/6', '(-1)/(-2)', '2^-1', '1/4+1/4'],
    },
  );
  describeMathAnswer(
    { kind, form, value: 'pi/6' },
    { correct: ['π/6'], notSimplified: ['arcsin(1/2)', '30°', '2π/12'] },
  );
  describeMathAnswer(
    { kind, form, value: '300000000' },
    { correct: ['3·10^8', '3e8'], notSimplified: ['3·10^4·10^4'] },
  );
  describeMathAnswer(
    { kind, form, value: '2^100' },
    { correct: ['2^100'], notSimplified: ['2^50·2^50'] },
  );
  describeMathAnswer(
    { kind: 'expression', form, value: 'x+1' },
    { correct: ['1+x'], notSimplified: ['(x^2-1)/(x-1)', '2x-x+1'] },
  );
  describeMathAnswer({ kind: 'expression', form, value: 'e^x*(x-1)' }, { correct: ['xe^x - e^x'] });
  describeMathAnswer(
    { kind: 'expression', form, value: '4*x-3' },
    { correct: ['-3+4x'], notSimplified: ['2(2x-1)-1'] },
  );
  describeMathAnswer(
    { kind: 'expression', form, value: '(x+1)^3' },
    { correct: ['x^3+3x^2+3x+1'] },
  );
  describeMathAnswer(
    { kind: 'interval', form, value: '[1; 5]' },
    { correct: ['1 ≤ x ≤ 5'], notSimplified: ['[1, 3] ∪ [2, 5]', '[1, 2+3]'] },
  );
  describeMathAnswer({ kind: 'matrix', form, value: '[[1, 2]]' }, { notSimplified: ['(1 1+1)'] });
});
