import { describeMathAnswer } from '@/test/describeMathAnswer';

describe('expressions', () => {
  const kind = 'expression';
  describeMathAnswer(
    { kind, value: 'sqrt(x+1)' },
    { correct: ['radical din (x+1)'], ambiguousGrouping: ['radical din x+1'] },
  );
  describeMathAnswer(
    { kind, value: 'e^x*(x+1)' },
    {
      correct: ['xe^x+e^x', '(x+1)eˣ', "f'(x) = e^x + xe^x = e^x(x+1)", 'f’(x) = (1+X)exp(x)'],
      incorrect: ['xe^x', "f'(x) = e^x = e^x(x+1)"],
      unknownVariable: ['e^t(t+1)', 'e^x(x+1) + C'],
    },
  );
  describeMathAnswer(
    { kind, value: 'x^2+x' },
    {
      correct: ['x(x+1)', 'x² + x', 'x(x+1) = x^2+x'],
      incorrect: ['x(x+2) = x^2+x', 'x^2+x+0,000001'],
      missingOperator: ['x2+x'],
    },
  );
  describeMathAnswer(
    { kind, value: 'e^(2*x)' },
    { correct: ['e^(2x)', 'e²ˣ'], ambiguousGrouping: ['e^2x'] },
  );
  describeMathAnswer(
    { kind, value: '1/(2*sqrt(x))' },
    { correct: ['1/(2√x)', '√x/(2x)'], incorrect: ['√(-x)'], ambiguousGrouping: ['1/2√x'] },
  );
  describeMathAnswer(
    { kind, value: 'sin(x)^2' },
    {
      correct: ['sin^2 x', 'sin²x', '1-cos^2(x)', '(1-cos 2x)/2', 'sinx sinx'],
      incorrect: ['sin x^2', 'sin 2x'],
    },
  );
  describeMathAnswer(
    { kind, value: 'abs(x)' },
    { correct: ['|x|', '√(x²)'], incorrect: ['x', '-x'] },
  );
  describeMathAnswer(
    { kind, value: 'x*ln(x)' },
    { correct: ['xlnx', 'x ln(x^2)/2'], incorrect: ['x lg x'] },
  );
  describeMathAnswer({ kind, value: '(x-1)^6' }, { correct: ['x^6-6x^5+15x^4-20x^3+15x^2-6x+1'] });
  describeMathAnswer(
    { kind, value: 'x*y-2*x' },
    { correct: ['x∘y = x(y-2)'], incorrect: ['xy-2y', 'x^2-2x'] },
  );
  describeMathAnswer(
    { kind, value: '(-1)^n*n!' },
    { correct: ['a_n = n!(-1)^(n+2)'], incorrect: ['n!'] },
  );
  describeMathAnswer(
    { kind, value: '2*x+1' },
    { correct: ['y = 2x+1', 'd: y = 2x+1'], unsolvedEquation: ['2x-y+1 = 0', '2y = 2x+1'] },
  );
  describeMathAnswer(
    { kind, value: 'x/3' },
    { correct: ['1/3x'], incorrect: ['0,3333333333x', '0,3333333333333333x'] },
  );
});
