import { endSubscription } from '../../support/accounts';
import { getButton, openApp } from '../../support/browser';
import { expect, test } from '../../support/browser-test';

test('11. Lapsed subscription', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await endSubscription(server, athlete);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Subscription ended' })).toBeVisible();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeHidden();
});
