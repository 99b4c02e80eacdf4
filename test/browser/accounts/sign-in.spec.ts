import { TEST_PASSWORD } from '@muster/dev/server/seed';
import { expectAccessible } from '../../support/accessibility';
import { NEW_PASSWORD, createEmail, getMe } from '../../support/accounts';
import {
  DEV_WEB_DIRECTORY,
  getButton,
  openApp,
  openTab,
  setAirplaneMode,
} from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { startSecondInstance } from '../../support/chat';
import { takeMailedCode } from '../../support/mail';
import { getField, getHeading, openRow } from './locators';

async function submitCredentials(page, buttonName: string, { email, password = TEST_PASSWORD }) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, buttonName).click();
}

async function openApplePopup(page) {
  const popup = page.waitForEvent('popup');
  await getButton(page, 'Continue with Apple').click();
  return popup;
}

test.describe('signed out', () => {
  test.beforeEach(({ page, server }) => page.goto(`${server.url}/app/`));

  test('a refused login shows a message and keeps the address', async ({ page, athlete }) => {
    await submitCredentials(page, 'Sign in', { ...athlete, password: 'wrong' });

    await expect(page.getByRole('alert')).toHaveText('That e-mail and password do not match.');
    await expect(getField(page, 'E-mail')).toHaveValue(athlete.email);
    await expectAccessible(page);
  });

  test('signing up with a registered address leads to sign-in', async ({ page, athlete }) => {
    await openTab(page, 'New account');
    await submitCredentials(page, 'Create account', athlete);
    await expect(page.getByRole('alert')).toContainText('already registered');

    await getButton(page, 'Sign in').click();

    await expect(getHeading(page, 'Today')).toBeVisible();
  });

  test('Profile takes the code that sign-up mails', async ({ page, server }) => {
    const email = createEmail();
    await openTab(page, 'New account');
    await submitCredentials(page, 'Create account', { email });
    await getButton(page, 'Profile').click();

    await openRow(page, 'E-mail Not confirmed');
    await getField(page, 'Code').fill(await takeMailedCode(server, email));
    await expectAccessible(page);
    await getButton(page, 'Confirm').click();

    await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  });

  test('a code sent by SMTP resets the password', async ({ page, server, athlete }) => {
    await getField(page, 'E-mail').fill(athlete.email);
    await getButton(page, 'Forgot password?').click();
    await expectAccessible(page);
    await getButton(page, 'Send code').click();

    await getField(page, 'Code').fill(await takeMailedCode(server, athlete.email));
    await getField(page, 'New password').fill(NEW_PASSWORD);
    await expectAccessible(page);
    await getButton(page, 'Save and sign in').click();

    await expect(getHeading(page, 'Today')).toBeVisible();
    expect((await getMe(server, athlete.session)).status).toBe(401);
  });

  test('Apple sign-in leads through the paywall to a prefilled onboarding', async ({ page }) => {
    const popup = await openApplePopup(page);
    await popup.getByLabel('Apple Account').fill(createEmail());
    await getButton(popup, 'Continue').click();

    await expect(getHeading(page, 'Join Muster')).toBeVisible();
    await expectAccessible(page);
    await getButton(page, 'Subscribe').click();

    await expect(getField(page, 'Name')).toHaveValue('Apple Athlete');
  });

  test('cancelling at Apple returns to sign-in without an error', async ({ page }) => {
    await getButton(await openApplePopup(page), 'Cancel').click();

    await expect(getButton(page, 'Continue with Apple')).toBeEnabled();
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('the privacy page opens, and leads back after a reload', async ({ page }) => {
    await getButton(page, 'Privacy').click();
    await page.waitForURL('**/privacy');
    await page.reload();
    await expect(getHeading(page, 'Never your location')).toBeVisible();
    await expectAccessible(page);

    await getButton(page, 'Back').click();

    await expect(getButton(page, 'Sign in')).toBeVisible();
  });
});

test('a server without Apple settings offers no Apple button', async ({ page, server }) => {
  const settingNames = Object.keys(server.accountStandIns.apple.environment);
  const environment = Object.fromEntries(settingNames.map((name) => [name, '']));
  const instance = await startSecondInstance(server, {
    environment,
    webDirectory: DEV_WEB_DIRECTORY,
  });

  try {
    await page.goto(`${instance.url}/app/`, { waitUntil: 'networkidle' });

    await expect(getButton(page, 'Sign in')).toBeVisible();
    await expect(getButton(page, 'Continue with Apple')).toBeHidden();
  } finally {
    await instance.stop();
  }
});

test('a revoked session returns to sign-in and says why', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete);
  await expect(getHeading(page, 'Today')).toBeVisible();
  await page.goto('about:blank');
  await athlete.request('POST', '/me/password', {
    currentPassword: athlete.password,
    newPassword: NEW_PASSWORD,
  });

  await page.goto(`${server.url}/app/`);

  await expect(page.getByText('Your sign-in has expired.')).toBeVisible();
});

test('an account whose first load failed opens on reconnection', async ({
  page,
  server,
  athlete,
}) => {
  await page.route('**/changes?*', (route) => route.abort());
  await openApp(page, server, athlete);
  await expect(page.getByText('Connect to the internet once')).toBeVisible();
  await expectAccessible(page);

  await setAirplaneMode(page, true);
  await page.unroute('**/changes?*');
  await setAirplaneMode(page, false);

  await expect(getHeading(page, 'Today')).toBeVisible();
});
