import { expect, type Page } from '@playwright/test';

import { DOUBLE_TAP_MS } from '../../src/theme/metrics';

/** Opens the preview as a fresh install, or with the named scenarios from `dev/preview`. */
export async function openApp(page: Page, ...scenarios: string[]) {
  await page.goto(scenarios.length > 0 ? `/?scenario=${scenarios.join(',')}` : '/');
  await expect(page.getByRole('tab', { name: 'Hub' })).toBeVisible({ timeout: 30_000 });
}

/** Stands for a force-quit and a launch. The preview's storage is slower than a phone's. */
export async function restartApp(page: Page) {
  await expect(page.locator('html')).toHaveAttribute('data-pending-writes', '0');
  await page.reload();
}

/** Searches the topmost sheet or dialog if one is open, because a builder can reach only that. */
export function getButton(page: Page, name: string | RegExp) {
  const scope = page.locator('body:not(:has([role=dialog]))').or(page.getByRole('dialog').last());
  return scope.getByRole('button', { name, exact: true });
}

/** Waits before the tap, because the app ignores the second half of a double tap. */
export async function tapButton(page: Page, name: string | RegExp) {
  await page.waitForTimeout(DOUBLE_TAP_MS);
  await getButton(page, name).tap();
}

/** Taps a bottom tab or a segment. A segment's count is ignored. */
export function tapTab(page: Page, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}( \\d+)?$`) }).tap();
}

export function getCheckbox(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** Ignores the screens that are mounted but covered. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getKitCard(page: Page, kitName: string) {
  return page
    .getByTestId('kit-card')
    .filter({ visible: true, has: page.getByText(kitName, { exact: true }) });
}
