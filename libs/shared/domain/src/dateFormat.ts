import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatISO } from 'date-fns/formatISO';
import { formatCount } from './numberFormat';

export { isSameDay } from 'date-fns/isSameDay';
export { isSameMonth } from 'date-fns/isSameMonth';

function createDateFormatter(options: Intl.DateTimeFormatOptions) {
  let dateFormat: Intl.DateTimeFormat | undefined;
  // Constructing a DateTimeFormat loads locale data, so it is deferred past launch.
  return (timeMs: number): string => {
    dateFormat ??= new Intl.DateTimeFormat(undefined, options);
    return dateFormat.format(timeMs);
  };
}

const DAY_OPTIONS = { day: 'numeric', month: 'short' } as const;

/** "21:42". Like the other formats here, it follows the device's locale. */
export const formatTime = createDateFormatter({
  hour: 'numeric',
  minute: '2-digit',
});

/** "10 Jan 2027" */
export const formatDate = createDateFormatter({
  ...DAY_OPTIONS,
  year: 'numeric',
});

/** "January 2027" */
export const formatMonth = createDateFormatter({
  month: 'long',
  year: 'numeric',
});

const formatWeekday = createDateFormatter({ ...DAY_OPTIONS, weekday: 'short' });

const formatWeekdayWithYear = createDateFormatter({
  ...DAY_OPTIONS,
  weekday: 'short',
  year: 'numeric',
});

/** "Sun 10 Jan · 21:42" */
export function formatDayAndTime(timeMs: number): string {
  return `${formatWeekday(timeMs)} · ${formatTime(timeMs)}`;
}

/** "Sun 10 Jan 2027 · 21:42" */
export function formatFullDateAndTime(timeMs: number): string {
  return `${formatWeekdayWithYear(timeMs)} · ${formatTime(timeMs)}`;
}

/** "just now", "5 minutes ago", "2 hours ago", "yesterday", or the date. */
export function formatRelativeTime(timeMs: number, nowMs: number): string {
  const minuteCount = differenceInMinutes(nowMs, timeMs);
  if (minuteCount < 0) return formatDate(timeMs);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${formatCount(minuteCount, 'minute')} ago`;

  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (dayCount === 0) {
    return `${formatCount(differenceInHours(nowMs, timeMs), 'hour')} ago`;
  }
  return dayCount === 1 ? 'yesterday' : formatDate(timeMs);
}

/** The local date as YYYY-MM-DD, for file names. */
export function formatIsoDate(timeMs: number): string {
  return formatISO(timeMs, { representation: 'date' });
}
