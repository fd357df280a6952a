import { isSimulationDue } from './isSimulationDue';

it.each([
  ['little coverage, far from the exam', 100, 0.1, null, false],
  ['a quarter of the syllabus covered', 100, 0.25, null, true],
  ['no attempt 60 days before the exam', 60, 0, null, true],
  ['an attempt 13 days ago', 100, 1, 13, false],
  ['an attempt 14 days ago', 100, 1, 14, true],
  ['an attempt 7 days ago in the final weeks', 21, 1, 7, true],
  ['the day before the exam', 1, 1, 30, false],
])('decides for %s', (_name, daysLeft, coverageRatio, daysSinceAttempt, expected) => {
  expect(isSimulationDue({ daysLeft, coverageRatio, daysSinceAttempt })).toBe(expected);
});
