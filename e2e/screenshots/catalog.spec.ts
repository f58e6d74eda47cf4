import type { Page } from '@playwright/test';

import { getVisibleText, openApp, tapTab } from '../support/actions';
import { addCatalogKit, getCatalogCard, searchCatalog, tapAddButton } from '../support/catalog';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

async function openCatalog(page: Page, ...scenarios: string[]) {
  await openApp(page, ...scenarios);
  await tapTab(page, 'Catalog');
}

async function captureWithText(page: Page, text: string | RegExp, screenName: string) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, screenName);
}

test('catalog search', async ({ page }) => {
  await openCatalog(page);
  await captureWithText(page, 'Browse kits', 'catalog-browse');
  await searchCatalog(page, 'h');
  await captureWithText(page, 'Keep typing', 'catalog-hint');
  await searchCatalog(page, 'Quartz Viper');
  await captureWithText(page, 'No kits found', 'catalog-no-results');
});

test('an owned catalog kit', async ({ page, context }) => {
  await openCatalog(page);
  await addCatalogKit(page, 'Halcyon Mk-II');
  await searchCatalog(page, 'halcyon');
  await expect(getCatalogCard(page, 'Pocket Halcyon')).toBeVisible();
  await context.setOffline(true);
  await captureWithText(page, 'Saved results', 'catalog-offline');
  await tapAddButton(page, 'Halcyon Mk-II');
  await captureWithText(page, 'Already in collection', 'catalog-already-owned');
});

test('a catalog kit preview', async ({ page }) => {
  await openCatalog(page);
  await getCatalogCard(page, 'Bastion Prime').tap();
  await captureWithText(page, 'Parts', 'catalog-preview');
  await getVisibleText(page, 'Parts').hover();
  await page.mouse.wheel(0, 1_100);
  await captureScreen(page, 'catalog-preview-sections');
});

test('a catalog kit without a part list', async ({ page }) => {
  await openCatalog(page, 'catalogNameOnly');
  await captureWithText(page, 'No part list yet', 'catalog-name-only');
  await page.getByTestId('kit-card').tap();
  await captureWithText(page, /^Add the kit to keep track/, 'catalog-preview-name-only');
});

test('an incomplete catalog kit', async ({ page }) => {
  await openCatalog(page, 'catalogMalformed');
  await getCatalogCard(page, 'Cinder Jackal').tap();
  await captureWithText(page, /^This kit is incomplete/, 'catalog-preview-incomplete');
});

test('a slow catalog', async ({ page }) => {
  await openCatalog(page, 'catalogSlow');
  await captureScreen(page, 'catalog-loading');
  await expect(getVisibleText(page, /took too long/)).toBeVisible({ timeout: 15_000 });
  await captureScreen(page, 'catalog-timeout');
});

test('a refusing catalog', async ({ page }) => {
  await openCatalog(page, 'catalogCached', 'catalogRefusing');
  await captureWithText(page, 'Saved results', 'catalog-refused');
  await getCatalogCard(page, 'Bastion Prime').tap();
  await captureWithText(page, 'No saved preview', 'catalog-preview-refused');
});

test('a failed next catalog page', async ({ page }) => {
  await openCatalog(page, 'catalogFailingNextPage');
  await searchCatalog(page, 'halcyon');
  await expect(getVisibleText(page, 'Results')).toBeVisible();
  await captureWithText(page, 'Couldn’t load more kits', 'catalog-next-page-failed');
});

test('a catalog download', async ({ page }) => {
  await openCatalog(page, 'catalogSlowDownloads');
  await tapAddButton(page, 'Bastion Prime');
  await expect(getVisibleText(page, /^Page \d+ of/)).toBeVisible({ timeout: 15_000 });
  await captureScreen(page, 'catalog-download');
});
