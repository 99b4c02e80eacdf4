import { expectAccessible } from '../../support/accessibility';
import { getButton, openApp } from '../../support/browser';
import { expect, test } from '../../support/browser-test';

test('a second tab cannot open the queue until the first has left the app', async ({
  page,
  context,
  server,
  athlete,
}) => {
  await openApp(page, server, athlete);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  const secondTab = await context.newPage();

  await secondTab.goto(`${server.url}/app/`);
  await expect(secondTab.getByText(/Close any other Muster tab/)).toBeVisible();
  await expectAccessible(secondTab);

  await page.goto('about:blank');
  await getButton(secondTab, 'Retry').click();
  await expect(secondTab.getByRole('heading', { name: 'Today' })).toBeVisible();
});
