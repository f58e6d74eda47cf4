import type { Page } from '@playwright/test';

import { getCheckbox, restartApp, tapButton, tapTab } from './support/actions';
import {
  type Colour,
  expectCropColours,
  expectHeading,
  expectPageCounter,
  getCurrentCrop,
  openManual,
  openManualFromHub,
} from './support/manual';
import { expect, test } from './support/test';
import { doubleTap, dragFingers } from './support/touch';

const RED: Colour = [255, 0, 0];
const MAROON: Colour = [128, 0, 0];
const AQUA: Colour = [0, 255, 255];
const FUCHSIA: Colour = [255, 0, 255];
const PURPLE: Colour = [128, 0, 128];
const TEAL: Colour = [0, 128, 128];
const MAX_SCALE = 4;

function getCanvas(page: Page) {
  return page.getByTestId('manual-canvas');
}

async function getCropWidth(page: Page) {
  return (await getCurrentCrop(page).boundingBox())!.width;
}

function swipeCanvas(page: Page, startX: number, endX: number) {
  return dragFingers(getCanvas(page), [
    [startX, 0.5],
    [endX, 0.5],
  ]);
}

function pinchOut(page: Page) {
  return dragFingers(
    getCanvas(page),
    [
      [0.4, 0.5],
      [0.25, 0.5],
    ],
    [
      [0.6, 0.5],
      [0.75, 0.5],
    ],
  );
}

async function openPages(page: Page, scenario = 'manual') {
  await openManual(page, scenario);
  await tapTab(page, 'Pages');
  await expectCropColours(page, [[0.25, 0.25, RED]]);
}

test('check 11: step 3 shows its crop, and Go to parts opens its section', async ({ page }) => {
  await openManual(page, 'manual');
  await tapTab(page, 'Steps');
  await tapButton(page, 'Next');
  await tapButton(page, 'Next');

  await expectHeading(page, 'Step 3 of 3');
  // The crop is x=0.3, y=0.45, w=0.5, h=0.25, so the page's centre lies at (0.4, 0.2) inside it.
  await expectCropColours(page, [
    [0.39, 0.19, AQUA],
    [0.41, 0.19, FUCHSIA],
    [0.39, 0.21, PURPLE],
    [0.41, 0.21, TEAL],
  ]);
  const crop = (await getCurrentCrop(page).boundingBox())!;
  expect(crop.width).toBeCloseTo((await getCanvas(page).boundingBox())!.width, 0);
  expect(crop.width / crop.height).toBeCloseTo(1.5, 1);

  await tapButton(page, 'Go to parts');
  await expectHeading(page, 'Left Leg');
  await expect(getCheckbox(page, 'A-4 cut')).toBeVisible();
});

test('reopens on the last step after a restart', async ({ page }) => {
  await openManual(page, 'manual');
  await tapButton(page, 'Next');
  await expectCropColours(page, [[0.25, 0.5, MAROON]]);

  await restartApp(page);
  await openManualFromHub(page);

  await expectHeading(page, 'Step 2 of 3');
  await expectCropColours(page, [[0.25, 0.5, MAROON]]);
});

test('reopens on the last page after a restart', async ({ page }) => {
  await openPages(page);
  await page.getByRole('radio', { name: 'Page 3' }).tap();
  await expectCropColours(page, [[0.25, 0.25, AQUA]]);

  await restartApp(page);
  await openManualFromHub(page);

  await expectHeading(page, 'Page 3');
  await expectCropColours(page, [[0.25, 0.25, AQUA]]);
});

test('a pinch zooms in', async ({ page }) => {
  await openPages(page);
  const fittedWidth = await getCropWidth(page);

  await pinchOut(page);

  await expect.poll(() => getCropWidth(page)).toBeGreaterThan(1.5 * fittedWidth);
});

test('a double tap zooms in, and another zooms out', async ({ page }) => {
  await openPages(page);
  const fittedWidth = await getCropWidth(page);

  await doubleTap(getCanvas(page));
  await expect.poll(() => getCropWidth(page)).toBeCloseTo(MAX_SCALE * fittedWidth, 0);
  await doubleTap(getCanvas(page));
  await expect.poll(() => getCropWidth(page)).toBeCloseTo(fittedWidth, 0);
});

test('a tap hides the page counter', async ({ page }) => {
  await openPages(page);

  await getCanvas(page).tap();

  await expect(page.getByText('Page 1 of 4')).toBeHidden();
});

test('a short, slow swipe turns to the next step', async ({ page }) => {
  await openManual(page, 'manual');
  await expectCropColours(page, [[0.5, 0.5, RED]]);

  await swipeCanvas(page, 0.7, 0.4);

  await expectHeading(page, 'Step 2 of 3');
  await expectCropColours(page, [[0.25, 0.5, MAROON]]);
});

test('swiping back works after zooming and swiping forward', async ({ page }) => {
  await openPages(page);
  await pinchOut(page);

  // The first drag pans to the edge of the zoomed page, and the second turns it.
  await swipeCanvas(page, 0.9, 0.1);
  await swipeCanvas(page, 0.9, 0.1);
  await expectPageCounter(page, 'Page 2 of 4');
  await expectCropColours(page, [[0.25, 0.25, MAROON]]);
  await swipeCanvas(page, 0.1, 0.9);

  await expectPageCounter(page, 'Page 1 of 4');
  await expectCropColours(page, [[0.25, 0.25, RED]]);
});

test('holds three full-size images of a 300-page manual', async ({ page }) => {
  await openPages(page, 'largeManual');

  await tapButton(page, 'Next');
  await tapButton(page, 'Next');

  await expectPageCounter(page, 'Page 3 of 300');
  await expect(page.getByTestId('page-image')).toHaveCount(3);
});

test('gives the page nearly the whole height in landscape', async ({ page }) => {
  await openPages(page);
  await tapButton(page, 'Next');

  await page.setViewportSize({ width: 844, height: 390 });

  await expectCropColours(page, [[0.25, 0.25, MAROON]]);
  expect((await getCurrentCrop(page).boundingBox())!.height).toBeGreaterThan(0.9 * 390);
});
