import type { Page } from '@playwright/test';
import { getButton } from './browser';

/** Saves the open sheet and waits for it to close. */
export async function saveSheet(page: Page) {
  await getButton(page, 'Save').click();
  await getButton(page, 'Save').waitFor({ state: 'detached' });
}

/** Finds `title` in the visible recipe list and taps it. */
export async function selectRecipe(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Search recipes' }).fill(title);
  await page.getByRole('button', { name: title }).click();
}

export function getCheckbox(page: Page, name: string | RegExp) {
  return page.getByRole('checkbox', { name, exact: true });
}
