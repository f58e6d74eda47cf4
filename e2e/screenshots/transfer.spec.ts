import type { Page } from '@playwright/test';

import { PROJECT_ROOT } from '../../dev/scripts/settings';
import { getButton, getKitCard, getVisibleText, openApp, tapButton } from '../support/actions';
import { createCsvFile, importFromFile } from '../support/files';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

const KIT_FILE_PATH = `${PROJECT_ROOT}/test/fixtures/version1/kit.zip`;

const STASH = createCsvFile('My-Stash.csv', [
  'Scale,Title,Brand,Bought on',
  '1:144,Ironwood Sentinel,Northlight,2026-01-15',
  '1:100,Halcyon Mk-II,Northlight,2026-02-03',
  '1:144,Vesper Lancer,Northlight,',
  '1:144,Halcyon Mk-II Full Armour Orbital Assault Type with Twin Boosters (Clear Colour),,',
  '1:60,Bastion Prime,Northlight,',
  'No,Pocket Halcyon,Northlight,',
  '1:100,Onyx Marshal,Northlight,',
]);

const SPREADSHEET = createCsvFile('Builds 2026.csv', [
  'Kit;Grade;Status;Finished',
  'Aurora Striker;HG;Done;01/02/2026',
  ';MG;Done;',
  'Gale Runner;HG;Sold;',
  'Tidal Knight;RG;WIP;',
  'Cinder Warden;RG;Done;last spring',
]);

async function scrollToText(page: Page, text: string) {
  await page
    .getByRole('heading', { name: text, exact: true })
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}

test('a Scalemates export', async ({ page }) => {
  await openApp(page);
  await importFromFile(page, STASH);
  await expect(getButton(page, 'Import 7 kits')).toBeVisible();
  await captureScreen(page, 'import-preview');
  await tapButton(page, 'Name column: Title');
  await captureScreen(page, 'import-column-sheet');
  await tapButton(page, 'Close');
  await tapButton(page, 'Scale 1/144');
  await captureScreen(page, 'import-grade-sheet');
  await page.getByRole('dialog').getByRole('radio', { name: 'HG' }).tap();
  await scrollToText(page, 'Grades');
  await captureScreen(page, 'import-grades');
  await page.getByRole('checkbox', { name: /^Vesper Lancer/ }).tap();
  await captureScreen(page, 'import-selection');
});

test('a spreadsheet with problems', async ({ page }) => {
  await openApp(page);
  await importFromFile(page, SPREADSHEET);
  await expect(getButton(page, 'Choose date order')).toBeVisible();
  await captureScreen(page, 'import-date-question');
  await scrollToText(page, 'Rows to check');
  await captureScreen(page, 'import-problems');
  await tapButton(page, 'Show all 4');
  await captureScreen(page, 'import-problems-sheet');
  await tapButton(page, 'Close');
  await tapButton(page, 'Choose date order');
  await captureScreen(page, 'import-date-dialog');
});

test('a file without a header', async ({ page }) => {
  await openApp(page);
  await importFromFile(page, createCsvFile('list.csv', ['HG;Gale Runner', 'MG;Onyx Marshal']));
  await expect(getButton(page, 'Choose name column')).toBeVisible();
  await captureScreen(page, 'import-no-header');
});

test('a file that was imported before', async ({ page }) => {
  await openApp(page);
  await importFromFile(page, STASH);
  await tapButton(page, 'Import 7 kits');
  await expect(getVisibleText(page, '7 kits imported')).toBeVisible();
  await importFromFile(page, STASH);
  await expect(getButton(page, 'Import 7 kits again')).toBeVisible();
  await captureScreen(page, 'import-repeated');
});

test('a kit file', async ({ page }) => {
  await openApp(page);
  await importFromFile(page, KIT_FILE_PATH);
  await getKitCard(page, 'Example Robot サンプル').getByLabel('Kit menu').tap();
  await tapButton(page, 'Share kit file');
  await expect(getButton(page, 'Share with photos')).toBeVisible();
  await captureScreen(page, 'share-kit-dialog');
});
