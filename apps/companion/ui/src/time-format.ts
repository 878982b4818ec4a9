const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const timeFormat = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
const dateFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const fullDateFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });
const dayFormat = new Intl.DateTimeFormat(undefined, {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});

function getDayStartMs(epochMs: number): number {
  return new Date(epochMs).setHours(0, 0, 0, 0);
}

/** Calendar days in the local time zone. Rounding absorbs daylight-saving changes. */
function countDaysBetween(earlierEpochMs: number, laterEpochMs: number): number {
  return Math.round((getDayStartMs(laterEpochMs) - getDayStartMs(earlierEpochMs)) / DAY_MS);
}

export function formatCount(count: number, unit: string): string {
  return `${count.toLocaleString()} ${unit}${count === 1 ? '' : 's'}`;
}

/** "1:34" */
export function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return 'less than a minute';
  const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (durationMs < HOUR_MS) return formatCount(minuteCount, 'minute');
  const hours = formatCount(Math.floor(durationMs / HOUR_MS), 'hour');
  return minuteCount === 0 ? hours : `${hours} ${formatCount(minuteCount, 'minute')}`;
}

export function formatDate(epochMs: number, nowEpochMs: number): string {
  const isThisYear = new Date(epochMs).getFullYear() === new Date(nowEpochMs).getFullYear();
  return (isThisYear ? dateFormat : fullDateFormat).format(epochMs);
}

export function formatLastSeen(epochMs: number, nowEpochMs: number): string {
  const elapsedMs = nowEpochMs - epochMs;
  const dayCount = countDaysBetween(epochMs, nowEpochMs);
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < HOUR_MS) return `${formatDuration(elapsedMs)} ago`;
  if (dayCount === 0) return `at ${timeFormat.format(epochMs)}`;
  return dayCount === 1 ? 'yesterday' : formatDate(epochMs, nowEpochMs);
}

export function formatDayHeading(epochMs: number, nowEpochMs: number): string {
  const dayCount = countDaysBetween(epochMs, nowEpochMs);
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Yesterday' : dayFormat.format(epochMs);
}

/** The end includes its date when it falls on another day. A null end is a live session. */
export function formatTimeRange(startEpochMs: number, endEpochMs: number | null): string {
  const start = timeFormat.format(startEpochMs);
  if (endEpochMs === null) return `${start} – now`;
  const isSameDay = countDaysBetween(startEpochMs, endEpochMs) === 0;
  const endDate = isSameDay ? '' : `${dateFormat.format(endEpochMs)}, `;
  return `${start} – ${endDate}${timeFormat.format(endEpochMs)}`;
}
