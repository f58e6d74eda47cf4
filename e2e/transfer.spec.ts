import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { APIRequestContext, Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { E2E_API_URL, E2E_ENVIRONMENT } from '../dev/scripts/e2eSettings';
import { runCatalogCli } from '../dev/scripts/serverCommands';
import { PROJECT_ROOT } from '../dev/scripts/settings';
import type { KitDocument } from '../src/domain/kitArchive/kitDocument';
import { getKitCard, getVisibleText, openApp, tapButton, tapTab } from './support/actions';
import { addCatalogKit } from './support/catalog';
import { createCsvFile, importFromFile, tapShareButton } from './support/files';
import { expect, test } from './support/test';

const KIT_FILE_PATH = `${PROJECT_ROOT}/test/fixtures/version1/kit.zip`;

async function readKitFile(path: string) {
  const entries = unzipSync(await readFile(path));
  return { entries, kit: JSON.parse(strFromU8(entries['kit.json']!)) as KitDocument };
}

async function createKitFile(kitName: string) {
  const { entries, kit } = await readKitFile(KIT_FILE_PATH);
  const json = JSON.stringify({ ...kit, name: kitName });
  const buffer = Buffer.from(zipSync({ ...entries, 'kit.json': strToU8(json) }));
  return { name: 'kit.zip', mimeType: 'application/zip', buffer };
}

/** Describes a kit file by labels and numbers, because every copy has its own ids. */
async function describeKitFile(path: string) {
  const { kit } = await readKitFile(path);
  const labels = new Map<string, unknown>();
  for (const { id, code } of kit.runners) labels.set(id, code);
  for (const { id, name } of kit.sections) labels.set(id, name);
  for (const { id, pageNo } of kit.pages) labels.set(id, pageNo);
  for (const { id, runnerId, number } of kit.parts) labels.set(id, [labels.get(runnerId), number]);
  const json = JSON.stringify(kit, (key, value: unknown) => {
    if (key === 'id') return undefined;
    return typeof value === 'string' ? (labels.get(value) ?? value) : value;
  });
  return JSON.parse(json) as unknown;
}

/** Shares a backlog kit with its photos, and saves the file to `path`. */
async function shareKit(page: Page, kitName: string, path: string) {
  await tapTab(page, 'Collection');
  await getKitCard(page, kitName).getByRole('button', { name: 'Kit menu' }).tap();
  await tapButton(page, 'Share kit file');
  await (await tapShareButton(page, 'Share with photos')).saveAs(path);
}

async function removeFromCatalog(request: APIRequestContext, kitName: string) {
  const response = await request.get(`${E2E_API_URL}/catalog`, { params: { q: kitName } });
  const summaries = (await response.json()) as { catalogId: string; name: string }[];
  for (const { catalogId } of summaries.filter(({ name }) => name === kitName)) {
    await runCatalogCli(['remove', catalogId], E2E_ENVIRONMENT);
  }
}

test('a shared kit enters the catalog, and reaches another phone unchanged', async ({
  page,
  browser,
  request,
}, testInfo) => {
  test.slow();
  const kitName = `Zephyr ${randomUUID().slice(0, 8)}`;
  const sentPath = testInfo.outputPath('sent.zip');
  const receivedPath = testInfo.outputPath('received.zip');
  await openApp(page);
  await importFromFile(page, await createKitFile(kitName));
  await shareKit(page, kitName, sentPath);

  const otherPhone = await browser.newPage();
  try {
    await runCatalogCli(['import', sentPath], E2E_ENVIRONMENT);
    await openApp(otherPhone);
    await addCatalogKit(otherPhone, kitName);
    await shareKit(otherPhone, kitName, receivedPath);
  } finally {
    await otherPhone.close();
    await removeFromCatalog(request, kitName);
  }

  expect(await describeKitFile(receivedPath)).toEqual(await describeKitFile(sentPath));
});

test('a spreadsheet is imported with the grades that the builder set', async ({ page }) => {
  await openApp(page);
  await importFromFile(page, createCsvFile('stash.csv', ['Scale;Title', '1:100;Tidal Knight']));

  await page.getByRole('radio', { name: 'MG' }).tap();
  await tapButton(page, 'Import 1 kit');

  await expect(getKitCard(page, 'Tidal Knight')).toContainText('MG');
});

test('an exported collection fills the same segments on another phone', async ({
  page,
  browser,
}, testInfo) => {
  test.slow();
  const path = testInfo.outputPath('collection.csv');
  await openApp(page, 'collection');
  await tapTab(page, 'Settings');
  await (await tapShareButton(page, 'Export collection as CSV')).saveAs(path);
  const otherPhone = await browser.newPage();
  await openApp(otherPhone);

  await importFromFile(otherPhone, path);
  await tapButton(otherPhone, 'Import 12 kits');

  for (const segment of ['Backlog 4', 'In progress 3', 'Completed 5']) {
    await expect(getVisibleText(otherPhone, segment)).toBeVisible();
  }
  await otherPhone.close();
});
