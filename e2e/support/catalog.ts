import { expect, type Page } from '@playwright/test';

import { getKitCard, getVisibleText, tapTab } from './actions';

const DOWNLOAD_TIMEOUT_MS = 30_000;

export async function searchCatalog(page: Page, text: string) {
  await tapTab(page, 'Catalog');
  await page.getByRole('textbox', { name: 'Search catalog' }).fill(text);
}

/** An inactive tab stays in the page, so this ignores the cards of Hub and Collection. */
export function getCatalogCard(page: Page, kitName: string) {
  return getKitCard(page, kitName).filter({ has: page.getByLabel('Add to backlog') });
}

export function tapAddButton(page: Page, kitName: string) {
  return getCatalogCard(page, kitName).getByRole('button', { name: 'Add to backlog' }).tap();
}

/** Adds a sample kit with its manual to the backlog, from any tab, and stays on Catalog. */
export async function addCatalogKit(page: Page, kitName: string) {
  await searchCatalog(page, kitName);
  await expect(getVisibleText(page, 'Results')).toBeVisible();
  await tapAddButton(page, kitName);
  await expect(getVisibleText(page, `${kitName} added to backlog`)).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
}
