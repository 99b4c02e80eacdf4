import type { Page } from '@playwright/test';
import { getButton } from './browser';
import { test as browserTest, expect } from './browser-test';
import { createTestTeam } from './chat';

/** The browser `test`, with a team of `athlete` and a coach. */
export const test = browserTest.extend({
  team: async ({ server, athlete }, provide) => provide(await createTestTeam(server, [athlete])),
});

/** The bubble of a message that the server has stored. */
export function getMessage(page: Page, text: string) {
  return page.getByTestId('message-list').getByRole('button', { name: `: ${text},` });
}

export async function typeAndSend(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill(text);
  await getButton(page, 'Send').click();
}

export async function attachPhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach a photo').click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export { expect };
