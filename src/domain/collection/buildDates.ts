import {
  clamp,
  differenceInCalendarDays,
  formatDistanceStrict,
  setHours,
  startOfDay,
} from 'date-fns';

import type { Build } from '@/domain/build';
import { formatCount, formatDate } from '@/domain/formatText';
import { UserFacingError } from '@/domain/UserFacingError';

export type BuildDateField = 'startedAt' | 'completedAt';
export type BuildDates = Pick<Build, BuildDateField>;

export interface DateRange {
  start: Date;
  end: Date;
}

const EARLIEST_DATE = new Date(1970, 0, 1);
/** A corrected date is stored at noon, so that it stays the same day in nearby time zones. */
const NOON_HOUR = 12;
/** A longer build is described in months. */
const MAX_EXACT_DAY_COUNT = 90;

/** Returns how long a build took in calendar days, or null if that is unknown. */
export function formatBuildDuration({ startedAt, completedAt }: BuildDates): string | null {
  if (startedAt === null || completedAt === null) return null;
  const dayCount = differenceInCalendarDays(completedAt, startedAt);
  if (dayCount < 0) return null;
  if (dayCount === 0) return '<1 day';
  if (dayCount <= MAX_EXACT_DAY_COUNT) return formatCount(dayCount, 'day');
  return formatDistanceStrict(completedAt, startedAt, { unit: 'month' });
}

export function getDateFields({ state }: Pick<Build, 'state'>): BuildDateField[] {
  if (state === 'backlog') return [];
  return state === 'completed' ? ['startedAt', 'completedAt'] : ['startedAt'];
}

/** No date is in the future, and the completion is not before the start. */
export function getAllowedRange(dates: BuildDates, field: BuildDateField, now: Date): DateRange {
  const fullRange = { start: EARLIEST_DATE, end: now };
  return field === 'startedAt'
    ? { ...fullRange, end: clamp(dates.completedAt ?? now, fullRange) }
    : { ...fullRange, start: clamp(dates.startedAt ?? EARLIEST_DATE, fullRange) };
}

export function isDayInRange(day: Date, { start, end }: DateRange): boolean {
  return differenceInCalendarDays(day, start) >= 0 && differenceInCalendarDays(end, day) >= 0;
}

/** Returns the timestamp to store for `day`, or throws if `day` is outside `range`. */
export function getCorrectedTimestamp(day: Date, range: DateRange): string {
  if (!isDayInRange(day, range)) {
    const [start, end] = [range.start, range.end].map(date => formatDate(date.toISOString()));
    throw new UserFacingError(`Choose a day from ${start} to ${end}.`);
  }
  return clamp(setHours(startOfDay(day), NOON_HOUR), range).toISOString();
}
