import type { BuildSummary } from '@/domain/buildSummary';
import { sortBuilds, type SortOrder } from '@/domain/collection/sortBuilds';

import { createSummary } from './createSummary';

const COMPLETED_BUILDS: Partial<BuildSummary>[] = [
  { name: 'Undated', state: 'completed' },
  { name: 'March', state: 'completed', completedAt: '2026-03-01T00:00:00.000Z' },
  { name: 'May', state: 'completed', completedAt: '2026-05-01T00:00:00.000Z' },
];

function getSortedNames(builds: Partial<BuildSummary>[], sortOrder: SortOrder) {
  return sortBuilds(builds.map(createSummary), sortOrder).map(build => build.name);
}

test.each([
  ['newest', ['May', 'March', 'Undated']],
  ['oldest', ['March', 'May', 'Undated']],
] as const)('sorts completions by %s with unknown dates last', (sortOrder, expected) => {
  expect(getSortedNames(COMPLETED_BUILDS, sortOrder)).toEqual(expected);
});

test('sorts the backlog by the date each kit was added', () => {
  const builds = [{ name: 'Earlier' }, { name: 'Later', createdAt: '2026-02-01T00:00:00.000Z' }];

  expect(getSortedNames(builds, 'newest')).toEqual(['Later', 'Earlier']);
});

test('sorts names naturally, whatever their letter case', () => {
  const builds = [{ name: 'Unit 10' }, { name: 'unit 2' }, { name: 'Aurora' }];

  expect(getSortedNames(builds, 'name')).toEqual(['Aurora', 'unit 2', 'Unit 10']);
});

test('sorts by grade, and by name within a grade', () => {
  const builds = [{ name: 'A', grade: 'MG' as const }, { name: 'C' }, { name: 'B' }];

  expect(getSortedNames(builds, 'grade')).toEqual(['B', 'C', 'A']);
});

test('sorts the largest kit first', () => {
  const builds = [{ name: 'A' }, { name: 'B', totalQuantity: 300 }];

  expect(getSortedNames(builds, 'totalQuantity')).toEqual(['B', 'A']);
});
