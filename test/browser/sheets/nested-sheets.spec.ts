import { expectAccessible } from '../../support/accessibility';
import { getButton, openApp } from '../../support/browser';
import { expect, test } from '../../support/browser-test';

const MAX_FIELD_LABEL = 'One-rep max, kg';

test.beforeEach(async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/maxes/back-squat');
  await getButton(page, 'Add a max').click();
  await page.getByLabel(MAX_FIELD_LABEL).fill('160');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Discard changes')).toBeVisible();
});

test('a nested sheet shares the modal of the sheet under it', async ({ page }) => {
  await expect(page.locator('[aria-modal]')).toHaveCount(1);
  await expectAccessible(page);
});

// Escape calls the same handler as Android's back key.
test('Escape closes only the top sheet', async ({ page }) => {
  await expect(page.getByRole('dialog', { name: 'Leave without saving?' })).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Discard changes')).toBeHidden();
  await expect(page.getByLabel(MAX_FIELD_LABEL)).toHaveValue('160');
});
