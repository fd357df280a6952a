import { millisecondsInHour } from 'date-fns/constants';

import { getCalendarWeek } from './weekCalendar';

it.each([
  ['2027-02-14T23:59:59.999+02:00', '2027-W06'],
  ['2027-02-15T00:00:00.000+02:00', '2027-W07'],
  ['2027-06-06T23:59:59.999+03:00', '2027-W22'],
  ['2027-06-07T00:00:00.000+03:00', '2027-W23'],
  ['2027-01-03T23:59:59.999+02:00', '2026-W53'],
  ['2027-01-04T00:00:00.000+02:00', '2027-W01'],
  ['2029-12-31T00:00:00.000+02:00', '2030-W01'],
])('puts %s in %s', (time, expectedWeekId) => {
  expect(getCalendarWeek(Date.parse(time)).weekId).toBe(expectedWeekId);
});

it.each([
  ['2027-03-24', 167],
  ['2027-10-27', 169],
])('gives the clock-change week of %s a length of %i hours', (date, expectedHourCount) => {
  const { startsAt, endsAt } = getCalendarWeek(Date.parse(date));

  expect((endsAt - startsAt) / millisecondsInHour).toBe(expectedHourCount);
});

it('increments weekIndex by 1 each week, across years and clock changes', () => {
  const startMs = Date.parse('2026-09-01');
  const firstIndex = getCalendarWeek(startMs).weekIndex;
  const weekOffsets = [...Array(120).keys()];

  const indexes = weekOffsets.map((weekOffset) => getCalendarWeek(startMs, weekOffset).weekIndex);

  expect(indexes).toEqual(weekOffsets.map((weekOffset) => firstIndex + weekOffset));
});
