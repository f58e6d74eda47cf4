import { searchBuilds } from '@/domain/collection/searchBuilds';
import type { Grade } from '@/domain/kit';

import { createSummary } from './createSummary';

const BUILDS = [
  createSummary({ name: 'Halcyon Mk-I', grade: 'HG' }),
  createSummary({ name: 'Halcyon Mk-II', grade: 'MG' }),
  createSummary({ name: 'Warden’s Lancer', grade: 'Other' }),
];

function findNames(searchText: string, grade: Grade | null = null) {
  return searchBuilds(BUILDS, { searchText, grade }).map(build => build.name);
}

test('blank text matches every kit', () => {
  expect(findNames('  ')).toHaveLength(BUILDS.length);
});

test('a straight apostrophe matches a typographic one', () => {
  expect(findNames("warden's")).toEqual(['Warden’s Lancer']);
});

test('the text can name the grade', () => {
  expect(findNames('mg halcyon')).toEqual(['Halcyon Mk-II']);
});

test('the grade Other is not searchable text', () => {
  expect(findNames('the')).toEqual([]);
});

test('the grade filter narrows the matches', () => {
  expect(findNames('halcyon', 'HG')).toEqual(['Halcyon Mk-I']);
});
