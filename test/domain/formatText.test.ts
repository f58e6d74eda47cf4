import { formatDate, formatRelativeDay, formatShortDate } from '@/domain/formatText';

const NOW = new Date(2027, 0, 11, 9);

test('an evening is dated by the local day, not by the next UTC day', () => {
  expect(formatDate('2027-01-12T05:30:00.000Z')).toBe('11 Jan 2027');
});

test.each([
  [new Date(2027, 0, 3), '3 Jan'],
  [new Date(2026, 11, 24), '24 Dec 2026'],
])('a short date names the year only when it is another one', (date, expected) => {
  expect(formatShortDate(date.toISOString(), NOW)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 11, 0, 5), 'today'],
  [new Date(2027, 0, 10, 23, 55), 'yesterday'],
  [new Date(2027, 0, 8, 22), '3 days ago'],
])('a relative day counts calendar days', (date, expected) => {
  expect(formatRelativeDay(date.toISOString(), NOW)).toBe(expected);
});
