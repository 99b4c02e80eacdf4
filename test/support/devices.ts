import type { Page } from '@playwright/test';
import { getButton } from './browser';

export function getToggle(page: Page, name: string) {
  return page.getByRole('switch', { name });
}

/** Switches a vendor on and answers its consent page in the pop-up. */
export async function connectVendor(page: Page, name: string, answer = 'Allow') {
  const popupPromise = page.waitForEvent('popup');
  await getToggle(page, name).click();
  const popup = await popupPromise;
  const closePromise = popup.waitForEvent('close');
  await getButton(popup, answer).click();
  await closePromise;
}

export async function connectAppleHealth(page: Page, answer = 'Allow') {
  await getToggle(page, 'Apple Health').click();
  await getButton(page, answer).click();
}
