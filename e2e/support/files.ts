import type { Download, Page } from '@playwright/test';

import { tapButton, tapTab } from './actions';

/** A path, or a file in memory. */
type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

export function createCsvFile(name: string, lines: string[]): PickedFile {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

/** Picks `file` under "Add kit" > "Import from file", from any tab. */
export async function importFromFile(page: Page, file: PickedFile) {
  await tapTab(page, 'Collection');
  await tapButton(page, 'Add kit');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Import from file');
  await (await fileChooser).setFiles(file);
}

/** Taps a button that opens the share sheet, which is a download in the preview. */
export async function tapShareButton(page: Page, name: string): Promise<Download> {
  const download = page.waitForEvent('download');
  await tapButton(page, name);
  return download;
}
