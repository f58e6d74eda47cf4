import {
  getCheckbox,
  getKitCard,
  getVisibleText,
  openApp,
  restartApp,
  tapButton,
  tapTab,
} from './support/actions';
import { expect, test } from './support/test';

test('check 1: a fresh install has no builds and an empty collection', async ({ page }) => {
  await openApp(page);
  await expect(getVisibleText(page, 'No builds in progress')).toBeVisible();

  await tapButton(page, 'Go to Collection');

  for (const segment of ['Backlog', 'In progress', 'Completed']) {
    await tapTab(page, segment);
    await expect(page.getByRole('tab', { name: `${segment} 0`, selected: true })).toBeVisible();
    await expect(page.getByTestId('kit-card')).toHaveCount(0);
  }
});

test('check 6: Continue reopens section 3 with its ticks after a restart', async ({ page }) => {
  await openApp(page, 'collection');
  await getKitCard(page, 'Bastion Prime').tap();
  await tapButton(page, /^Right Arm/);
  await getCheckbox(page, 'A-9 cut').tap();
  await getCheckbox(page, 'B-4 cleaned').tap();

  await restartApp(page);
  await tapButton(page, 'Continue');

  await expect(getVisibleText(page, 'Bastion Prime · section 3 of 12')).toBeVisible();
  await expect(getCheckbox(page, 'A-9 cut')).toBeChecked();
  await expect(getCheckbox(page, 'B-4 cleaned')).toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});

test('check 7: opening a section ends a pause', async ({ page }) => {
  await openApp(page, 'collection');
  await getKitCard(page, 'Vesper Lancer').tap();
  await tapButton(page, 'Build menu');
  await tapButton(page, 'Pause');
  await expect(getVisibleText(page, 'Paused')).toBeVisible();

  await tapButton(page, /^Legs/);
  await expect(getCheckbox(page, 'A-4 cut')).toBeVisible();
  await tapButton(page, 'Go back');

  await expect(getVisibleText(page, 'Paused')).toBeHidden();
  await tapButton(page, 'Build menu');
  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
});
