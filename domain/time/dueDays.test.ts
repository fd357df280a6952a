import { getDaysUntilDue } from './dueDays';

it.each([
  ['the 23-hour day of 28 March', '2027-03-29T00:00+03:00', '2027-03-28T00:00+02:00', 1],
  ['the 25-hour day of 31 October', '2027-11-01T00:00+02:00', '2027-10-31T00:00+03:00', 1],
  ['a move from Bucharest to London', '2027-02-10T00:00+02:00', '2027-02-10T00:00+00:00', 0],
  ['a move from New York to Bucharest', '2027-02-10T00:00-05:00', '2027-02-10T00:00+02:00', 0],
  ['a missed day', '2027-02-09T00:00+02:00', '2027-02-10T00:00+02:00', -1],
])('counts calendar days across %s', (_description, dueAt, todayStart, expectedDayCount) => {
  expect(getDaysUntilDue(Date.parse(dueAt), Date.parse(todayStart))).toBe(expectedDayCount);
});
