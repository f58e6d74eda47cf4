import {
  differenceInCalendarDays,
  format,
  formatDistanceStrict,
  isSameYear,
  startOfDay,
} from 'date-fns';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the details that are present with a middle dot. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Formats a UTC timestamp as a day in the device's time zone. */
export function formatDate(timestamp: string): string {
  return format(timestamp, 'd MMM yyyy');
}

export function formatShortDate(timestamp: string, now = new Date()): string {
  return isSameYear(timestamp, now) ? format(timestamp, 'd MMM') : formatDate(timestamp);
}

export function formatRelativeDay(timestamp: string, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return formatDistanceStrict(startOfDay(timestamp), startOfDay(now), { addSuffix: true });
}
