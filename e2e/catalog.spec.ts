import { E2E_API_URL, E2E_PREVIEW_URL } from '../dev/scripts/e2eSettings';
import {
  getCheckbox,
  getKitCard,
  getVisibleText,
  openApp,
  restartApp,
  tapButton,
  tapTab,
} from './support/actions';
import { addCatalogKit, getCatalogCard, searchCatalog, tapAddButton } from './support/catalog';
import { expect, test } from './support/test';

const OFFLINE_MESSAGE = 'Catalog needs a connection; your builds still work';
const SEARCH_URL = `${E2E_API_URL}/catalog?*`;
const IMAGE_URL = `${E2E_API_URL}/images/**`;

test('check 9: offline, the catalog says so and builds stay usable', async ({ page, context }) => {
  await openApp(page, 'collection');
  await context.setOffline(true);

  await searchCatalog(page, 'halcyon');
  await expect(getVisibleText(page, OFFLINE_MESSAGE)).toBeVisible();

  await tapTab(page, 'Hub');
  await tapButton(page, 'Continue');
  await getCheckbox(page, 'A-12 cleaned').tap();
  await expect(getCheckbox(page, 'A-12 cleaned')).toBeChecked();
});

test('check 10: an added kit is in Backlog and opens offline', async ({ page, context }) => {
  await openApp(page);
  await addCatalogKit(page, 'Pocket Halcyon');
  await context.setOffline(true);

  await tapTab(page, 'Collection');
  await tapTab(page, 'Backlog');
  await getKitCard(page, 'Pocket Halcyon').filter({ hasText: 'parts' }).tap();
  await tapButton(page, /Head/);

  await expect(page.getByRole('checkbox', { name: /^\w+-\d+ cut$/ }).first()).toBeVisible();
});

test('a kit found through a typo stays visible offline after a restart', async ({ page }) => {
  await openApp(page);
  await searchCatalog(page, 'halcyonn');
  await expect(getVisibleText(page, 'Results')).toBeVisible();
  await page.route(SEARCH_URL, route => route.abort('internetdisconnected'));
  await restartApp(page);

  await searchCatalog(page, 'halcyonn');

  await expect(getVisibleText(page, OFFLINE_MESSAGE)).toBeVisible();
  await expect(getCatalogCard(page, 'Bastion Prime')).toBeHidden();
  await expect(getCatalogCard(page, 'Pocket Halcyon')).toBeVisible();
});

test('the catalog recovers when the connection returns', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);
  await searchCatalog(page, 'vesper');
  await expect(getVisibleText(page, OFFLINE_MESSAGE)).toBeVisible();

  await context.setOffline(false);

  await expect(getCatalogCard(page, 'Vesper Lancer')).toBeVisible();
});

test('a request that never answers ends in a retry banner', async ({ page }) => {
  await page.route(SEARCH_URL, () => {}, { times: 1 });
  await openApp(page);
  await tapTab(page, 'Catalog');
  await expect(getVisibleText(page, /took too long/)).toBeVisible({ timeout: 20_000 });

  await tapButton(page, 'Retry');

  await expect(getCatalogCard(page, 'Bastion Prime')).toBeVisible();
});

test('scrolling to the end appends the next page', async ({ page }) => {
  const kits = Array.from({ length: 45 }, (_value, index) => ({
    catalogId: `frame-${index + 1}`,
    name: `Frame ${index + 1}`,
    grade: 'HG',
    scale: null,
    sectionCount: 0,
  }));
  await page.route(SEARCH_URL, route => {
    const parameters = new URL(route.request().url()).searchParams;
    const offset = Number(parameters.get('offset'));
    return route.fulfill({ json: kits.slice(offset, offset + Number(parameters.get('limit'))) });
  });
  await openApp(page);
  await tapTab(page, 'Catalog');
  await getCatalogCard(page, 'Frame 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(getCatalogCard(page, 'Frame 45')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a sign-in page in place of an image adds nothing', async ({ page }) => {
  await page.route(IMAGE_URL, route =>
    route.fulfill({ contentType: 'text/html', body: 'Sign in' }),
  );
  await openApp(page);
  await tapTab(page, 'Catalog');

  await tapAddButton(page, 'Cinder Jackal');

  await expect(getVisibleText(page, /is not a readable image/)).toBeVisible();
  await tapButton(page, 'Cancel');
  await tapTab(page, 'Collection');
  await expect(page.getByRole('tab', { name: 'Backlog 0' })).toBeVisible();
});

test('adding a kit contacts only the catalog server', async ({ page }) => {
  const origins = new Set<string>();
  page.on('request', request => {
    if (request.url().startsWith('http')) origins.add(new URL(request.url()).origin);
  });

  await openApp(page);
  await addCatalogKit(page, 'Little Ember Ronin');

  expect(origins).toEqual(new Set([E2E_PREVIEW_URL, E2E_API_URL]));
});
