import { calculatePreparationScore, calculateRetention } from './preparationScore';

const YESTERDAY_START_MS = new Date(2027, 1, 14).getTime();
const TODAY_START_MS = new Date(2027, 1, 15).getTime();

describe('calculateRetention', () => {
  it('returns 0 with no reviewed card', () => {
    expect(calculateRetention([], TODAY_START_MS)).toBe(0);
  });

  it('counts a card as overdue from the day after its due day', () => {
    const schedules = [{ dueAt: YESTERDAY_START_MS }, { dueAt: TODAY_START_MS }];

    expect(calculateRetention(schedules, TODAY_START_MS)).toBe(0.5);
  });
});

describe('calculatePreparationScore', () => {
  it.each([
    [{ coverage: 1, retention: 0, simulation: 0 }, 40],
    [{ coverage: 0, retention: 1, simulation: 0 }, 35],
    [{ coverage: 0, retention: 0, simulation: 1 }, 25],
  ])('weights %o as %i', (parts, expectedScore) => {
    expect(calculatePreparationScore(parts)).toBe(expectedScore);
  });

  it('divides by 0.75 with no simulation', () => {
    expect(calculatePreparationScore({ coverage: 0.75, retention: 0, simulation: null })).toBe(40);
  });
});
