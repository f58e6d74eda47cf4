import { getButton, getVisibleText, openApp, tapButton, tapTab } from '../support/actions';
import { exportBackup, openRecoveryScreen, pickBackup } from '../support/backups';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

test('settings', async ({ page }) => {
  await openApp(page, 'collection', 'manual');
  await tapTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await getVisibleText(page, 'Display').evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, 'settings-storage');
  await getVisibleText(page, /^Version/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-privacy');
});

test('licences', async ({ page }) => {
  await openApp(page);
  await tapTab(page, 'Settings');
  await tapButton(page, 'Open-source licences');
  await captureScreen(page, 'licenses');
  await tapButton(page, '@hookform/resolvers');
  await captureScreen(page, 'licenses-text');
});

test('restoring a backup', async ({ page }) => {
  await openApp(page, 'collection');
  const backup = await exportBackup(page);
  await openApp(page, 'longNames');
  await tapTab(page, 'Settings');
  await pickBackup(page, backup.subarray(0, 1_000));
  await expect(getButton(page, 'OK')).toBeVisible();
  await captureScreen(page, 'restore-truncated');
  await tapButton(page, 'OK');
  await pickBackup(page, backup);
  await expect(getButton(page, 'Restore')).toBeVisible();
  await captureScreen(page, 'restore-confirmation');
});

for (const [scenario, screenName] of [
  ['corruptDatabase', 'recovery-corrupt'],
  ['newerDatabase', 'recovery-newer-version'],
  ['failedMigration', 'recovery-failed-migration'],
  ['unreadableDatabase', 'recovery-unreadable'],
  ['unfinishedRestore', 'recovery-unfinished-restore'],
] as const) {
  test(`recovery from ${scenario}`, async ({ page }) => {
    await openRecoveryScreen(page, scenario);
    await captureScreen(page, screenName);
  });
}
