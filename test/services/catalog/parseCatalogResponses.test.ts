import { summarizeKit } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import type { CatalogQuery } from '@/services/catalog/CatalogApi';
import { parseCatalogKit, parseCatalogPage } from '@/services/catalog/parseCatalogResponses';

import { createCatalogPages, EXAMPLE_ROBOT } from '../../fakes/FakeCatalogApi';

const QUERY: CatalogQuery = { text: '', grade: null, limit: 2, offset: 4 };
const SUMMARY = summarizeKit({ definition: EXAMPLE_ROBOT, skippedRecords: [] });

test('a malformed summary is skipped and described', () => {
  const page = parseCatalogPage([{ ...SUMMARY, grade: 'XL' }, SUMMARY], QUERY);

  expect(page.summaries).toEqual([SUMMARY]);
  expect(page.skippedRecords).toEqual([expect.stringMatching(/^kits\[0\] is malformed \(grade/)]);
});

test('a skipped summary still counts towards a full page', () => {
  expect(parseCatalogPage([null, SUMMARY], QUERY).nextOffset).toBe(6);
});

test('a page below the limit is the last', () => {
  expect(parseCatalogPage([SUMMARY], QUERY).nextOffset).toBeNull();
});

test('a body that is not a list is malformed', () => {
  expect(() => parseCatalogPage({ detail: 'Sign in' }, QUERY)).toThrow('failure=malformed');
});

test('a malformed runner takes its parts and their links along', () => {
  const runners = [EXAMPLE_ROBOT.runners[0], { id: 'B', code: 14 }];

  const { definition, skippedRecords } = parseCatalogKit({ ...EXAMPLE_ROBOT, runners });

  expect(definition.parts.map(part => part.id)).toEqual(['A-1', 'A-2', 'A-3']);
  expect(definition.sectionParts.map(link => link.partId)).toEqual(['A-1', 'A-2', 'A-3']);
  expect(skippedRecords).toHaveLength(3);
});

test.each(['https://other.test/a.jpg', '//other.test/a.jpg', 'a.jpg'])(
  'a page with imageUri=%s is skipped with its steps',
  imageUri => {
    const [firstPage, secondPage] = EXAMPLE_ROBOT.pages;
    const pages = [{ ...firstPage, imageUri }, secondPage];

    const { definition } = parseCatalogKit({ ...EXAMPLE_ROBOT, pages });

    expect(definition).toMatchObject({ pages: [secondPage], steps: [] });
  },
);

test('a kit without a name is malformed as a whole', () => {
  expect(() => parseCatalogKit({ ...EXAMPLE_ROBOT, name: '' })).toThrow('failure=malformed');
});

test('a kit past the page limit is malformed as a whole', () => {
  const pages = createCatalogPages(LIMITS.manualPageCount + 1);

  expect(() => parseCatalogKit({ ...EXAMPLE_ROBOT, pages })).toThrow('failure=malformed');
});
