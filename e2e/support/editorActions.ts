import { expect, type Page } from '@playwright/test';

import { getKitCard, tapButton, tapTab } from './actions';

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function tapRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).tap();
}

export async function openNewKitEditor(page: Page) {
  await tapTab(page, 'Collection');
  await page.getByRole('button', { name: 'Add kit', exact: true }).first().tap();
  await tapButton(page, 'Create custom kit');
  await expect(getField(page, 'Kit name')).toBeVisible();
}

/** Opens the editor from the Hub card of a build in progress. */
export async function openBuildEditor(page: Page, kitName: string) {
  await getKitCard(page, kitName).tap();
  await tapButton(page, 'Build menu');
  await tapButton(page, 'Edit kit');
  await expect(getField(page, 'Kit name')).toHaveValue(kitName);
}

export async function addRunner(page: Page, code: string, colour?: string) {
  await tapButton(page, 'Add runner');
  await getField(page, 'Runner code').fill(code);
  if (colour) await tapRadio(page, colour);
  await tapButton(page, 'Save runner');
}

export function openSection(page: Page, name: string) {
  return tapButton(page, new RegExp(`^Section \\d+, ${name},`));
}

export function tapNumber(page: Page, number: number) {
  return tapButton(page, new RegExp(`^Number ${number}\\b`));
}

export async function typeList(page: Page, text: string) {
  await tapButton(page, 'Type or paste a list');
  await getField(page, 'Part list').fill(text);
}
