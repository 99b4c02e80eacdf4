import { readFile } from 'node:fs/promises';
import dayjs from 'dayjs';
import { expectAccessible } from '../../support/accessibility';
import { NEW_PASSWORD, endSubscription, logIn } from '../../support/accounts';
import { seedTraining } from '../../support/athlete';
import { getButton, openApp, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { getField, getHeading, openRow } from './locators';

async function downloadText(page, buttonName: string) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

test.describe('Profile', () => {
  test.beforeEach(async ({ page, server, athlete }) => {
    await openApp(page, server, athlete, '/profile');
    await expect(getHeading(page, 'Profile')).toBeVisible();
  });

  test('saves a height in feet and inches, and leaves the weight exact', async ({
    page,
    athlete,
  }) => {
    await expectAccessible(page);
    await openRow(page, 'Body and units');
    await page.getByRole('radio', { name: 'Pounds and miles' }).click();
    await getField(page, 'Height, ft').fill('6');
    await getField(page, 'Height, in').fill('1');
    await expectAccessible(page);

    await getButton(page, 'Save').click();

    await expect(page.getByText('6 ft 1 in')).toBeVisible();
    await expect
      .poll(async () => (await athlete.request('GET', '/me')).body)
      .toMatchObject({ units: 'imperial', heightCm: 185.42, weightKg: 80 });
  });

  test('warns of an unsynced change before signing out', async ({ page }) => {
    await setAirplaneMode(page, true);
    await openRow(page, 'Goal and training days');
    await page.getByRole('radio', { name: 'Mountain' }).click();
    await expectAccessible(page);
    await getButton(page, 'Save').click();

    await getButton(page, 'Sign out').click();

    await expect(page.getByRole('dialog')).toContainText('Not synced yet: 1 change.');
    await expectAccessible(page);
  });

  test('warns of blocked notifications until the settings allow them', async ({ page }) => {
    const warning = page.getByText('Your phone blocks notifications');
    await page.evaluate(() => localStorage.setItem('muster.dev.notification-permission', 'denied'));
    await openRow(page, 'Notifications');
    await expect(warning).toBeVisible();
    await expectAccessible(page);

    await getButton(page, 'Open settings').click();
    await getButton(page, 'Allow everything').click();

    await expect(warning).toBeHidden();
  });

  test('changes the password', async ({ page, server, athlete }) => {
    await openRow(page, 'Change password');
    await getField(page, 'Current password').fill(athlete.password);
    await getField(page, 'New password').fill(NEW_PASSWORD);
    await expectAccessible(page);

    await getButton(page, 'Save').click();

    await expect(page.getByText('Password changed')).toBeVisible();
    expect((await logIn(server, athlete.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('says that deletion needs a connection and does not stop payments', async ({ page }) => {
    await setAirplaneMode(page, true);

    await openRow(page, 'Delete account');

    await expect(getButton(page, 'Delete everything')).toBeDisabled();
    await expect(page.getByRole('dialog')).toContainText('This does not stop payments');
    await expectAccessible(page);
  });
});

test('the morning reminder comes at the chosen time and opens Today', async ({
  page,
  server,
  athlete,
}) => {
  await page.clock.install({ time: dayjs().hour(5).minute(0).toDate() });
  await openApp(page, server, athlete, '/profile');
  await openRow(page, 'Notifications');
  await page.getByRole('switch', { name: 'Morning reminder' }).click();
  await getField(page, 'Reminder time').fill('05:30');
  await expectAccessible(page);
  await getButton(page, 'Close').click();

  await page.clock.fastForward('30:00');
  await page.getByText('Morning muster').click();

  await expect(getHeading(page, 'Today')).toBeVisible();
});

test.describe('without a subscription', () => {
  test.beforeEach(async ({ page, server, athlete }) => {
    await seedTraining(server, athlete, { dayCount: 14 });
    await endSubscription(server, athlete);
    await openApp(page, server, athlete);
  });

  test('both exports download', async ({ page, athlete }) => {
    await openRow(page, 'Export');
    await expectAccessible(page);

    expect(await downloadText(page, 'Export logs as CSV')).toContain('Back squat');
    expect(JSON.parse(await downloadText(page, 'Export all as JSON')).user.id).toBe(athlete.id);
  });

  test('the account can be deleted', async ({ page, athlete }) => {
    await openRow(page, 'Delete account');
    await getButton(page, 'Delete everything').click();

    await expect(page.getByText('Your account has been deleted')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(athlete.id);
  });
});
