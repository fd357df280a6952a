import { calculatePace } from './pace';

it.each([
  [200, 'sufficient', 30],
  [201, 'insufficient', 35],
  [2_000, 'unreachable', 300],
])(
  'rates %i minutes of material in 10 days of 30 as %s',
  (minutes, status, requiredMinutesPerDay) => {
    const papers = [{ subjectId: 'biology', daysLeft: 10 }];

    const pace = calculatePace([{ subjectId: 'biology', minutes }], papers, 30, 0);

    expect(pace).toEqual({ status, requiredMinutesPerDay });
  },
);

it('finishes a subject before its own paper, not before the last one', () => {
  const papers = [
    { subjectId: 'romanian', daysLeft: 1 },
    { subjectId: 'biology', daysLeft: 4 },
  ];

  const pace = calculatePace([{ subjectId: 'romanian', minutes: 40 }], papers, 30, 0);

  expect(pace.requiredMinutesPerDay).toBe(60);
});

it('adds backlogMinutes to the required pace', () => {
  const papers = [{ subjectId: 'biology', daysLeft: 10 }];

  const pace = calculatePace([{ subjectId: 'biology', minutes: 200 }], papers, 30, 100);

  expect(pace.requiredMinutesPerDay).toBe(40);
});

it('rates a syllabus with no step left as covered, whatever the backlog', () => {
  const papers = [{ subjectId: 'biology', daysLeft: 10 }];

  expect(calculatePace([], papers, 30, 1_000).status).toBe('covered');
});
