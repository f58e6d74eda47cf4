import type { Page } from '@playwright/test';

import { PROJECT_ROOT } from '../../dev/scripts/settings';
import { getCheckbox, getKitCard, openApp, tapButton, tapTab } from '../support/actions';
import { addCatalogKit } from '../support/catalog';
import { openManual } from '../support/manual';
import { test } from '../support/test';
import { dragFingers } from '../support/touch';
import { captureScreen } from './captureScreen';

const LANDSCAPE = { width: 844, height: 390 };
const SETTLE_MS = 600;

async function openSampleManual(page: Page) {
  await openApp(page);
  await addCatalogKit(page, 'Halcyon Mk-II');
  await tapTab(page, 'Collection');
  await getKitCard(page, 'Halcyon Mk-II').first().tap();
  await tapButton(page, 'Start build');
  await tapButton(page, /^Right Leg/);
  await tapButton(page, 'Mark all cut');
  await page
    .getByRole('checkbox', { name: /cleaned$/ })
    .first()
    .tap();
  await tapButton(page, 'Manual');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
}

async function captureLandscape(page: Page, screenName: string) {
  const viewport = page.viewportSize()!;
  await page.setViewportSize(LANDSCAPE);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `${PROJECT_ROOT}/screenshots/${screenName}.landscape.png` });
  await page.setViewportSize(viewport);
}

test('reading a manual', async ({ page }) => {
  await openSampleManual(page);
  await captureScreen(page, 'manual-steps');
  await captureLandscape(page, 'manual-steps');
  await tapTab(page, 'Pages');
  await captureScreen(page, 'manual-pages');
  await captureLandscape(page, 'manual-pages');
  await tapButton(page, 'Contents');
  await captureScreen(page, 'manual-contents');
  await captureLandscape(page, 'manual-contents');
  await page.getByRole('textbox', { name: 'Look up a part' }).fill('B-14');
  await captureScreen(page, 'manual-look-up');
});

test('editing a manual', async ({ page }) => {
  await openSampleManual(page);
  await tapButton(page, 'Contents');
  await tapButton(page, 'Edit pages');
  await captureScreen(page, 'manual-page-list');
  await tapButton(page, 'Page 3 menu');
  await captureScreen(page, 'manual-page-menu');
  await tapButton(page, 'Close');
  await tapButton(page, 'Steps');
  await captureScreen(page, 'manual-step-list');
  await tapButton(page, 'Step 2 menu');
  await tapButton(page, 'Edit step');
  await captureScreen(page, 'manual-step-editor');
  await tapButton(page, 'Choose an area');
  await captureScreen(page, 'manual-crop-presets');
  await tapButton(page, 'Close');
  await tapButton(page, /^Section/);
  await captureScreen(page, 'manual-section-sheet');
});

test('a manual without steps', async ({ page }) => {
  await openManual(page, 'manualWithoutSteps');
  await captureScreen(page, 'manual-pages-only');
  await tapButton(page, 'Make steps');
  await captureScreen(page, 'manual-step-editor-new');
  await dragFingers(page.getByTestId('crop-canvas'), [
    [0.2, 0.2],
    [0.7, 0.6],
  ]);
  await getCheckbox(page, 'A-3').tap();
  await tapButton(page, 'Done');
  await captureScreen(page, 'manual-step-discard');
});

test('a manual without pages', async ({ page }) => {
  await openManual(page, 'collection', 'photoPermissionDenied');
  await captureScreen(page, 'manual-empty');
  await tapButton(page, 'Choose from library');
  await captureScreen(page, 'manual-permission-denied');
});

test('a manual whose files are missing', async ({ page }) => {
  await openManual(page, 'manualWithMissingFiles');
  await tapTab(page, 'Pages');
  await captureScreen(page, 'manual-missing-file');
});
