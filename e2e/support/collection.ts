import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { openApp, tapButton, tapTab } from './actions';

export async function openSegment(page: Page, segment: string, scenario = 'collection') {
  await openApp(page, scenario);
  await tapTab(page, 'Collection');
  await tapTab(page, segment);
}

/** Leaves out Hub's cards, which stay in the document behind the Collection tab. */
export function getCollectionCards(page: Page) {
  return page
    .getByTestId('kit-card')
    .filter({ has: page.getByRole('button', { name: 'Kit menu' }) });
}

export function getCollectionCard(page: Page, kitName: string) {
  return getCollectionCards(page).filter({ has: page.getByText(kitName, { exact: true }) });
}

export async function chooseKitMenuItem(page: Page, kitName: string, label: string) {
  await getCollectionCard(page, kitName).getByRole('button', { name: 'Kit menu' }).tap();
  await tapButton(page, label);
}

/** Answers the photo picker with a colour gradient. */
export async function chooseCoverPhoto(page: Page) {
  const image = new PNG({ width: 256, height: 256 });
  for (let index = 0; index < image.width * image.height; index += 1) {
    image.data.set([index % image.width, index / image.width, 200, 255], index * 4);
  }
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a photo');
  const file = { name: 'model.png', mimeType: 'image/png', buffer: PNG.sync.write(image) };
  await (await fileChooser).setFiles(file);
}
