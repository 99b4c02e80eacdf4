import { expectAccessible } from '../../support/accessibility';
import { getButton, openApp } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { getHeading } from './locators';

/** Runs in the page. Makes the date on Profile throw as it renders, and collects crash reports. */
function injectRenderFailure(paidUntil: string) {
  const failingTimeMs = Date.parse(paidUntil);
  window.Date = class extends Date {
    getFullYear() {
      if (this.getTime() === failingTimeMs) throw new Error('Injected render failure');
      return super.getFullYear();
    }
  };
  window.reportedErrors = [];
  console.error = (error) => window.reportedErrors.push(error.message);
}

test('a screen that throws is reported, and there is a way back', async ({
  page,
  server,
  athlete,
}) => {
  await openApp(page, server, athlete);
  await expect(getHeading(page, 'Today')).toBeVisible();
  await page.evaluate(injectRenderFailure, athlete.session.user.paidUntil);

  await getButton(page, 'Profile').click();
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Back').click();

  await expect(getHeading(page, 'Today')).toBeVisible();
  expect(await page.evaluate(() => window.reportedErrors)).toContain('Injected render failure');
});

test('an unknown link offers the way to Today', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/unknown');
  await expect(page.getByText('Nothing here')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Go to Today').click();

  await expect(getHeading(page, 'Today')).toBeVisible();
});
