import { expectAccessible } from '../../support/accessibility';
import { createAthlete } from '../../support/athlete';
import { getButton, openApp } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { getCheckbox } from '../../support/fuel-page';

test('a search by ingredient combines with the category filter', async ({
  page,
  server,
  athlete,
}) => {
  await openApp(page, server, athlete, '/fuel?section=recipes');

  await page.getByLabel('Search recipes').fill('cocoa');
  await getCheckbox(page, 'Dinner').click();

  await expect(page.getByTestId('recipe-list').getByRole('button')).toHaveText([/Venison chilli/]);
  await expectAccessible(page);
});

test('scrolling reaches the last recipe', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/fuel?section=recipes');
  await page.getByTestId('recipe-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getButton(page, /Yogurt with berries/).isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
});

test('ingredients scale with the servings', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/recipe/chicken-fried-rice');

  await getButton(page, 'More servings').click();

  await expect(page.getByTestId('ingredients')).toContainText('Chicken300 g');
  await expectAccessible(page);
  await getButton(page, 'Add to plan').click();
  await expect(page.getByRole('dialog')).toContainText(/Servings to cook\D*3/);
  await expectAccessible(page);
});

test('ingredients are in ounces for imperial units', async ({ page, server }) => {
  await openApp(
    page,
    server,
    await createAthlete(server, { units: 'imperial' }),
    '/recipe/chicken-fried-rice',
  );

  await expect(page.getByTestId('ingredients')).toContainText('Chicken7.1 oz');
});

test('a link to a removed recipe says so', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/recipe/removed-recipe');

  await expect(page.getByText('Recipe not found')).toBeVisible();
  await expectAccessible(page);
});

test('a library that could not be loaded offers a retry', async ({ page, server, athlete }) => {
  await page.route(`${server.url}/recipes`, (route) => route.abort());

  await openApp(page, server, athlete, '/fuel?section=recipes');

  await expect(getButton(page, 'Try again')).toBeVisible();
});
