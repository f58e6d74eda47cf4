import { unzipSync } from 'fflate';

import {
  getCheckbox,
  getKitCard,
  getVisibleText,
  openApp,
  restartApp,
  tapButton,
  tapTab,
} from './support/actions';
import { downloadFile, exportBackup, openRecoveryScreen, pickBackup } from './support/backups';
import { expect, test } from './support/test';

test('the theme survives a restart', async ({ page }) => {
  await openApp(page);
  await tapTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await restartApp(page);
  await tapTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a backup brings a build to an empty app', async ({ page }) => {
  await openApp(page, 'collection');
  const backup = await exportBackup(page);

  await openApp(page, 'empty');
  await tapTab(page, 'Settings');
  await pickBackup(page, backup);
  await tapButton(page, 'Restore');

  await tapButton(page, 'Continue');
  await expect(getCheckbox(page, 'A-3 cleaned')).toBeChecked();
});

test('a restore warns of newer progress, and takes it back', async ({ page }) => {
  await openApp(page, 'collection');
  const backup = await exportBackup(page);
  await tapTab(page, 'Hub');
  await tapButton(page, 'Continue');
  await getCheckbox(page, 'A-12 cleaned').tap();
  await tapButton(page, 'Go back');
  await tapButton(page, 'Go back');

  await tapTab(page, 'Settings');
  await pickBackup(page, backup);
  await expect(page.getByText('This phone has newer progress on Halcyon Mk-II,')).toBeVisible();
  await tapButton(page, 'Restore');

  await tapButton(page, 'Continue');
  await expect(getCheckbox(page, 'A-12 cleaned')).not.toBeChecked();
});

test('a corrupt database can be exported, and then replaced by a backup', async ({ page }) => {
  await openApp(page, 'collection');
  const backup = await exportBackup(page);

  await openRecoveryScreen(page, 'corruptDatabase');
  await expect(getVisibleText(page, 'Your collection’s file is damaged')).toBeVisible();
  const exported = await downloadFile(page, 'Export database files');
  expect(Object.keys(unzipSync(exported))).toEqual(['sprueline.sqlite']);

  await pickBackup(page, backup);
  await tapButton(page, 'Restore');
  await expect(getVisibleText(page, 'Backup restored')).toBeVisible();
  await restartApp(page);
  await expect(getKitCard(page, 'Vesper Lancer')).toBeVisible();
});
