import { openApp, tapTab } from '../support/actions';
import { addCatalogKit, getCatalogCard } from '../support/catalog';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

test('results', async ({ page }) => {
  await openApp(page);
  await tapTab(page, 'Catalog');
  await addCatalogKit(page, 'Halcyon Mk-II');
  await captureScreen(page, 'catalog-results');
  await getCatalogCard(page, 'Halcyon Mk-II').tap();
  await captureScreen(page, 'catalog-preview');
});
