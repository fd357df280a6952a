import { describeMathAnswer } from '@/test/describeMathAnswer';

describe('numbers', () => {
  const kind = 'number';
  describeMathAnswer(
    { kind, value: '1/2' },
    {
      correct: [
        '0,5',
        '.5',
        'x = 0.5',
        '½',
        '1:2',
        '50%',
        'sin 30°',
        'sin π/6',
        '2^-1',
        '2⁻¹',
        '1 supra 2',
        '= 0,50.',
        '1/4 : 1/2',
        'S = {0,5}',
        '\uFEFF0,5\r\n',
        'cos²(π/4)',
        'sin x = 1/2',
      ],
      incorrect: ['-0,5', '2', '0,5%', '0,51'],
      empty: ['', '  ', '\u200B'],
      incomplete: ['1/', 'x =', '√', '1**/2', '()'],
      unbalancedBrackets: ['(1/2', '1/2)', '(1/2]', '|1/2'],
      unknownSymbol: ['nu știu', 'cred ca 2', 'raspuns 0,5', 'x', '0,5x', '1/2?', '🙂'],
      ambiguousComma: ['0, 5', '0,5,1'],
      missingOperator: ['2 1/2'],
      wrongShape: ['1/2; 1', 'x = 1 sau x = 1/2', 'x = 1, y = 1/2', '±1/2', 'x > 1/2', 'x != 1/2'],
      undefinedValue: ['1/0', 'ln 0', 'tg(π/2)', '0^0'],
      unsolvedEquation: ['2x = 1/2', 'x^2 = 1/2', '-x = 1/2'],
    },
  );
  describeMathAnswer(
    { kind, value: '1/3' },
    {
      correct: ['0,(3)', '0,3(3)', '1/3 ≈ 0,33'],
      incorrect: ['0,33', '0,3333333333', '0,3333333333333333', '1/3 = 0,33', '≈ 0,33', '1/3 ≈ 7'],
    },
  );
  describeMathAnswer(
    { kind, value: '1/6' },
    {
      correct: ['6:36', 'p = 6/36 = 1/6', 'P(A) = 1/6', '0,1(6)', 'p = cf/cp = 1/6'],
      incorrect: ['p = 5/36 = 1/6', 'p = 6/36 = 1/5'],
    },
  );
  describeMathAnswer(
    { kind, value: '2*sqrt(3)' },
    {
      correct: [
        '2√3',
        'sqrt(12)',
        '2 radical din 3',
        '2rad3',
        '6/√3',
        '√3·2',
        'AB = 2√3 cm',
        '2 tg 60°',
        'SQRT 12',
      ],
      incorrect: ['3√2', '3,46', '√23'],
    },
  );
  describeMathAnswer(
    { kind, value: '3' },
    {
      correct: [
        'log_2 8',
        'log2(8)',
        'log₂8',
        'log_{2}(8)',
        'log în baza 2 din 8',
        'lg 1 000',
        '∛27',
        '-∛-27',
        'radical de ordin 4 din 81',
        '|-3|',
        '|1-|-4||',
        '3!/2',
        'ln e^3',
        'E = 3',
        'I = 3',
        'E(2) = 3',
        'E(1) + E(2) = 3',
        "f'(1) = 3",
        'x1 + x2 = 3',
        'det(A) = 3',
        'a₅ = 3',
        '|z| = 3',
        'C_3^2 = 3',
        '(f∘g)(1) = 3',
        'Δ = 3',
        '3 lei',
      ],
      incorrect: ['3i', '3e', '3π', '3!'],
      unknownSymbol: ['3a', '3 mii'],
      missingLogarithmBase: ['log 1000', 'log(8)'],
    },
  );
  describeMathAnswer(
    { kind, value: '1-ln(2)' },
    {
      correct: ['1-ln2', '1 − ln 2', 'ln(e/2)'],
      incorrect: ['1-lg2'],
      ambiguousGrouping: ['ln e/2'],
    },
  );
  describeMathAnswer(
    { kind, value: 'pi/4' },
    { correct: ['π/4', 'arctg 1', '45°', '45 de grade', 'pi/4 rad'], incorrect: ['45', '0,785'] },
  );
  describeMathAnswer(
    { kind, value: '0' },
    { correct: ['-0', 'sin π', '0,1+0,2-0,3', '1+i^2'], incorrect: ['10^-20'] },
  );
  describeMathAnswer(
    { kind, value: '3+4i' },
    { correct: ['z = 4i+3', '(2+i)^2', '25/(3-4i)', '3+√-16'], incorrect: ['3-4i', '5'] },
  );
  describeMathAnswer(
    { kind, value: 'inf' },
    {
      correct: ['infinit', '+∞', 'plus infinit'],
      incorrect: ['-∞', '10^300'],
      undefinedValue: ['1/0', '10^400'],
    },
  );
  describeMathAnswer(
    { kind, value: '3*10^8' },
    {
      correct: ['3·10^8', '3x10^8', '3 × 10⁸', '3e8', '300 000 000', '300.000.000'],
      incorrect: ['300000001'],
    },
  );
  describeMathAnswer(
    { kind, value: '1.6e-19' },
    { correct: ['1,6·10^-19', '16*10^(-20)'], incorrect: ['0', '1,7e-19'] },
  );
  describeMathAnswer(
    { kind, value: '2^42' },
    { correct: ['4398046511104'], incorrect: ['4398046511105'] },
  );
  describeMathAnswer(
    { kind, value: '1500' },
    { correct: ['1 500', '1.500,0'], ambiguousThousands: ['1.500'] },
  );
  describeMathAnswer({ kind, value: '2*e-1' }, { correct: ['2e-1', '2e - 1'], incorrect: ['0,2'] });
  describeMathAnswer({ kind, value: '0.005' }, { correct: ['5E-3'], ambiguousExponent: ['5e-3'] });
  describeMathAnswer(
    { kind, value: '10' },
    { ambiguousAbbreviation: ['10 e'], incorrect: ['8 e'] },
  );
  describeMathAnswer({ kind, value: '10*e' }, { correct: ['10 e'], incorrect: ['10'] });
  describeMathAnswer({ kind, value: '5e-3' }, { invalidKey: ['0,005'] });
  describeMathAnswer(
    { kind, value: '3.14', tolerance: 0.01 },
    { correct: ['3,15', '3,13', 'π', '3,14159265358979'], incorrect: ['3,16'] },
  );
});

describe('hostile input', () => {
  describeMathAnswer(
    { kind: 'number', value: '1' },
    {
      undefinedValue: ['9^9^9^9', '1000000!', '9!!!!!!', '9^-9^9'],
      unknownSymbol: [
        'import("fs")',
        'constructor',
        'e.constructor',
        '"1"',
        'ones(9999)',
        '__proto__',
        '1 # a',
      ],
      wrongShape: ['f(x) = f(x); f(1)'],
      incorrect: ['1:999999999', 'pi = 1'],
      tooLong: ['1'.repeat(201)],
      correct: [`${'-'.repeat(198)}1`, `${'1^'.repeat(99)}1`],
      tooDeeplyNested: [`${'('.repeat(99)}1${')'.repeat(99)}`, `${'√'.repeat(199)}1`],
    },
  );
});
