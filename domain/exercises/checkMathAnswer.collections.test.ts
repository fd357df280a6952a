import { describeMathAnswer } from '@/test/describeMathAnswer';

describe('solution sets', () => {
  const kind = 'solutionSet';
  describeMathAnswer({ kind, value: '10; 100' }, { wrongShape: ['10 100'] });
  describeMathAnswer(
    { kind, value: '-1; 5' },
    {
      correct: [
        'x = 5 sau x = −1',
        'x1 = -1, x2 = 5',
        'x₁=5,x₂=-1',
        'x1=5 x2=-1',
        'S = {−1, 5}',
        '{-1,5}',
        'x ∈ {5; -1}',
        '5 și -1',
        '5,-1',
        'x1,2 = 2 ± 3',
        'x₁,₂ = 2 ± 3',
        '5; 5; -1',
        '5\n-1',
      ],
      incorrect: ['5', '1; 5', '-1; 5; 0', '∅'],
      ambiguousComma: ['-1,5', 'x = -1,5'],
      wrongShape: ['(-1, 5)', 'x ∈ [-1; 5]'],
      incomplete: ['x = 5 sau'],
    },
  );
  describeMathAnswer(
    { kind, value: '-2; 2' },
    { correct: ['x = ±2', '+-2', '{±√4}'], incorrect: ['x = 2'] },
  );
  describeMathAnswer(
    { kind, value: '0.5' },
    { correct: ['x = 0,5', '1/2', 'x1 = x2 = 0,5'], ambiguousComma: ['0,5', '{0,5}'] },
  );
  describeMathAnswer(
    { kind, value: '0.5; 2' },
    { correct: ['0,5; 2', '{0,5, 2}', '0,5 sau 2', '1/2,2'], ambiguousComma: ['0,5,2'] },
  );
  describeMathAnswer({ kind, value: '1/3' }, { correct: ['0,(3)', '{0,(3)}'] });
  describeMathAnswer(
    { kind, value: '{}' },
    { correct: ['∅', 'S = Ø', 'mulțimea vidă', 'nu are soluții reale'], incorrect: ['0'] },
  );
});

describe('tuples', () => {
  const kind = 'tuple';
  describeMathAnswer({ kind, value: '5; 2' }, { ambiguousOrder: ['k = 2, n = 5', 'm = 2, M = 5'] });
  describeMathAnswer(
    { kind, value: '2; 7' },
    {
      correct: [
        'A(2, 7)',
        '(2,7)',
        '2,7',
        'x = 2, y = 7',
        'y = 7 și x = 2',
        '(x, y) = (2; 7)',
        'S = {(2, 7)}',
        'a1 = 2, r = 7',
      ],
      incorrect: ['(7, 2)', 'y = 2, x = 7', '(2, 7, 0)'],
      wrongShape: ['2', '{2, 7}', '2 sau 7'],
      ambiguousOrder: ['r = 7, a1 = 2'],
    },
  );
  describeMathAnswer(
    { kind, value: '1.5; 2' },
    { correct: ['(1,5; 2)', 'M(3/2, 2)', 'x=1,5,y=2'], ambiguousComma: ['(1,5,2)'] },
  );
});

describe('intervals', () => {
  const kind = 'interval';
  describeMathAnswer(
    { kind, value: '(-inf; 4]' },
    {
      correct: [
        'm ∈ (−∞, 4]',
        'm ≤ 4',
        '4 >= m',
        '(-infinit,4]',
        'm aparține (-inf; 4]',
        'R \\ (4, ∞)',
        'x < 4 sau x = 4',
        'Im f = (-∞; 4]',
      ],
      incorrect: ['(-∞, 4)', 'm < 4', 'm ≥ 4', '(-1000, 4]', 'R'],
      invalidInterval: ['[-∞, 4]', '[4, -∞)'],
      unsolvedEquation: ['2m ≤ 8'],
      wrongShape: ['4'],
    },
  );
  describeMathAnswer(
    { kind, value: '(1; 3]' },
    {
      correct: [
        '1 < x ≤ 3',
        '3 ≥ x > 1',
        '(1,3]',
        'x > 1 și x <= 3',
        'A ∩ B = (1, 3]',
        '(1, ∞) ∩ [0, 3]',
      ],
      incorrect: ['1 ≤ x < 3', '{1, 3}', 'x > 1 sau x ≤ 3'],
    },
  );
  describeMathAnswer(
    { kind, value: '(-inf; 0) U (0; inf)' },
    {
      correct: [
        'ℝ \\ {0}',
        'R*',
        'R-{0}',
        'D = R/{0}',
        'x ≠ 0',
        '(0,+∞)∪(-∞,0)',
        'x < 0 sau x > 0',
        '(-∞, 0) și (0, ∞)',
      ],
      incorrect: ['R', 'R \\ {1}'],
      wrongShape: ['x < 0, x > 0'],
    },
  );
  describeMathAnswer(
    { kind, value: '(-inf; inf)' },
    { correct: ['R', 'x ∈ ℝ', '(-∞, 1] U (1, ∞)'], incorrect: ['R*', '∅'] },
  );
  describeMathAnswer(
    { kind, value: '[0.5; 2)' },
    { correct: ['[0,5; 2)', '[0,5, 2)', '[1/2,2)', '0,5 ≤ x < 2'], ambiguousComma: ['[0,5,2)'] },
  );
});

describe('matrices', () => {
  const kind = 'matrix';
  describeMathAnswer(
    { kind, value: '[[1, -2], [3, 400]]' },
    {
      correct: [
        '[[1,-2],[3,400]]',
        '(1 -2; 3 400)',
        'A^2 = ((1, -2), (3, 400))',
        '1 -2\n3 400',
        '[1,-2;3,400]',
        '[[1; -2]; [6/2; 400,0]]',
      ],
      incorrect: ['(1 3; -2 400)', '(1 -2 3 400)'],
      wrongShape: ['(1 -2; 3)', '1'],
      incomplete: ['[[1; ]; [3; 400]]'],
    },
  );
  describeMathAnswer({ kind, value: '[[0.5], [2]]' }, { correct: ['[[0,5]; [2]]', '(1/2; 2)'] });
});
