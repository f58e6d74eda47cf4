import type { Page } from '@playwright/test';

import { openApp } from './actions';

/** Opens Build Detail for the most recently active build of `scenario`. */
export async function openBuildDetail(page: Page, scenario: string) {
  await openApp(page, scenario);
  await page.getByTestId('kit-card').first().tap();
}
