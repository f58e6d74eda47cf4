import type { Page } from '@playwright/test';

import { getCheckbox, getVisibleText, openApp, tapButton } from './support/actions';
import { expect, test } from './support/test';
import { swipe } from './support/touch';

async function continueBuild(page: Page, ...scenarios: string[]) {
  await openApp(page, ...scenarios);
  await tapButton(page, 'Continue');
}

/** Finds the centres first, so that nothing is awaited between the taps but the taps themselves. */
async function tapRapidly(page: Page, checkboxNames: string[]) {
  await getCheckbox(page, checkboxNames[0]!).tap({ trial: true });
  const boxes = await Promise.all(checkboxNames.map(name => getCheckbox(page, name).boundingBox()));
  for (const box of boxes) {
    await page.touchscreen.tap(box!.x + box!.width / 2, box!.y + box!.height / 2);
  }
}

test('a long section opens at its first unfinished part', async ({ page }) => {
  await continueBuild(page, 'longSection');

  await expect(getCheckbox(page, 'B-41 cut')).toBeInViewport({ ratio: 1 });
});

test('a scroll gesture that starts on a checkbox ticks nothing', async ({ page }) => {
  await continueBuild(page, 'longSection');

  await swipe(getCheckbox(page, 'B-45 cut'), { y: -250 });

  await expect(getCheckbox(page, 'B-41 cut')).not.toBeInViewport();
  await expect(getVisibleText(page, '139/198 cut')).toBeVisible();
});

test('fast taps are all stored', async ({ page }) => {
  await continueBuild(page, 'longSection');
  const labels = ['B-41', 'B-42', 'B-43', 'B-44', 'B-45', 'B-46', 'B-41', 'B-41', 'B-42'];

  await tapRapidly(
    page,
    labels.map(label => `${label} cut`),
  );

  // Batch shows its chooser after a read, and reads queue behind the pending writes.
  await tapButton(page, 'Go back');
  await tapButton(page, 'Batch');
  await expect(getCheckbox(page, 'Hull')).toBeVisible();
  await continueBuild(page);
  await expect(getVisibleText(page, '144/198 cut')).toBeVisible();
});

test('"Hide finished parts" hides a part once it is cut and cleaned', async ({ page }) => {
  await continueBuild(page, 'collection');
  await tapButton(page, 'Hide finished parts');

  await getCheckbox(page, 'A-12 cleaned').tap();

  await expect(getVisibleText(page, 'Show 3 finished parts')).toBeVisible();
  await expect(getCheckbox(page, 'A-12 cut')).toBeHidden();
});

test('a second tap on a row that is about to be hidden stays on that row', async ({ page }) => {
  await continueBuild(page, 'longSection');
  await tapButton(page, 'Hide finished parts');

  await tapRapidly(page, ['B-41 cut', 'B-41 cleaned', 'B-41 cleaned']);

  await expect(getCheckbox(page, 'B-41 cleaned')).not.toBeChecked();
  await expect(getCheckbox(page, 'B-42 cleaned')).not.toBeChecked();
});

test('"Mark all cut" can be undone', async ({ page }) => {
  await continueBuild(page, 'collection');
  await tapButton(page, 'Mark all cut');
  await expect(getVisibleText(page, '12/12 cut')).toBeVisible();

  await tapButton(page, 'Undo');

  await expect(getVisibleText(page, '7/12 cut')).toBeVisible();
});

test('"Mark section done" can be undone', async ({ page }) => {
  await continueBuild(page, 'collection');
  await tapButton(page, 'Mark section done');
  await expect(getVisibleText(page, 'Done')).toBeVisible();

  await tapButton(page, 'Undo');

  await expect(getVisibleText(page, 'Gathering')).toBeVisible();
});

test('a tick plays one haptic', async ({ page }) => {
  await continueBuild(page, 'collection');

  await getCheckbox(page, 'A-12 cleaned').tap();

  await expect(page.locator('[data-haptic-count="1"]')).toBeAttached();
});

test('the screen stays awake only while parts are shown', async ({ page }) => {
  await continueBuild(page, 'collection');
  await expect(page.locator('[data-keep-awake=true]')).toBeAttached();

  await tapButton(page, 'Go back');

  await expect(page.locator('[data-keep-awake=false]')).toBeAttached();
});
