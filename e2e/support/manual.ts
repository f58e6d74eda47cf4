import { expect, type FileChooser, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { getVisibleText, openApp, tapButton } from './actions';

export type Colour = [red: number, green: number, blue: number];

/** JPEG changes a flat colour by a few levels. */
const COLOUR_TOLERANCE = 12;

/** Opens the manual of the build in progress, from Hub, at its stored position. */
export async function openManualFromHub(page: Page) {
  await tapButton(page, 'Continue');
  await tapButton(page, 'Go back');
  await tapButton(page, 'Manual');
}

export async function openManual(page: Page, ...scenarios: string[]) {
  await openApp(page, ...scenarios);
  await openManualFromHub(page);
}

export function getCurrentCrop(page: Page) {
  return page.getByTestId('current-item').getByTestId('page-crop');
}

export function expectHeading(page: Page, name: string) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export function expectPageCounter(page: Page, text: string) {
  return expect(getVisibleText(page, text)).toBeVisible();
}

/** Checks the colours on screen at points that are given as fractions of the visible crop. */
export function expectCropColours(page: Page, samples: [x: number, y: number, expected: Colour][]) {
  return expect(async () => {
    const clip = (await getCurrentCrop(page).boundingBox())!;
    const { width, height, data } = PNG.sync.read(await page.screenshot({ clip }));
    for (const [x, y, expected] of samples) {
      const offset = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
      const actual = [...data.subarray(offset, offset + 3)];
      const difference = Math.max(
        ...actual.map((level, index) => Math.abs(level - expected[index]!)),
      );
      expect(difference, `colour=${actual} at x=${x}, y=${y}`).toBeLessThan(COLOUR_TOLERANCE);
    }
  }).toPass({ timeout: 10_000 });
}

/** Returns a PNG whose top half and bottom half have one colour each. */
export function createPhoto(name: string, top: Colour, bottom: Colour) {
  const png = new PNG({ width: 600, height: 800 });
  for (let offset = 0; offset < png.data.length; offset += 4) {
    png.data.set([...(offset < png.data.length / 2 ? top : bottom), 255], offset);
  }
  return { name, mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

export async function choosePhotos(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from library');
  await (await fileChooser).setFiles(files);
}

/** Lists the files of kits and imports that the preview's file store holds. */
export function listStoredFiles(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string[]>((resolve, reject) => {
        const opening = indexedDB.open('sprueline-files');
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const request = opening.result.transaction('blobs').objectStore('blobs').getAllKeys();
          request.onsuccess = () =>
            resolve(request.result.map(String).filter(path => /^(kits|temporary)\//.test(path)));
          opening.result.close();
        };
      }),
  );
}
