import { isValid, parse, parseISO } from 'date-fns';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The UTC timestamp that a text means in each order, or null where it means none. */
export type DateReadings = Record<DateOrder, string | null>;

const ISO_TIMESTAMP = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/;
/** A date cell that lost its format: days since 30 December 1899, here from 1982 to 2064. */
const SPREADSHEET_SERIAL = /^[3-5]\d{4}$/;
const TIME_OF_DAY = / \d{1,2}:\d\d(:\d\d)?( ?[ap]m)?$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b/i;
const DATE_SEPARATORS = /[\s,./年月日-]+/g;

/** The shape of a date whose separators are spaces, with its day-first and month-first formats. */
const DATE_FORMATS: [RegExp, string, string?][] = [
  [/^\d{4} \d\d? \d\d?$/, 'yyyy M d'],
  [/^(19|20)\d{6}$/, 'yyyyMMdd'],
  [/^\d\d? \d\d? \d{4}$/, 'd M yyyy', 'M d yyyy'],
  [/^\d\d? \d\d? \d\d$/, 'd M yy', 'M d yy'],
  [/^\d\d? [a-z]{3,} \d{4}$/i, 'd MMMM yyyy'],
  [/^\d\d? [a-z]{3,} \d\d$/i, 'd MMMM yy'],
  [/^[a-z]{3,} \d\d? \d{4}$/i, 'MMMM d yyyy'],
];

function formatTimestamp(date: Date): string | null {
  return isValid(date) ? date.toISOString() : null;
}

/** Reads a date in the device's time zone. Only an ISO 8601 timestamp keeps its time of day. */
export function parseDate(text: string): DateReadings {
  if (ISO_TIMESTAMP.test(text)) {
    const timestamp = formatTimestamp(parseISO(text));
    return { dayFirst: timestamp, monthFirst: timestamp };
  }
  if (SPREADSHEET_SERIAL.test(text)) {
    const timestamp = formatTimestamp(new Date(1899, 11, 30 + Number(text)));
    return { dayFirst: timestamp, monthFirst: timestamp };
  }
  const dateText = text
    .normalize('NFKC')
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(DATE_SEPARATORS, ' ')
    .trim();
  const [, dayFirstFormat, monthFirstFormat] =
    DATE_FORMATS.find(([shape]) => shape.test(dateText)) ?? [];
  if (!dayFirstFormat) return { dayFirst: null, monthFirst: null };
  const dayFirst = formatTimestamp(parse(dateText, dayFirstFormat, new Date()));
  const monthFirst = monthFirstFormat
    ? formatTimestamp(parse(dateText, monthFirstFormat, new Date()))
    : dayFirst;
  return { dayFirst, monthFirst };
}

/** Returns the order that some dates require and none contradicts, or null. */
export function detectDateOrder(dates: readonly DateReadings[]): DateOrder | null {
  const requiresDayFirst = dates.some(date => date.dayFirst && !date.monthFirst);
  const requiresMonthFirst = dates.some(date => date.monthFirst && !date.dayFirst);
  if (requiresDayFirst === requiresMonthFirst) return null;
  return requiresDayFirst ? 'dayFirst' : 'monthFirst';
}

export function isAmbiguousDate({ dayFirst, monthFirst }: DateReadings): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}
