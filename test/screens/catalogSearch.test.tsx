import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { CATALOG_PAGE_SIZE } from '@/hooks/useCatalog';
import { CatalogError } from '@/services/catalog/CatalogApi';
import { LOG_PATH } from '@/services/FileLogger';
import { loadPreferences } from '@/services/preferences';

import { createCatalogRecord } from '../fakes/FakeCatalogApi';
import { OFFLINE_MESSAGE, openCatalog, typeSearchText } from '../support/catalogScreen';
import type { TestServices } from '../support/createTestServices';
import { expectAbsent, expectVisible, press, renderApp } from '../support/renderApp';
import { failStatements } from '../support/storedState';

async function browseCatalog(arrange?: (services: TestServices) => unknown) {
  const services = await openCatalog(arrange);
  await expectVisible('Browse kits');
  return services;
}

/** Simulates airplane mode, in which the monitor reports offline and requests fail. */
function setOnline({ catalogApi, networkMonitor }: TestServices, isOnline: boolean) {
  catalogApi.mode = isOnline ? 'available' : 'unreachable';
  return act(async () => networkMonitor.setOnline(isOnline));
}

describe('searching', () => {
  test('an empty field lists kits with their section counts', async () => {
    await openCatalog();

    await expectVisible('Example Robot');
    await expectVisible('1/144 · 2 sections');
  });

  test('a skeleton shows until the catalog answers', async () => {
    await openCatalog(({ catalogApi }) => (catalogApi.mode = 'slow'));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('one character shows a hint and sends no request', async () => {
    const { catalogApi } = await browseCatalog();

    typeSearchText(' e ');

    await expectVisible(/Type at least 2 characters/);
    expect(catalogApi.queries.map(query => query.text)).toEqual(['']);
  });

  test('fast typing sends one request', async () => {
    const { catalogApi } = await browseCatalog();

    ['po', 'poc', 'pocket'].forEach(typeSearchText);

    await expectVisible('Results');
    expect(catalogApi.queries.map(query => query.text)).toEqual(['', 'pocket']);
  });

  test('a slow older response does not replace a newer one', async () => {
    const { catalogApi } = await browseCatalog();
    let releaseOlderResponse = () => {};
    catalogApi.onSearch = ({ text }) =>
      text === 'example' && new Promise<void>(resolve => (releaseOlderResponse = resolve));
    typeSearchText('example');
    await expectVisible('Searching…');
    typeSearchText('pocket');
    await expectVisible('Results');

    await act(async () => releaseOlderResponse());

    await expectVisible('Pocket Scout');
    await expectAbsent('Example Robot');
  });

  test('no results offers to create the kit under the typed name', async () => {
    await browseCatalog();
    typeSearchText('Quartz Viper');

    await press('Create custom kit');

    expect(await screen.findByLabelText('Kit name')).toHaveDisplayValue('Quartz Viper');
  });

  test('no results in one grade offers to search all grades', async () => {
    await browseCatalog();
    await press('PG', 'radio');

    await press('Search all grades');

    await expectVisible('Example Robot');
  });

  test('the grade filter is remembered after a restart', async () => {
    const services = await browseCatalog();
    await press('MG', 'radio');
    await expectVisible('Browse MG kits');
    expect((await loadPreferences(services.preferenceStore)).catalogGrade).toBe('MG');
    screen.unmount();

    await renderApp(services);
    await press('Catalog', 'tab');

    await expectVisible('Warden’s Lancer');
    await expectAbsent('Example Robot');
  });

  test('a malformed result is skipped and logged', async () => {
    const { fileStore } = await browseCatalog(({ catalogApi }) => {
      catalogApi.records = [...catalogApi.records, createCatalogRecord('?', { name: 'Damaged' })];
    });

    await expectAbsent('Damaged');
    await waitFor(async () =>
      expect(await fileStore.readText(LOG_PATH)).toContain('kits[3] is malformed'),
    );
  });

  test('a failed cache write does not hide the results', async () => {
    await openCatalog(services => failStatements(services, /^insert into "catalogCache"/));

    await expectVisible('Example Robot');
  });
});

describe('paging', () => {
  function serveTwoPages({ catalogApi }: TestServices) {
    catalogApi.records = range(CATALOG_PAGE_SIZE + 1).map(index =>
      createCatalogRecord(`kit-${index}`, { name: `Frame ${index}` }),
    );
  }

  async function reachListEnd() {
    await act(async () => fireEvent(screen.getByTestId('catalog-list'), 'endReached'));
  }

  test('the end of the list requests the next page', async () => {
    const { catalogApi } = await browseCatalog(serveTwoPages);

    await reachListEnd();

    await waitFor(() => expect(screen.queryByLabelText(/more kits/)).toBeNull());
    expect(catalogApi.queries.map(query => query.offset)).toEqual([0, CATALOG_PAGE_SIZE]);
  });

  test('a failed next page keeps the results and can be retried', async () => {
    const { catalogApi } = await browseCatalog(serveTwoPages);
    catalogApi.mode = 'refusing';
    await press('Show more kits');
    await expectVisible('Couldn’t load more kits');
    await expectVisible('Frame 0');

    catalogApi.mode = 'available';
    await press('Retry');

    await expectAbsent('Couldn’t load more kits');
    expect(catalogApi.queries.at(-1)?.offset).toBe(CATALOG_PAGE_SIZE);
  });
});

describe('failures', () => {
  test.each([
    ['timeout', 'The catalog took too long to answer'],
    ['refused', 'The catalog isn’t available right now'],
    ['unreachable', OFFLINE_MESSAGE],
  ] as const)('failure=%s shows a banner whose retry recovers', async (failure, message) => {
    const { catalogApi } = await openCatalog(services => {
      services.catalogApi.onSearch = () => Promise.reject(new CatalogError(failure));
    });
    await expectVisible(message);

    catalogApi.onSearch = undefined;
    await press('Retry');

    await expectVisible('Example Robot');
    await expectAbsent(message);
  });

  test('a refused search shows the saved kits that match', async () => {
    const { catalogApi } = await browseCatalog();
    catalogApi.mode = 'refusing';

    typeSearchText('pocket');

    await expectVisible('Saved results');
    await expectVisible('Pocket Scout');
  });
});

describe('offline', () => {
  test('an unknown connection state is not offline', async () => {
    await browseCatalog(({ networkMonitor }) => (networkMonitor.subscribe = () => () => {}));

    await expectAbsent(OFFLINE_MESSAGE);
  });

  test('an empty cache explains itself', async () => {
    await openCatalog(freshServices => setOnline(freshServices, false));

    await expectVisible(OFFLINE_MESSAGE);
    await expectVisible('No saved results yet');
  });

  test('saved results are searched, whatever the apostrophe', async () => {
    const services = await browseCatalog();
    await setOnline(services, false);
    await expectVisible('Saved results');

    typeSearchText("warden's");

    await expectAbsent('Example Robot');
    await expectVisible('Warden’s Lancer');
    expect(services.catalogApi.queries).toHaveLength(1);
  });

  test('a kit that an alternative name found stays visible', async () => {
    const services = await browseCatalog(({ catalogApi }) => {
      catalogApi.alternativeNames = { 'sd-0003': 'Pathfinder' };
    });
    typeSearchText('pathfinder');
    await expectVisible('Results');

    await setOnline(services, false);

    await expectVisible('Saved results');
    await expectVisible('Pocket Scout');
  });

  test('the search runs when the connection returns', async () => {
    const services = await openCatalog(freshServices => setOnline(freshServices, false));
    await expectVisible('No saved results yet');

    await setOnline(services, true);

    await expectVisible('Example Robot');
    await expectAbsent(OFFLINE_MESSAGE);
  });

  test('a search that failed before the connection was lost runs when it returns', async () => {
    const services = await openCatalog(({ catalogApi }) => (catalogApi.mode = 'unreachable'));
    await expectVisible('No saved results yet');
    await setOnline(services, false);

    await setOnline(services, true);

    await expectVisible('Example Robot');
  });
});
