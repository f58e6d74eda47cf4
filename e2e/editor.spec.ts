import type { Page } from '@playwright/test';

import {
  getButton,
  getCheckbox,
  getKitCard,
  getVisibleText,
  openApp,
  tapButton,
} from './support/actions';
import {
  addRunner,
  getField,
  openBuildEditor,
  openNewKitEditor,
  openSection,
  tapNumber,
  tapRadio,
  typeList,
} from './support/editorActions';
import { expect, test } from './support/test';
import { swipe } from './support/touch';

const KIT_NAME = 'Example Robot';
/** Longer than the editor's write delay and the preview database's export. */
const DRAFT_WRITE_MS = 1_500;

async function startNewKit(page: Page) {
  await openApp(page);
  await openNewKitEditor(page);
  await getField(page, 'Kit name').fill(KIT_NAME);
}

async function createKitOnGrid(page: Page) {
  await startNewKit(page);
  await addRunner(page, 'A', 'White');
  await addRunner(page, 'B', 'Blue');
  await tapButton(page, '+ Right Leg');
  await openSection(page, 'Right Leg');
  await tapNumber(page, 3);
  await tapRadio(page, 'Runner B');
  await tapNumber(page, 14);
  await tapButton(page, 'Go back');
  await tapButton(page, 'Save');
}

async function openRightLegOfNewBuild(page: Page) {
  await createKitOnGrid(page);
  await getKitCard(page, KIT_NAME).tap();
  await tapButton(page, 'Start build');
  await tapButton(page, /^Right Leg,/);
}

test('check 2: a custom kit appears in Backlog', async ({ page }) => {
  await createKitOnGrid(page);

  await expect(page.getByRole('tab', { name: 'Backlog 1', selected: true })).toBeVisible();
  await expect(getKitCard(page, KIT_NAME)).toBeVisible();
});

test('check 3: a repeated runner code blocks the save', async ({ page }) => {
  await startNewKit(page);
  await addRunner(page, 'A');

  await addRunner(page, 'a');

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('Runner code already used');
  await tapButton(page, 'Close');
  await expect(getButton(page, /^Edit runner/)).toHaveCount(1);
});

test('check 4: the parts of a kit made in the editor are listed by runner', async ({ page }) => {
  await openRightLegOfNewBuild(page);

  await expect(getVisibleText(page, /^(Runner \w|\w-\d+)$/)).toHaveText([
    'Runner A',
    'A-3',
    'Runner B',
    'B-14',
  ]);
});

test('check 5: ticking every part of a kit made in the editor offers to complete it', async ({
  page,
}) => {
  await openRightLegOfNewBuild(page);

  for (const name of ['A-3 cut', 'A-3 cleaned', 'B-14 cut', 'B-14 cleaned']) {
    await getCheckbox(page, name).tap();
  }

  await expect(page.getByRole('dialog')).toContainText(/complete/i);
  await tapButton(page, 'Not yet');
  await tapButton(page, 'Go back');
  await expect(getButton(page, 'Right Leg, 2 of 2 cut, Done')).toBeVisible();
  await expect(getVisibleText(page, /100\s?%/).first()).toBeVisible();
});

test('a draft is restored after a reload', async ({ page }) => {
  await startNewKit(page);
  await typeList(page, 'Head: A-1 A-2');
  await tapButton(page, 'Add parts');
  await page.waitForTimeout(DRAFT_WRITE_MS);

  await openApp(page);
  await openNewKitEditor(page);

  await expect(getVisibleText(page, 'Your unsaved draft was restored.')).toBeVisible();
  await expect(getField(page, 'Kit name')).toHaveValue(KIT_NAME);
  await expect(getButton(page, 'Section 1, Head, 2 pieces')).toBeVisible();
});

test('a pasted list is previewed, asked about and added', async ({ page }) => {
  await startNewKit(page);

  await typeList(page, 'Body: B-1 B1⑰ x2\nHead: B17');
  await expect(getVisibleText(page, 'B1-17 ×2')).toBeVisible();
  await tapButton(page, 'B1-7');
  await tapButton(page, 'Add parts');

  await expect(getVisibleText(page, '2 runners · 2 sections · 4 pieces')).toBeVisible();
});

test('a chosen CSV file fills the list', async ({ page }) => {
  await startNewKit(page);
  await tapButton(page, 'Type or paste a list');

  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a CSV file');
  const buffer = Buffer.from('\uFEFFSection;Runner;Part;Qty\r\nBody;PC-002;2;2\r\n');
  await (await fileChooser).setFiles({ name: 'parts.csv', mimeType: 'text/csv', buffer });

  await expect(getVisibleText(page, 'PC-2 ×2')).toBeVisible();
});

test('a section is reordered by its handle', async ({ page }) => {
  await startNewKit(page);
  await tapButton(page, '+ Body');
  await tapButton(page, '+ Head');
  await getButton(page, 'Add manual photos').scrollIntoViewIfNeeded();

  await swipe(getButton(page, 'Reorder section 1'), { y: 90, isLongPress: true });

  await expect(getButton(page, /^Section 1, Head/)).toBeVisible();
});

test('editing a build in progress keeps its ticks and reopens an extended section', async ({
  page,
}) => {
  await openApp(page, 'collection');
  await openBuildEditor(page, 'Vesper Lancer');

  await tapButton(page, /^Section 1,/);
  await tapNumber(page, 42);
  await tapButton(page, 'Go back');
  await tapButton(page, 'Save');

  await tapButton(page, /cut, Gathering$/);
  await expect(getCheckbox(page, 'A-42 cut')).not.toBeChecked();
  await expect(page.getByRole('checkbox', { name: /cut$/ }).first()).toBeChecked();
});
