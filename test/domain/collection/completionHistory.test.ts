import { countBuildsByGrade, getCompletionHistory } from '@/domain/collection/completionHistory';

const JUNE_2026 = new Date(2026, 5, 15);

function getHistory(...timestamps: (string | null)[]) {
  return getCompletionHistory(
    timestamps.map(completedAt => ({ completedAt })),
    JUNE_2026,
  );
}

test('covers twelve months, oldest first', () => {
  const { months } = getHistory();

  expect(months).toHaveLength(12);
  expect(months[0]).toEqual({ month: new Date(2025, 6, 1), buildCount: 0 });
});

test('counts the last evening of a month in that month', () => {
  const { months } = getHistory('2026-06-01T04:00:00.000Z');

  expect(months.filter(month => month.buildCount > 0)).toEqual([
    { month: new Date(2026, 4, 1), buildCount: 1 },
  ]);
});

test.each([
  ['2025-07-02T00:00:00.000Z', false],
  ['2025-06-30T00:00:00.000Z', true],
])('a completion at %s sets hasEarlierBuilds to %s', (timestamp, expected) => {
  expect(getHistory(timestamp).hasEarlierBuilds).toBe(expected);
});

test('counts builds without a date separately', () => {
  expect(getHistory(null, '2026-06-10T00:00:00.000Z').undatedBuildCount).toBe(1);
});

test('totals the grades that occur, in the order of grades', () => {
  expect(countBuildsByGrade([{ grade: 'PG' }, { grade: 'HG' }, { grade: 'PG' }])).toEqual([
    { grade: 'HG', buildCount: 1 },
    { grade: 'PG', buildCount: 2 },
  ]);
});
