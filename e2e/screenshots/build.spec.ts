import { getCheckbox, getKitCard, getVisibleText, openApp, tapButton } from '../support/actions';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

test('hub without builds', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'hub-empty');
});

test('a build in progress', async ({ page }) => {
  await openApp(page, 'collection');
  await captureScreen(page, 'hub');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'section-parts');
  await tapButton(page, 'Go back');
  await captureScreen(page, 'build-detail');
  await tapButton(page, 'Build menu');
  await captureScreen(page, 'build-menu');
  await tapButton(page, 'Reset progress');
  await captureScreen(page, 'build-reset-dialog');
});

test('a paused build with long names', async ({ page }) => {
  await openApp(page, 'longNames');
  await captureScreen(page, 'hub-long-names');
  await page.getByTestId('kit-card').tap();
  await captureScreen(page, 'build-detail-long-names');
  await tapButton(page, /^Resume/);
  await captureScreen(page, 'section-parts-long-names');
});

test('a failed tick', async ({ page }) => {
  await openApp(page, 'collection', 'failingWrites');
  await getKitCard(page, 'Vesper Lancer').tap();
  await tapButton(page, /^Resume/);
  await getCheckbox(page, 'A-3 cut').tap();
  await expect(getVisibleText(page, /Couldn’t save/)).toBeVisible();
  await captureScreen(page, 'section-parts-failed-write');
});

test('an undo', async ({ page }) => {
  await openApp(page, 'collection');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Mark all cut');
  await captureScreen(page, 'section-parts-undo');
});

test('a failed read', async ({ page }) => {
  await openApp(page, 'failingReads');
  await captureScreen(page, 'hub-failed-read');
});
