import { calculatePace } from './pace';

it.each([
  [0, 'covered', 0],
  [200, 'sufficient', 30],
  [201, 'insufficient', 35],
  [2_000, 'unreachable', 300],
])(
  'rates %i minutes of material in 10 days of 30 as %s',
  (minutes, status, requiredMinutesPerDay) => {
    const papers = [{ subjectId: 'biology', daysLeft: 10 }];

    const pace = calculatePace([{ subjectId: 'biology', minutes }], papers, 30);

    expect(pace).toEqual({ status, requiredMinutesPerDay });
  },
);

it('finishes a subject before its own paper, not before the last one', () => {
  const papers = [
    { subjectId: 'romanian', daysLeft: 1 },
    { subjectId: 'biology', daysLeft: 4 },
  ];

  const pace = calculatePace([{ subjectId: 'romanian', minutes: 40 }], papers, 30);

  expect(pace.requiredMinutesPerDay).toBe(60);
});
