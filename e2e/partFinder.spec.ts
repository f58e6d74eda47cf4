import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  getButton,
  getCheckbox,
  getKitCard,
  getVisibleText,
  openApp,
  tapButton,
  tapTab,
} from './support/actions';
import { openBuildDetail } from './support/builds';
import { addCatalogKit } from './support/catalog';
import { expect, test } from './support/test';

async function openBatchOfBothLegs(page: Page) {
  await openBuildDetail(page, 'collection');
  await tapButton(page, 'Batch');
  await getCheckbox(page, 'Right Leg').tap();
  await getCheckbox(page, 'Left Leg').tap();
  await tapButton(page, 'List 24 parts');
}

async function searchPart(page: Page, text: string) {
  await tapButton(page, 'Find a part');
  await page.getByRole('textbox', { name: 'Part label' }).fill(text);
}

test('a tick in a batch is stored for each of its sections', async ({ page }) => {
  await openBatchOfBothLegs(page);

  await getCheckbox(page, 'B-15 cut').tap();

  await tapButton(page, 'Go back');
  await expect(getButton(page, 'Right Leg, 11 of 12 cut, Gathering')).toBeVisible();
  await expect(getButton(page, 'Left Leg, 4 of 12 cut, Gathering')).toBeVisible();
});

test('Batch reopens on its selection after a restart', async ({ page }) => {
  await openBatchOfBothLegs(page);
  await expect(getVisibleText(page, '7/24 cut')).toBeVisible();

  await openApp(page);
  await getKitCard(page, 'Halcyon Mk-II').tap();
  await tapButton(page, 'Batch');

  await expect(getVisibleText(page, 'Right Leg, Left Leg')).toBeVisible();
});

test('Resume opens the current section after a batch', async ({ page }) => {
  await openBatchOfBothLegs(page);
  await getCheckbox(page, 'A-13 cut').tap();
  await tapButton(page, 'Go back');

  await tapButton(page, 'Resume Right Leg');

  await expect(getVisibleText(page, 'Halcyon Mk-II · section 6 of 12')).toBeVisible();
});

test('Find a part shows the runner, sections, quantities and tick state', async ({ page }) => {
  await openBuildDetail(page, 'flaggedParts');

  await searchPart(page, 'b15');

  await expect(getButton(page, 'B-15 ×8 · Runner B')).toBeVisible();
  await expect(getButton(page, 'Right Leg ×4 · Cut')).toBeVisible();
  await expect(getButton(page, 'Left Leg ×4 · Not cut')).toBeVisible();
});

test('Find a part opens a section with the part in view', async ({ page }) => {
  await openBuildDetail(page, 'longSection');
  await searchPart(page, 'a70');

  await tapButton(page, /^Hull ×1/);

  await expect(getCheckbox(page, 'A-70 cut')).toBeInViewport({ ratio: 1 });
});

test("Find a part opens Runners at the part's runner", async ({ page }) => {
  await openBuildDetail(page, 'largeKit');
  await searchPart(page, 'r40-1');

  await tapButton(page, 'R40-1 ×1 · Runner R40');

  await expect(page.getByRole('heading', { name: 'Runner R40' })).toBeInViewport();
});

test('Find a part opens a manual step', async ({ page }) => {
  await openApp(page);
  await addCatalogKit(page, 'Halcyon Mk-II');
  await tapTab(page, 'Collection');
  await page.getByRole('button', { name: /^Halcyon Mk-II/ }).tap();
  await searchPart(page, 'b14');
  const stepButton = getButton(page, /^Step \d+$/).first();
  const stepLabel = await stepButton.innerText();

  await stepButton.tap();

  await expect(getVisibleText(page, new RegExp(`^${stepLabel} of `))).toBeVisible();
});

test('Runners tells cut, partly cut and remaining numbers apart', async ({ page }) => {
  await openBuildDetail(page, 'flaggedParts');

  await tapButton(page, 'Runners');

  for (const name of ['A-3 · Cut', 'B-15 · Partly cut', 'B-16 · Left']) {
    await expect(getButton(page, name)).toBeVisible();
  }
});

test('a number on Runners shows where the part goes', async ({ page }) => {
  await openBuildDetail(page, 'flaggedParts');
  await tapButton(page, 'Runners');

  await tapButton(page, 'B-16 · Left');

  await expect(getButton(page, 'Left Leg ×1 · Not cut')).toBeVisible();
});

test('Runners says when a runner is no longer needed', async ({ page }) => {
  await openBuildDetail(page, 'longSection');

  await tapButton(page, 'Runners');

  await expect(getVisibleText(page, 'No longer needed')).toBeVisible();
});

test('a part flagged from its row is shared in a replacement request', async ({ page }) => {
  await openApp(page, 'collection');
  await tapButton(page, 'Continue');
  await tapButton(page, 'B-14 ×1');
  await tapButton(page, 'Flag broken');
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially('Peg snapped');
  await tapButton(page, 'Save flag');
  await tapButton(page, 'Go back');
  await tapButton(page, 'Missing or broken');
  const download = page.waitForEvent('download');

  await tapButton(page, 'Share list');

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toContain('Runner B (Blue)\nB-14 – Broken: Peg snapped');
});
