import { expectAccessible } from '../../support/accessibility';
import { getButton, openApp } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { connectAppleHealth } from '../../support/devices';

test('12. Health permission denied', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/devices');

  await connectAppleHealth(page, 'Deny');

  await expect(page.getByTestId('source-apple_health')).toContainText('Denied');
  await getButton(page, 'Open settings: Apple Health').click();
  await expect(page.getByRole('dialog')).toContainText('Privacy & Security');
  await expectAccessible(page);
});
