import { getCheckbox, openApp, tapButton, tapTab } from '../support/actions';
import { openBuildDetail } from '../support/builds';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

test('batch', async ({ page }) => {
  await openBuildDetail(page, 'flaggedParts');
  await captureScreen(page, 'build-detail-notes');
  await tapButton(page, 'Batch');
  await tapButton(page, 'Close');
  await captureScreen(page, 'batch-empty');
  await tapButton(page, 'Choose sections');
  await getCheckbox(page, 'Right Leg').tap();
  await getCheckbox(page, 'Left Leg').tap();
  await captureScreen(page, 'batch-chooser');
  await tapButton(page, 'List 24 parts');
  await captureScreen(page, 'batch');
});

test('find a part', async ({ page }) => {
  await openBuildDetail(page, 'flaggedParts');
  await tapButton(page, 'Find a part');
  await captureScreen(page, 'part-search-blank');
  await page.getByLabel('Part label').fill('z9');
  await captureScreen(page, 'part-search-no-match');
  await page.getByLabel('Part label').fill('b1');
  await captureScreen(page, 'part-search');
  await tapButton(page, 'Right Leg ×1 · Not cut');
  await captureScreen(page, 'section-parts-highlighted');
});

test('runners', async ({ page }) => {
  await openBuildDetail(page, 'flaggedParts');
  await tapButton(page, 'Runners');
  await captureScreen(page, 'runners');
  await tapButton(page, 'B-15 · Partly cut');
  await captureScreen(page, 'part-sheet');
  await tapButton(page, 'Close');
  await tapButton(page, /^B-14/);
  await captureScreen(page, 'part-sheet-flagged');
});

test('flagged parts', async ({ page }) => {
  await openBuildDetail(page, 'flaggedParts');
  await tapButton(page, 'Missing or broken');
  await captureScreen(page, 'defects');
  await tapButton(page, /^B-14/);
  await captureScreen(page, 'defect-sheet');
  await tapButton(page, 'Remove flag');
  for (const label of [/^B-7/, /^E-7/]) {
    await tapButton(page, label);
    await tapButton(page, 'Remove flag');
  }
  await captureScreen(page, 'defects-empty');
});

test('a section whose parts are all hidden', async ({ page }) => {
  await openBuildDetail(page, 'flaggedParts');
  await tapButton(page, /^Body/);
  await tapButton(page, 'Hide finished parts');
  await captureScreen(page, 'section-parts-all-hidden');
});

test('a section without parts', async ({ page }) => {
  await openApp(page, 'emptySection');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'section-parts-empty');
});

test('a kit without parts', async ({ page }) => {
  await openBuildDetail(page, 'noPartList');
  await captureScreen(page, 'build-detail-no-parts');
});

test('a backlog kit with long names', async ({ page }) => {
  await openApp(page, 'longNames');
  await tapTab(page, 'Collection');
  await page.getByRole('button', { name: /^Halcyon/ }).tap();
  await tapButton(page, 'Runners');
  await captureScreen(page, 'runners-long-names');
  await tapButton(page, /^SB9A-99/);
  await captureScreen(page, 'part-sheet-long-names');
  await tapButton(page, /^Right Shoulder/);
  await captureScreen(page, 'section-parts-read-only');
});
