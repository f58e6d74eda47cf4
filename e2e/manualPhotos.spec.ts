import type { Page } from '@playwright/test';

import { getButton, getCheckbox, openApp, restartApp, tapButton, tapTab } from './support/actions';
import { chooseKitMenuItem, getCollectionCard } from './support/collection';
import {
  choosePhotos,
  type Colour,
  createPhoto,
  expectCropColours,
  expectHeading,
  expectPageCounter,
  listStoredFiles,
  openManual,
  openManualFromHub,
} from './support/manual';
import { expect, test } from './support/test';
import { dragFingers, swipe } from './support/touch';

const RED: Colour = [220, 30, 30];
const GREEN: Colour = [30, 160, 60];
const BLUE: Colour = [30, 60, 220];
const YELLOW: Colour = [240, 210, 40];
const ROW_HEIGHT = 82;

async function addTwoPhotos(page: Page) {
  await openManual(page, 'collection');
  await choosePhotos(page, [createPhoto('1.png', RED, GREEN), createPhoto('2.png', BLUE, YELLOW)]);
  await expectPageCounter(page, 'Page 1 of 2');
}

/** The points are fractions of the page. */
function dragOnPage(page: Page, start: [number, number], end: [number, number]) {
  return dragFingers(page.getByTestId('crop-canvas').getByTestId('page-crop'), [start, end]);
}

async function saveStep(page: Page, stepNo: number) {
  await tapButton(page, 'Save step');
  await expectHeading(page, `New step ${stepNo + 1}`);
}

async function openPageList(page: Page) {
  await tapButton(page, 'Contents');
  await tapButton(page, 'Edit pages');
}

test('photos become steps that open after a restart', async ({ page }) => {
  await addTwoPhotos(page);
  await tapButton(page, 'Make steps');
  await dragOnPage(page, [0.1, 0.55], [0.9, 0.95]);
  await getCheckbox(page, 'A-1').tap();
  await saveStep(page, 1);
  await tapButton(page, 'Next page');
  await dragOnPage(page, [0.1, 0.4], [0.9, 0.8]);
  await saveStep(page, 2);

  await restartApp(page);
  await openManualFromHub(page);
  await tapTab(page, 'Steps');

  await expect(page.getByRole('listitem', { name: 'A-1, cut and cleaned' })).toBeVisible();
  await expectCropColours(page, [
    [0.5, 0.05, GREEN],
    [0.5, 0.95, GREEN],
  ]);
  await tapButton(page, 'Next');
  await expectCropColours(page, [
    [0.5, 0.22, BLUE],
    [0.5, 0.28, YELLOW],
  ]);
});

test('a corner handle resizes the crop', async ({ page }) => {
  await addTwoPhotos(page);
  await tapButton(page, 'Make steps');
  await dragOnPage(page, [0.2, 0.2], [0.5, 0.5]);

  await dragOnPage(page, [0.5, 0.5], [0.8, 0.7]);

  const pageBox = (await page.getByTestId('crop-canvas').getByTestId('page-crop').boundingBox())!;
  const cropBox = (await page.getByTestId('selected-crop').boundingBox())!;
  expect(cropBox.width / pageBox.width).toBeCloseTo(0.6, 1);
  expect(cropBox.height / pageBox.height).toBeCloseTo(0.5, 1);
});

test('a step shows the same drawing after its page is rotated', async ({ page }) => {
  await openManual(page, 'manual');
  await tapButton(page, 'Next');
  await openPageList(page);

  await tapButton(page, 'Rotate page 2');
  await tapButton(page, 'Go back');

  // Step 2 is the top half of its page: maroon on the left, green on the right.
  await expectCropColours(page, [
    [0.1, 0.1, [128, 0, 0]],
    [0.1, 0.9, [0, 128, 0]],
  ]);
});

test('dragging a page reorders the manual', async ({ page }) => {
  await openManual(page, 'manual');
  await openPageList(page);

  await swipe(getButton(page, 'Reorder Page 1'), { y: 2 * ROW_HEIGHT, isLongPress: true });

  await expect(getButton(page, 'Page 3, Step 1')).toBeVisible();
  await tapButton(page, 'Go back');
  await expectPageCounter(page, 'Page 3 of 4');
});

test('deleting the kit removes every file', async ({ page }) => {
  await addTwoPhotos(page);
  await expect.poll(() => listStoredFiles(page)).toHaveLength(4);
  await openApp(page);
  await tapTab(page, 'Collection');
  await tapTab(page, 'In progress');

  await chooseKitMenuItem(page, 'Halcyon Mk-II', 'Delete');
  await tapButton(page, 'Delete');

  await expect(getCollectionCard(page, 'Halcyon Mk-II')).toHaveCount(0);
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});
