import { formatCountdown, formatDuration, getRemainingSeconds } from './countdown';

it.each([
  [8_048_000, '2:14:08'],
  [1, '0:00:01'],
  [-5_000, '0:00:00'],
])('shows %i ms before the deadline as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(getRemainingSeconds(remainingMs, 0))).toBe(expectedText);
});

it.each([
  [0, '1 min'],
  [161, '2 h 41 min'],
  [180, '3 h'],
])('formats a duration of %i minutes as %s', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount * 60_000)).toBe(expectedText);
});
