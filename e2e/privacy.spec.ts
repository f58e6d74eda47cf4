import { E2E_API_URL, E2E_PREVIEW_URL } from '../dev/scripts/e2eSettings';
import { getButton, getVisibleText, openApp, tapButton, tapTab } from './support/actions';
import { addCatalogKit } from './support/catalog';
import { getCollectionCard } from './support/collection';
import { expect, test } from './support/test';

const KIT_NAME = 'Pocket Halcyon';

/** The preview's own code comes from its origin, and stored photos are blob URLs. */
function isLocalUrl(url: string) {
  return url.startsWith(E2E_PREVIEW_URL) || url.startsWith('blob:');
}

test('a full build contacts only the catalog, and only while it is used', async ({ page }) => {
  const requests: string[] = [];
  page.context().on('request', request => {
    if (!isLocalUrl(request.url())) requests.push(`${request.method()} ${request.url()}`);
  });

  await openApp(page);
  await tapTab(page, 'Settings');
  await tapTab(page, 'Collection');
  const requestsBeforeCatalog = requests.splice(0);

  await addCatalogKit(page, KIT_NAME);
  await tapTab(page, 'Collection');
  const catalogRequests = requests.splice(0);

  await getCollectionCard(page, KIT_NAME).tap();
  await tapButton(page, 'Start build');
  await tapButton(page, 'Manual');
  await expect(page.getByRole('tab', { name: 'Steps' })).toBeVisible();
  await tapButton(page, 'Go back');
  await tapButton(page, /^Resume/);
  const sectionCount = Number(
    (await getVisibleText(page, /section 1 of/).innerText()).split(' ').at(-1),
  );
  for (let sectionNo = 1; sectionNo <= sectionCount; sectionNo += 1) {
    await tapButton(page, 'Mark all cut');
    await tapButton(page, 'Mark section done');
    await tapButton(page, sectionNo < sectionCount ? /^Next/ : 'Complete build');
  }
  await expect(getButton(page, 'Done')).toBeVisible();

  expect(requestsBeforeCatalog).toEqual([]);
  expect(catalogRequests).not.toEqual([]);
  expect(catalogRequests.filter(request => !request.startsWith(`GET ${E2E_API_URL}/`))).toEqual([]);
  expect(requests).toEqual([]);
});
