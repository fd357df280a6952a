import { getCalendarDaysBetween, getLocalDayKey, getLocalDayStart } from './localDays';

describe('getLocalDayStart', () => {
  it.each([
    ['Europe/Bucharest', '2027-03-27T23:30+02:00', 1, '2027-03-28T00:00+02:00'],
    ['Europe/Bucharest', '2027-03-28T00:30+02:00', 1, '2027-03-29T00:00+03:00'],
    ['Europe/Bucharest', '2027-03-27T03:30+02:00', 1, '2027-03-28T00:00+02:00'],
    ['Europe/Bucharest', '2027-10-31T00:30+03:00', 1, '2027-11-01T00:00+02:00'],
    ['Europe/Bucharest', '2027-10-31T23:30+02:00', 0, '2027-10-31T00:00+03:00'],
    ['Europe/Bucharest', '2027-11-01T00:00+02:00', -1, '2027-10-31T00:00+03:00'],
    ['America/Los_Angeles', '2027-03-10T23:59-08:00', 7, '2027-03-17T00:00-07:00'],
    ['Asia/Kathmandu', '2027-12-31T00:10+05:45', 1, '2028-01-01T00:00+05:45'],
    ['Pacific/Kiritimati', '2027-02-28T01:00+14:00', 1, '2027-03-01T00:00+14:00'],
    // These two zones skip the first and the last hour of a day.
    ['Atlantic/Azores', '2027-03-27T12:00-01:00', 1, '2027-03-28T01:00+00:00'],
    ['America/Nuuk', '2027-03-26T23:30-02:00', 1, '2027-03-27T00:00-02:00'],
  ])('in %s, maps %s with dayOffset %d to %s', (timeZone, instant, dayOffset, expected) => {
    expect(getLocalDayStart(Date.parse(instant), dayOffset, timeZone)).toBe(Date.parse(expected));
  });

  it('uses the device time zone by default', () => {
    const instantMs = new Date(2027, 2, 27, 23, 30).getTime();

    expect(getLocalDayStart(instantMs, 2)).toBe(new Date(2027, 2, 29).getTime());
  });
});

describe('getCalendarDaysBetween', () => {
  it.each([
    ['Europe/Bucharest', '2027-03-28T00:00+02:00', '2027-03-29T00:00+03:00', 1],
    ['Europe/Bucharest', '2027-10-31T00:00+03:00', '2027-10-31T23:59+02:00', 0],
    ['Europe/Bucharest', '2027-06-14T23:59+03:00', '2027-06-15T00:01+03:00', 1],
    ['Europe/London', '2027-06-14T23:59+03:00', '2027-06-15T00:01+03:00', 0],
    ['Australia/Sydney', '2027-04-05T00:00+10:00', '2027-04-03T23:00+11:00', -2],
  ])('in %s, counts from %s to %s as %d', (timeZone, start, end, expected) => {
    expect(getCalendarDaysBetween(Date.parse(start), Date.parse(end), timeZone)).toBe(expected);
  });
});

describe('getLocalDayKey', () => {
  it.each([
    ['Europe/Bucharest', '2027-03-28'],
    ['America/New_York', '2027-03-27'],
  ])('returns the local date in %s', (timeZone, expected) => {
    expect(getLocalDayKey(Date.parse('2027-03-27T22:30Z'), timeZone)).toBe(expected);
  });
});
