import type { Page } from '@playwright/test';
import { getButton, openApp, openTab } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { getCheckbox, saveSheet, selectRecipe } from '../../support/fuel-page';

test.beforeEach(({ page, server, athlete }) =>
  openApp(page, server, athlete, '/fuel?section=recipes'),
);

async function planRecipe(page: Page, title: string) {
  await selectRecipe(page, title);
  await getButton(page, 'Add to plan').click();
  await saveSheet(page);
  await getButton(page, 'Back').click();
}

async function buildList(page: Page) {
  await openTab(page, 'Plan');
  await getButton(page, 'Build shopping list').click();
}

test('6. Shopping list build', async ({ page }) => {
  await planRecipe(page, 'Egg and hummus box');

  await buildList(page);

  await expect(page.getByTestId('shopping-list')).toMatchAriaSnapshot(`
    - heading "Spices"
    - checkbox "salt, as needed"
    - heading "Other"
  `);
});

test('7. Merging items', async ({ page }) => {
  await planRecipe(page, 'Chicken fried rice');
  await planRecipe(page, 'Lemon chicken pitas');

  await buildList(page);

  await expect(getCheckbox(page, /chicken/)).toHaveText([/Chicken400 g$/]);
});

test('8. Favourites', async ({ page }) => {
  await selectRecipe(page, 'Venison chilli');
  await getButton(page, 'Add to favourites').click();
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL(/section=recipes/);

  await page.reload();
  await getCheckbox(page, 'Favourites').click();

  await expect(page.getByTestId('recipe-list').getByRole('button')).toHaveText([/Venison chilli/]);
});
