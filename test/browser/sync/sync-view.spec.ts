import { expectAccessible } from '../../support/accessibility';
import { getButton, openApp, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';

test.beforeEach(async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/morning');
  await page.getByLabel('Sleep, hours').fill('7');
});

test('the sync view says what waits and why, and empties on reconnection', async ({ page }) => {
  await setAirplaneMode(page, true);
  await getButton(page, 'Save').click();

  await getButton(page, /^Offline/).click();

  await expect(page.getByText('1 change waiting')).toBeVisible();
  await expect(page.getByText(/^There is no connection/)).toBeVisible();
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await expectAccessible(page);
  await setAirplaneMode(page, false);
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
});

test('a refused change is flagged on Today, with its reason and a retry', async ({ page }) => {
  const error = { code: 'unprocessable', message: 'That night overlaps another.' };
  await page.route('**/metrics', (route) => route.fulfill({ status: 422, json: { error } }), {
    times: 1,
  });
  await getButton(page, 'Save').click();

  await getButton(page, /^A change could not be synced/).click();
  await expect(page.getByRole('alert')).toHaveText(error.message);
  await getButton(page, 'Discard').click();
  await expectAccessible(page);
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
});
