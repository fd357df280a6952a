import { createDueCardTriggers } from './reminderTriggers';

function listTriggerTimes(dueTime: string, nowTime: string, timeZone = 'Europe/Bucharest') {
  const schedules = [{ dueAt: Date.parse(dueTime) }];
  const triggers = createDueCardTriggers(schedules, 19, Date.parse(nowTime), timeZone);
  return triggers.map(({ triggerAt }) => triggerAt);
}

it('creates no trigger without a reviewed card', () => {
  expect(createDueCardTriggers([], 19, Date.parse('2027-02-15'))).toEqual([]);
});

it.each([
  [
    'today for an overdue card',
    '2027-02-01T00:00+02:00',
    '2027-02-15T12:00+02:00',
    '2027-02-15T19:00+02:00',
  ],
  [
    'tomorrow once the hour has passed',
    '2027-02-15T00:00+02:00',
    '2027-02-15T19:00+02:00',
    '2027-02-16T19:00+02:00',
  ],
  [
    'on the first due day',
    '2027-03-20T00:00+02:00',
    '2027-02-15T12:00+02:00',
    '2027-03-20T19:00+02:00',
  ],
  [
    'at the same local hour after a clock change',
    '2027-03-28T00:00+02:00',
    '2027-03-27T12:00+02:00',
    '2027-03-28T19:00+03:00',
  ],
])('starts %s', (_description, dueTime, nowTime, expectedTime) => {
  expect(listTriggerTimes(dueTime, nowTime)[0]).toBe(Date.parse(expectedTime));
});

it('keeps the due date and the local hour in another time zone', () => {
  const [firstTime] = listTriggerTimes(
    '2027-02-17T00:00+02:00',
    '2027-02-15T12:00Z',
    'Europe/London',
  );

  expect(firstTime).toBe(Date.parse('2027-02-17T19:00Z'));
});
