import { getButton, getKitCard, tapButton, tapTab } from '../support/actions';
import { chooseCoverPhoto, chooseKitMenuItem, openSegment } from '../support/collection';
import { expect, test } from '../support/test';
import { swipe } from '../support/touch';
import { captureScreen } from './captureScreen';

const CONFETTI_MS = 1_000;

test('empty segments', async ({ page }) => {
  await openSegment(page, 'Backlog', 'empty');
  await captureScreen(page, 'collection-backlog-empty');
  await tapTab(page, 'In progress');
  await captureScreen(page, 'collection-in-progress-empty');
  await tapTab(page, 'Completed');
  await captureScreen(page, 'collection-completed-empty');
  await tapButton(page, 'Add kit');
  await captureScreen(page, 'collection-add-menu');
});

test('segments with kits', async ({ page }) => {
  await openSegment(page, 'Backlog');
  await swipe(getKitCard(page, 'Halcyon Mk-I'), { x: -150 });
  await captureScreen(page, 'collection-backlog');
  await tapTab(page, 'In progress');
  await captureScreen(page, 'collection-in-progress');
  await tapTab(page, 'Completed');
  await captureScreen(page, 'collection-completed');
  await tapButton(page, 'Sort: Newest first');
  await captureScreen(page, 'collection-sort');
});

test('years of completed builds', async ({ page }) => {
  await openSegment(page, 'Completed', 'longHistory');
  await captureScreen(page, 'collection-long-history');
});

test('collection search', async ({ page }) => {
  await openSegment(page, 'Backlog');
  await tapButton(page, 'Search collection');
  await page.getByLabel('Search your kits').fill('on');
  await captureScreen(page, 'collection-search');
  await page.getByLabel('Search your kits').fill('Nimbus Archer');
  await captureScreen(page, 'collection-search-no-match');
});

test('a completed build and its details', async ({ page }) => {
  await openSegment(page, 'In progress');
  await chooseKitMenuItem(page, 'Halcyon Mk-II', 'Mark completed');
  await page.waitForTimeout(CONFETTI_MS);
  await captureScreen(page, 'build-completed');
  await tapButton(page, 'Done');
  await chooseKitMenuItem(page, 'Halcyon Mk-II', 'Notes and photo');
  await chooseCoverPhoto(page);
  await expect(getButton(page, 'Remove photo')).toBeEnabled();
  await captureScreen(page, 'kit-details');
  await tapButton(page, 'Completion date');
  await captureScreen(page, 'kit-details-calendar');
});

test('a collection with long names', async ({ page }) => {
  await openSegment(page, 'In progress', 'longNames');
  await captureScreen(page, 'collection-long-names');
  await tapButton(page, 'Kit menu');
  await captureScreen(page, 'collection-kit-menu');
  await tapButton(page, 'Mark completed');
  await captureScreen(page, 'build-completed-long-names');
});
