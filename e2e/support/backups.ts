import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { tapButton, tapTab } from './actions';

/** Taps a button that shares a file, and returns the file's content. */
export async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await tapButton(page, buttonName);
  return readFile(await (await download).path());
}

export async function exportBackup(page: Page) {
  await tapTab(page, 'Settings');
  return downloadFile(page, 'Export backup');
}

export async function pickBackup(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Restore backup');
  await (await chooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

export async function openRecoveryScreen(page: Page, scenario: string) {
  await page.goto(`/?scenario=collection,${scenario}`);
  await page.getByText('Nothing was deleted or reset.').waitFor({ timeout: 30_000 });
}
