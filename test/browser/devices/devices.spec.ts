import { expectAccessible } from '../../support/accessibility';
import { createAthlete, getToday } from '../../support/athlete';
import { DEV_WEB_DIRECTORY, getButton, openApp, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { connectAppleHealth, connectVendor, getToggle } from '../../support/devices';
import { completeOnboarding } from '../../support/onboarding';
import { startTestServer } from '../../support/server';
import { linkVendor } from '../../support/vendors';

const SCORE_RING = { name: /^Readiness \d+/ };

test.beforeEach(({ server }) => server.vendorStandIns.whoop.rateLimiter.reset());

for (const name of ['WHOOP', 'Garmin']) {
  test(`connecting ${name} gives Today a score`, async ({ page, server, athlete }) => {
    await openApp(page, server, athlete);
    await getButton(page, 'Devices').click();

    await connectVendor(page, name);

    await expect(page.getByText(/Last sync today .* \d+ days/)).toBeVisible();
    await expectAccessible(page);
    await getButton(page, 'Back').click();
    await expect(page.getByRole('img', SCORE_RING)).toBeVisible();
  });
}

test('a vendor can be connected during onboarding', async ({ page, server }) => {
  await openApp(page, server, await createAthlete(server, { sex: null }));

  await completeOnboarding(page, async () => {
    if (await getButton(page, 'Go to Today').isVisible()) await connectVendor(page, 'WHOOP');
  });

  await expect(page.getByRole('img', SCORE_RING)).toBeVisible();
});

test('a vendor that the server is not set up for says so', async ({ page }) => {
  const environment = { WHOOP_CLIENT_ID: '', WHOOP_CLIENT_SECRET: '', WHOOP_API_URL: '' };
  const server = await startTestServer({ environment, webDirectory: DEV_WEB_DIRECTORY });
  try {
    await openApp(page, server, await createAthlete(server), '/devices');

    await expect(page.getByTestId('source-whoop')).toContainText(/Unavailable.*not set up/);
    await expect(getToggle(page, 'WHOOP')).toBeDisabled();
    await expectAccessible(page);
  } finally {
    await page.goto('about:blank');
    await server.stop();
  }
});

test('refusing consent leaves the vendor switched off', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/devices');

  await connectVendor(page, 'WHOOP', 'Deny');

  await expect(page.getByText('WHOOP was not connected')).toBeVisible();
  await expect(getToggle(page, 'WHOOP')).not.toBeChecked();
});

test('connecting a vendor without signal says so', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/devices');
  await getToggle(page, 'WHOOP').waitFor();
  await setAirplaneMode(page, true);

  await getToggle(page, 'WHOOP').click();

  await expect(page.getByTestId('source-whoop')).toContainText('Muster could not be reached');
});

test("disconnecting can delete the source's data", async ({ page, server, athlete }) => {
  await linkVendor(server, athlete, 'whoop');
  await openApp(page, server, athlete, '/devices');

  await getToggle(page, 'WHOOP').click();
  await expectAccessible(page);
  await getButton(page, 'Disconnect and delete data').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getToggle(page, 'WHOOP')).not.toBeChecked();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('img', { name: 'Readiness unknown' })).toBeVisible();
});

async function linkAndRevokeWhoop(server, athlete) {
  server.vendorStandIns.whoop.oauth.revokeTokens(await linkVendor(server, athlete, 'whoop'));
  await athlete.request('POST', '/device-links/whoop/pulls', { since: getToday() });
}

test('a revoked link asks on Today to reconnect', async ({ page, server, athlete }) => {
  await linkAndRevokeWhoop(server, athlete);
  await openApp(page, server, athlete);

  const popupPromise = page.waitForEvent('popup');
  await getButton(page, 'Reconnect: WHOOP').click();
  await getButton(await popupPromise, 'Allow').click();

  await expect(page.getByText('Reconnect WHOOP')).toBeHidden();
});

test('Apple Health gives a score without signal', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete);
  await getButton(page, 'Devices').click();
  await setAirplaneMode(page, true);

  await connectAppleHealth(page);

  await getButton(page, 'Back').click();
  await expect(page.getByRole('img', SCORE_RING)).toBeVisible();
});

test('a denial shows on Today, beside another problem, until it is dismissed', async ({
  page,
  server,
  athlete,
}) => {
  await linkAndRevokeWhoop(server, athlete);
  await openApp(page, server, athlete, '/devices');
  await connectAppleHealth(page, 'Deny');
  await getButton(page, 'Back').click();
  await expect(page.getByText('Reconnect WHOOP')).toBeVisible();
  await expect(page.getByText('Apple Health access denied')).toBeVisible();
  await expect(getButton(page, 'Open settings: Apple Health')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Dismiss').click();

  await expect(page.getByText('Apple Health access denied')).toBeHidden();
});

test('a failed pull shows its error and can be retried', async ({ page, server, athlete }) => {
  const card = page.getByTestId('source-apple_health');
  await openApp(page, server, athlete, '/devices');
  await connectAppleHealth(page, 'Allow, but fail every read');
  await expect(card).toContainText('Apple Health could not be read');
  await expectAccessible(page);

  await page.evaluate(() => localStorage.setItem('muster.dev.apple-health', 'allowed'));
  await getButton(page, 'Try again: Apple Health').click();

  await expect(card).toContainText(/Connected.*Last sync today/);
});

test('the OAuth return link leads back into the app', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/device-link?state=a&code=b');

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
