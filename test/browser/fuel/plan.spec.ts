import { addDays, formatLongDate } from '@muster/core/lib/dates';
import type { Page } from '@playwright/test';
import { expectAccessible } from '../../support/accessibility';
import { createAthlete, getToday } from '../../support/athlete';
import { getButton, openApp } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { createPlanEntry } from '../../support/fuel';
import { saveSheet, selectRecipe } from '../../support/fuel-page';

const PLANNED_DINNER = 'Dinner: Venison chilli, 3 servings';

function getDayCard(page: Page, dayOffset: number) {
  return page.getByTestId(`plan-day-${addDays(getToday(), dayOffset)}`);
}

test.beforeEach(async ({ page, server, athlete }) => {
  await athlete.request('PUT', '/meal-plan-entries', {
    items: [createPlanEntry({ recipeId: 'venison-chilli', servings: 3 })],
  });
  await openApp(page, server, athlete, '/fuel?section=plan');
});

test("a recipe added to a slot counts one serving towards the day's total", async ({ page }) => {
  await getButton(page, `Add lunch on ${formatLongDate(getToday())}`).click();
  await expectAccessible(page);
  await selectRecipe(page, 'Chicken fried rice');

  await expect(getButton(page, 'Lunch: Chicken fried rice, 2 servings')).toBeVisible();
  await expect(getDayCard(page, 0)).toContainText('1,322 of');
  await expectAccessible(page);
});

test('an entry takes a new day, slot and number of servings', async ({ page }) => {
  await getButton(page, PLANNED_DINNER).click();

  await getButton(page, 'Next day').click();
  await page.getByRole('radio', { name: 'Lunch' }).click();
  await getButton(page, 'More servings').click();
  await expectAccessible(page);
  await saveSheet(page);

  await expect(getDayCard(page, 1).getByLabel('Lunch: Venison chilli, 4 servings')).toBeVisible();
  await expect(getDayCard(page, 0)).not.toContainText('Venison chilli');
});

test('an entry is removed after confirmation', async ({ page }) => {
  await getButton(page, PLANNED_DINNER).click();

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete it').click();

  await expect(getDayCard(page, 0)).not.toContainText('Venison chilli');
});

test('an entry opens its recipe scaled to the planned servings', async ({ page }) => {
  await getButton(page, PLANNED_DINNER).click();

  await getButton(page, 'View recipe').click();

  await expect(page.getByTestId('ingredients')).toContainText('Ground venison450 g');
});

test('the plan warns of a meal whose recipe was removed', async ({ page, athlete }) => {
  await athlete.request('PUT', '/meal-plan-entries', {
    items: [createPlanEntry({ recipeId: 'removed-recipe' })],
  });

  await page.reload();

  await expect(page.getByText('leave out 1 meal whose recipe is unavailable')).toBeVisible();
});

test('a recipe that is still loading is not called unavailable', async ({ page, server }) => {
  const athlete = await createAthlete(server);
  await athlete.request('PUT', '/meal-plan-entries', { items: [createPlanEntry()] });
  await page.route(`${server.url}/recipes`, () => {});

  await openApp(page, server, athlete, '/fuel?section=plan');

  await expect(getButton(page, /Loading recipe/)).toBeVisible();
  await expect(page.getByText('unavailable')).toBeHidden();
});
