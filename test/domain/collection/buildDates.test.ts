import {
  type BuildDateField,
  formatBuildDuration,
  getAllowedRange,
  getCorrectedTimestamp,
} from '@/domain/collection/buildDates';

const NOW = new Date('2026-03-20T09:00');
const DATES = { startedAt: toTimestamp('03-05T20:00'), completedAt: toTimestamp('03-10T08:00') };

function toTimestamp(localTime: string) {
  return new Date(`2026-${localTime}`).toISOString();
}

function correctDate(field: BuildDateField, day: string) {
  return getCorrectedTimestamp(new Date(`2026-${day}T00:00`), getAllowedRange(DATES, field, NOW));
}

test.each([
  ['03-01T08:00', '03-01T23:00', '<1 day'],
  ['03-01T23:00', '03-02T01:00', '1 day'],
  ['03-01T12:00', '03-15T12:00', '14 days'],
  ['01-01T12:00', '06-01T12:00', '5 months'],
  ['03-02T12:00', '03-01T12:00', null],
])('a build from %s to %s took %s', (start, end, expected) => {
  const dates = { startedAt: toTimestamp(start), completedAt: toTimestamp(end) };

  expect(formatBuildDuration(dates)).toBe(expected);
});

test('a build without a start date has no duration', () => {
  expect(formatBuildDuration({ ...DATES, startedAt: null })).toBeNull();
});

test('stores a corrected day at local noon', () => {
  expect(correctDate('startedAt', '03-01')).toBe(toTimestamp('03-01T12:00'));
});

test('a completion on the day of the start is not earlier than the start', () => {
  expect(correctDate('completedAt', '03-05')).toBe(DATES.startedAt);
});

test('a completion today is not in the future', () => {
  expect(correctDate('completedAt', '03-20')).toBe(NOW.toISOString());
});

test.each([
  ['completedAt', '03-21'],
  ['completedAt', '03-04'],
  ['startedAt', '03-11'],
] as const)('refuses %s on %s', (field, day) => {
  expect(() => correctDate(field, day)).toThrow(/^Choose a day from/);
});
