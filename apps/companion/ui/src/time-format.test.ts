import { expect, it } from 'vitest';

import {
  formatCountdown,
  formatDayHeading,
  formatDuration,
  formatLastSeen,
  formatTimeRange,
} from './time-format';

function getLocalTime(day, hour, minute = 0) {
  return new Date(2027, 2, day, hour, minute).getTime();
}

it.each([
  [120, '2:00'],
  [94, '1:34'],
  [5, '0:05'],
])('formats a countdown of %i s as %s', (secondCount, expectedText) => {
  expect(formatCountdown(secondCount)).toBe(expectedText);
});

it.each([
  [0.5, 'less than a minute'],
  [1, '1 minute'],
  [120, '2 hours'],
  [75, '1 hour 15 minutes'],
])('formats %d minutes as "%s"', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount * 60_000)).toBe(expectedText);
});

it('counts calendar days, not 24-hour periods', () => {
  expect(formatDayHeading(getLocalTime(9, 23, 50), getLocalTime(10, 0, 10))).toBe('Yesterday');
});

it('treats a last-seen time after a clock change as just now', () => {
  expect(formatLastSeen(getLocalTime(10, 13), getLocalTime(10, 12))).toBe('just now');
});

it('names the end date of a session that passes midnight', () => {
  const endDate = new Date(getLocalTime(18, 1)).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
  });
  expect(formatTimeRange(getLocalTime(17, 23), getLocalTime(18, 1))).toContain(endDate);
});
