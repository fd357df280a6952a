import { countStreakDays, listDayKeys, listMonthWeeks } from './studyDays';

const TODAY_START_MS = Date.parse('2027-03-29T00:00');

it('lists each local date once', () => {
  const instantsMs = ['2027-03-02T00:00', '2027-03-01T23:59', '2027-03-01T08:00'].map(Date.parse);

  expect(listDayKeys(instantsMs)).toEqual(['2027-03-01', '2027-03-02']);
});

it.each([
  ['includes today', ['2027-03-27', '2027-03-28', '2027-03-29'], 3],
  ['holds before the first study of today', ['2027-03-28'], 1],
  ['ends at a missed day', ['2027-03-27'], 0],
])('counts a streak that %s', (_name, dayKeys, expectedCount) => {
  expect(countStreakDays(new Set(dayKeys), TODAY_START_MS)).toBe(expectedCount);
});

it('starts the weeks of a month on Monday', () => {
  const [firstWeek] = listMonthWeeks(Date.parse('2027-01-01T00:00'));

  const dayNumbers = firstWeek.map((dayStartMs) => dayStartMs && new Date(dayStartMs).getDate());

  expect(dayNumbers).toEqual([null, null, null, null, 1, 2, 3]);
});
