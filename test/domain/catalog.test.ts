import { type CachedSummary, createCachedSearch, isSearchTextTooShort } from '@/domain/catalog';
import type { Grade } from '@/domain/kit';

function createEntry(name: string, grade: Grade, searchTexts: string[] = []): CachedSummary {
  return { summary: { catalogId: name, name, grade, scale: null, sectionCount: 0 }, searchTexts };
}

const ENTRIES = [
  createEntry('Warden’s Lancer', 'MG'),
  createEntry('Halcyon Mk-II', 'MG', ['kingfisher']),
  createEntry('Halcyon Mk-I', 'HG'),
];

function searchNames(text: string, grade: Grade | null = null) {
  return createCachedSearch(ENTRIES)({ text, grade }).map(summary => summary.name);
}

test.each([
  ['', false],
  ['h', true],
  ['𠮷', true],
  ['hg', false],
])('isSearchTextTooShort(%j) is %s', (text, expected) => {
  expect(isSearchTextTooShort(text)).toBe(expected);
});

test('an empty text lists every cached kit by name', () => {
  expect(searchNames('')).toEqual(['Halcyon Mk-I', 'Halcyon Mk-II', 'Warden’s Lancer']);
});

test('the grade filter applies to cached kits', () => {
  expect(searchNames('halcyon', 'HG')).toEqual(['Halcyon Mk-I']);
});

test('a grade in the text matches in any position', () => {
  expect(searchNames('halcyon mg')).toEqual(['Halcyon Mk-II']);
});

test('a straight apostrophe finds a name with a curly one', () => {
  expect(searchNames("warden's")).toEqual(['Warden’s Lancer']);
});

test('a text that found a kit on the server finds it again', () => {
  expect(searchNames('Kingfisher')).toEqual(['Halcyon Mk-II']);
});
