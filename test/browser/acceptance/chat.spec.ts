import { BYTES_PER_MEGABYTE } from '@muster/core/api/endpoint';
import { expectAccessible } from '../../support/accessibility';
import { getButton, openApp } from '../../support/browser';
import { createImage } from '../../support/chat';
import { attachPhoto, expect, test } from '../../support/chat-browser-test';

test('9. Chat search', async ({ page, server, athlete, team }) => {
  await team.insertHistory(100);
  await team.postMessage(team.coach, 'Check your ruck weight before Saturday');
  await team.insertHistory(300);
  await openApp(page, server, athlete, '/chat');

  await getButton(page, 'Search messages').click();
  await page.getByRole('textbox', { name: 'Search text' }).fill('ruck');
  await expect(getButton(page, /ruck weight/)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /ruck weight/).click();

  const highlightedMessage = page.getByTestId('highlighted-message');
  await expect(highlightedMessage).toContainText('Check your ruck weight before Saturday');
  await expect(highlightedMessage).toBeInViewport({ ratio: 0.9 });
});

test('10. Photo limit', async ({ page, server, athlete, team }) => {
  await openApp(page, server, athlete, `/chat/${team.id}`);
  const jpeg = await createImage().jpeg().toBuffer();
  await attachPhoto(page, Buffer.concat([jpeg], 12 * BYTES_PER_MEGABYTE));

  await expect(page.getByRole('alert')).toContainText('That photo is 12 MB and the limit is 10 MB');
  await expect(getButton(page, 'Send')).toBeDisabled();
});
