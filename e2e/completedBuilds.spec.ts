import { getButton, getVisibleText, openApp, tapButton, tapTab } from './support/actions';
import {
  chooseCoverPhoto,
  chooseKitMenuItem,
  getCollectionCard,
  openSegment,
} from './support/collection';
import { expect, test } from './support/test';

// The evening of 15 March in Los Angeles is already 16 March in UTC.
test.use({ timezoneId: 'America/Los_Angeles' });
test.beforeEach(({ page }) => page.clock.setSystemTime('2026-03-16T04:30:00Z'));

test("check 8: a confirmed completion moves the build to Completed with today's date", async ({
  page,
}) => {
  await openSegment(page, 'In progress');
  await getCollectionCard(page, 'Vesper Lancer').tap();
  await tapButton(page, 'Resume Torso');
  await tapButton(page, 'Mark section done');
  await tapButton(page, /^Next/);
  await tapButton(page, 'Mark section done');

  await tapButton(page, 'Complete build');
  await tapButton(page, 'Done');

  await expect(page.getByRole('tab', { name: 'Completed 6', selected: true })).toBeVisible();
  await expect(getCollectionCard(page, 'Vesper Lancer')).toContainText('15 Mar 2026 · took 8 days');
});

test('completing a build shows its duration and piece count', async ({ page }) => {
  await openSegment(page, 'In progress');

  await chooseKitMenuItem(page, 'Vesper Lancer', 'Mark completed');

  await expect(getVisibleText(page, 'Build time').locator('..')).toContainText('8 days');
  await expect(getVisibleText(page, 'Pieces').locator('..')).toContainText('11');
});

test('a photo of the finished model becomes its cover', async ({ page }) => {
  await openSegment(page, 'In progress');
  await chooseKitMenuItem(page, 'Vesper Lancer', 'Mark completed');

  await chooseCoverPhoto(page);
  await expect(page.getByRole('img', { name: 'Cover photo' })).toBeVisible();

  await openApp(page);
  await tapButton(page, /Completed/);
  const image = getCollectionCard(page, 'Vesper Lancer').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 256);
});

test('removing the photo restores the drawn cover', async ({ page }) => {
  await openSegment(page, 'Completed');
  await chooseKitMenuItem(page, 'Gale Runner', 'Notes and photo');
  await chooseCoverPhoto(page);

  await tapButton(page, 'Remove photo');
  await tapButton(page, 'Remove');

  await expect(page.getByRole('img', { name: 'Drawn cover' })).toBeVisible();
});

test('notes are there after a restart', async ({ page }) => {
  await openSegment(page, 'Completed');
  await chooseKitMenuItem(page, 'Gale Runner', 'Notes and photo');
  await page.getByRole('textbox', { name: 'Notes' }).pressSequentially('Matte top coat');
  await tapButton(page, 'Go back');
  await getCollectionCard(page, 'Gale Runner').tap();
  await expect(getVisibleText(page, 'Matte top coat')).toBeVisible();

  await openApp(page);
  await tapButton(page, /Completed/);
  await chooseKitMenuItem(page, 'Gale Runner', 'Notes and photo');

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Matte top coat');
});

test('corrected dates change the history', async ({ page }) => {
  await openSegment(page, 'Completed');
  await chooseKitMenuItem(page, 'Aurora Striker', 'Notes and photo');

  await tapButton(page, 'Start date');
  await tapButton(page, 'Previous month');
  await page.getByRole('radio', { name: '20 February 2026' }).tap();
  await tapButton(page, 'Completion date');
  await page.getByRole('radio', { name: '2 March 2026', exact: true }).tap();
  await tapButton(page, 'Go back');

  await expect(getCollectionCard(page, 'Aurora Striker')).toContainText(
    '2 Mar 2026 · took 10 days',
  );
});

test('Build again adds a fresh copy to the backlog', async ({ page }) => {
  await openSegment(page, 'Completed');

  await chooseKitMenuItem(page, 'Gale Runner', 'Build again');

  await expect(page.getByRole('tab', { name: 'Backlog 5' })).toBeVisible();
  await tapTab(page, 'Backlog');
  await getCollectionCard(page, 'Gale Runner').tap();
  await expect(getButton(page, 'Head, 0 of 3 cut, Not started')).toBeVisible();
});

test('Completed describes builds by month and totals by grade', async ({ page }) => {
  await openSegment(page, 'Completed');

  await expect(page.getByRole('img', { name: /^Builds by month/ })).toHaveAccessibleName(
    'Builds by month: 1 in August 2025, 1 in November 2025, 2 in February 2026, 1 in March 2026',
  );
  await expect(page.getByRole('img', { name: 'HG: 2 builds in total' })).toBeVisible();
});
