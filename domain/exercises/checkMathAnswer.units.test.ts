import { describeMathAnswer } from '@/test/describeMathAnswer';

describe('units', () => {
  const kind = 'number';
  describeMathAnswer(
    { kind, value: '12', unit: 'cm' },
    {
      correct: ['12', '12 cm', '12CM', '12 centimetri'],
      incorrect: ['13 cm'],
      differentUnit: ['12 m', '0,12m', '12 cm²'],
    },
  );
  describeMathAnswer(
    { kind, value: '9.8', unit: 'm/s²' },
    { correct: ['a = 9,8 m/s^2', '9,8m/s2', '9,8 m / s²'], differentUnit: ['9,8 m/s'] },
  );
  describeMathAnswer(
    { kind, value: '5', unit: 'Ω' },
    { correct: ['5 Ω', 'R = 5 ohmi'], differentUnit: ['5 kΩ'] },
  );
  describeMathAnswer(
    { kind, value: '0.6', unit: 'mol/L' },
    { correct: ['0,6 M'], differentUnit: ['0,6 m'] },
  );
  describeMathAnswer(
    { kind, value: '5', unit: 'MW' },
    { correct: ['5 mw'], differentUnit: ['5 mW'] },
  );
  describeMathAnswer({ kind, value: '5e-3', unit: 'A' }, { correct: ['I = 0,005 A', '5e-3'] });
  describeMathAnswer(
    { kind, value: '46', unit: 'cromozomi' },
    { correct: ['46 de cromozomi', '2n = 46'] },
  );
  describeMathAnswer(
    { kind, value: '25', unit: '%' },
    { correct: ['25', '25%', '25 la sută'], incorrect: ['0,25%'] },
  );
  describeMathAnswer(
    { kind, value: '30', unit: '°' },
    { correct: ['30', '30°', '30 de grade'], differentUnit: ['30 rad'] },
  );
  describeMathAnswer(
    { kind, value: '27', unit: '°C' },
    { correct: ['27°C', '27 ℃', '27 grade', '27 de grade Celsius'], differentUnit: ['300 K'] },
  );
  describeMathAnswer({ kind, value: '30' }, { correct: ['30°', '30%', '30 cm'] });
  describeMathAnswer({ kind, value: '-3', unit: '‰' }, { correct: ['-3', '−3‰'] });
});
