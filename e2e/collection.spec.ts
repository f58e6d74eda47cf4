import type { Page } from '@playwright/test';

import {
  getButton,
  getKitCard,
  getVisibleText,
  openApp,
  tapButton,
  tapTab,
} from './support/actions';
import {
  chooseKitMenuItem,
  getCollectionCard,
  getCollectionCards,
  openSegment,
} from './support/collection';
import { expect, test } from './support/test';
import { swipe } from './support/touch';

async function swipeOpen(page: Page, kitName: string) {
  await swipe(getCollectionCard(page, kitName), { x: -150 });
}

function getSegment(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true });
}

/** The list recycles its rows, so their order on screen is not their order in the document. */
async function getCardTop(page: Page, kitName: string) {
  return (await getCollectionCard(page, kitName).boundingBox())!.y;
}

async function search(page: Page, text: string) {
  await tapButton(page, 'Search collection');
  await page.getByLabel('Search your kits').fill(text);
}

test('check 12: deleting a kit removes it with its build and progress', async ({ page }) => {
  await openSegment(page, 'In progress');

  await swipeOpen(page, 'Halcyon Mk-II');
  await tapButton(page, 'Delete');
  await expect(page.getByRole('dialog', { name: 'Delete this kit?' })).toBeVisible();
  await tapButton(page, 'Delete');
  await expect(getSegment(page, 'In progress 2')).toBeVisible();

  await openApp(page);
  await expect(getKitCard(page, 'Vesper Lancer')).toBeVisible();
  await expect(getVisibleText(page, 'Halcyon Mk-II')).toHaveCount(0);
});

test('a swipe starts a backlog kit', async ({ page }) => {
  await openSegment(page, 'Backlog');

  await swipeOpen(page, 'Pocket Halcyon');
  await tapButton(page, 'Start build');

  await expect(getButton(page, 'Resume Head')).toBeVisible();
});

test('a swipe outside the backlog offers only Delete', async ({ page }) => {
  await openSegment(page, 'In progress');

  await swipeOpen(page, 'Vesper Lancer');

  await expect(getButton(page, 'Delete')).toBeVisible();
  await expect(getButton(page, 'Start build')).toHaveCount(0);
});

test('a short swipe does not count as a tap', async ({ page }) => {
  await openSegment(page, 'Backlog');

  await swipe(getCollectionCard(page, 'Pocket Halcyon'), { x: -24 });

  await expect(getButton(page, 'Delete')).toHaveCount(0);
  await expect(getButton(page, 'Add kit')).toBeVisible();
});

test('a tap on an open row closes it', async ({ page }) => {
  await openSegment(page, 'Backlog');
  await swipeOpen(page, 'Pocket Halcyon');
  await expect(getButton(page, 'Delete')).toBeVisible();

  await page.touchscreen.tap(60, (await getCardTop(page, 'Pocket Halcyon')) + 40);

  await expect(getButton(page, 'Delete')).toHaveCount(0);
  await expect(getButton(page, 'Add kit')).toBeVisible();
});

test('opening a row closes the row that was open', async ({ page }) => {
  await openSegment(page, 'Backlog');

  await swipeOpen(page, 'Pocket Halcyon');
  await swipeOpen(page, 'Ironwood Sentinel');

  await expect(getButton(page, 'Delete')).toHaveCount(1);
  await tapButton(page, 'Delete');
  await expect(getVisibleText(page, /^Ironwood Sentinel is removed/)).toBeVisible();
});

test('no row is open after a swipe has deleted a kit', async ({ page }) => {
  await openSegment(page, 'Backlog');

  await swipeOpen(page, 'Pocket Halcyon');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete');

  await expect(getCollectionCards(page)).toHaveCount(3);
  await expect(getButton(page, 'Delete')).toHaveCount(0);
});

test('an open row is closed when the list reuses it for another kit', async ({ page }) => {
  await openSegment(page, 'Backlog');
  await swipeOpen(page, 'Pocket Halcyon');

  await tapTab(page, 'Completed');

  await expect(getCollectionCards(page)).toHaveCount(5);
  const leftEdges = await getCollectionCards(page).evaluateAll(cards =>
    cards.map(card => card.getBoundingClientRect().left),
  );
  expect(Math.min(...leftEdges)).toBeGreaterThan(0);
});

test('the kit menu starts a build without a swipe', async ({ page }) => {
  await openSegment(page, 'Backlog');

  await chooseKitMenuItem(page, 'Pocket Halcyon', 'Start build');

  await expect(getButton(page, 'Resume Head')).toBeVisible();
});

test('a link opens its segment each time', async ({ page }) => {
  await openApp(page, 'collection');
  await tapButton(page, /Completed/);
  await tapTab(page, 'Backlog');
  await tapTab(page, 'Hub');

  await tapButton(page, /Completed/);

  await expect(getSegment(page, 'Completed 5')).toHaveAttribute('aria-selected', 'true');
});

test('search finds kits in every segment and names the segment', async ({ page }) => {
  await openSegment(page, 'Backlog');

  await search(page, 'pocket');

  await expect(getCollectionCards(page)).toHaveCount(2);
  await expect(getCollectionCard(page, 'Pocket Halcyon')).toContainText('Backlog');
  await expect(getCollectionCard(page, 'Pocket Bastion')).toContainText('Completed');
});

test('the grade filter narrows a search', async ({ page }) => {
  await openSegment(page, 'Backlog');
  await search(page, 'halcyon');

  await page.getByRole('radio', { name: 'MG' }).tap();

  await expect(getCollectionCards(page)).toHaveText([/Halcyon Mk-II.*In progress/]);
});

test('a search without a match leads to the catalog', async ({ page }) => {
  await openSegment(page, 'Backlog');
  await search(page, 'Nimbus Archer');

  await tapButton(page, 'Look in the catalog');

  await expect(page.getByRole('textbox', { name: 'Search catalog' })).toHaveValue('Nimbus Archer');
});

test('a search from the middle of 2,000 kits shows its first result', async ({ page }) => {
  await openSegment(page, 'Backlog', 'largeCollection');
  await tapButton(page, 'Search collection');
  await swipe(getCollectionCard(page, 'Frame 4'), { y: -350 });
  await expect(getCollectionCard(page, 'Frame 1')).not.toBeInViewport();

  await page.getByLabel('Search your kits').fill('frame 19');

  await expect(getCollectionCard(page, 'Frame 19')).toBeInViewport();
});

test('sorting by name reorders a segment', async ({ page }) => {
  await openSegment(page, 'In progress');
  const isBastionFirst = async () =>
    (await getCardTop(page, 'Bastion Prime')) < (await getCardTop(page, 'Halcyon Mk-II'));
  expect(await isBastionFirst()).toBe(false);

  await tapButton(page, 'Sort: Newest first');
  await page.getByRole('radio', { name: 'Name' }).tap();

  await expect.poll(isBastionFirst).toBe(true);
});
