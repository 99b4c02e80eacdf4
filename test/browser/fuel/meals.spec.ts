import { addDays } from '@muster/core/lib/dates';
import { expectAccessible } from '../../support/accessibility';
import { getToday, type Athlete } from '../../support/athlete';
import { getButton, openApp, openTab, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { createMealLog, createPlanEntry } from '../../support/fuel';
import { saveSheet, selectRecipe } from '../../support/fuel-page';

/** Stores a meal of 500 kcal against a target of 2,000 kcal, which the profile does not give. */
async function seedDay(athlete: Athlete, date: string, mealFields = {}) {
  await athlete.request('PUT', '/macro-targets', {
    items: [{ date, kcal: 2000, proteinG: 140, carbG: 235, fatG: 56 }],
  });
  await athlete.request('PUT', '/meal-logs', {
    items: [createMealLog({ date, kcal: 500, ...mealFields })],
  });
}

test('logging servings of a recipe lowers the fuel remaining on Today', async ({
  page,
  server,
  athlete,
}) => {
  await openApp(page, server, athlete);
  await page.getByTestId('fuel-remaining-card').click();

  await getButton(page, 'Log a recipe').click();
  await expectAccessible(page);
  await selectRecipe(page, 'Chicken fried rice');
  await getButton(page, 'More servings').click();
  await expectAccessible(page);
  await saveSheet(page);

  await expect(page.getByTestId('meals')).toContainText('Chicken fried rice · 1.5 servings');
  await expectAccessible(page);
  await openTab(page, 'Today');
  await expect(page.getByTestId('fuel-remaining-card')).toContainText('Protein 100 g');
});

test('macros entered offline survive a restart', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/fuel');
  await getButton(page, 'Enter macros').click();
  await setAirplaneMode(page, true);

  await page.getByLabel('Protein, g').fill('32,5');
  await page.getByLabel('Fat, g').fill('10');
  await saveSheet(page);
  await page.reload();

  await expect(page.getByTestId('meals')).toContainText('220 kcal');
});

test('a meal without figures is refused until it has one', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/fuel');
  await getButton(page, 'Enter macros').click();

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Enter the calories, or at least one macro.');
  await expectAccessible(page);
  await page.getByLabel('Protein, g').fill('30');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a meal entered by hand can be corrected', async ({ page, server, athlete }) => {
  await seedDay(athlete, getToday());
  await openApp(page, server, athlete, '/fuel');

  await getButton(page, /Test meal/).click();
  await page.getByLabel('Calories, kcal').fill('2100');
  await saveSheet(page);

  await expect(page.getByTestId('macro-summary')).toContainText('100 over');
});

test('changing servings scales the logged macros, not the current recipe', async ({
  page,
  server,
  athlete,
}) => {
  await seedDay(athlete, getToday(), { recipeId: 'venison-chilli' });
  await openApp(page, server, athlete, '/fuel');

  await getButton(page, /Test meal/).click();
  await getButton(page, 'Fewer servings').click();
  await expectAccessible(page);
  await saveSheet(page);

  await expect(page.getByTestId('meals')).toContainText('250 kcal');
});

test('a meal is deleted after confirmation', async ({ page, server, athlete }) => {
  await seedDay(athlete, getToday());
  await openApp(page, server, athlete, '/fuel');

  await getButton(page, /Test meal/).click();
  await getButton(page, 'Delete').click();
  await expectAccessible(page);
  await getButton(page, 'Delete it').click();

  await expect(page.getByTestId('meals')).toContainText('Nothing logged');
});

for (const dayCount of [1, 200]) {
  test(`a day ${dayCount} back shows its meals against the target it had`, async ({
    page,
    server,
    athlete,
  }) => {
    const date = addDays(getToday(), -dayCount);
    await seedDay(athlete, date);

    await openApp(page, server, athlete, `/fuel?date=${date}`);

    await expect(page.getByTestId('macro-summary')).toContainText('500of 2,000 kcal');
  });
}

test('the card on Today opens today after an earlier day was viewed', async ({
  page,
  server,
  athlete,
}) => {
  await openApp(page, server, athlete, '/fuel');
  await getButton(page, 'Previous day').click();
  await openTab(page, 'Shopping');
  await openTab(page, 'Today');

  await page.getByTestId('fuel-remaining-card').click();

  await expect(page.getByTestId('macro-summary')).toContainText('Eaten today');
});

test('targets from a changed profile can replace those stored for today', async ({
  page,
  server,
  athlete,
}) => {
  await seedDay(athlete, getToday());
  await openApp(page, server, athlete, '/fuel');

  await getButton(page, 'Use them today').click();

  await expect(page.getByTestId('macro-summary')).toContainText('of 160 g');
});

test('a planned meal is logged as one serving', async ({ page, server, athlete }) => {
  await athlete.request('PUT', '/meal-plan-entries', {
    items: [createPlanEntry({ recipeId: 'venison-chilli', servings: 6 })],
  });
  await openApp(page, server, athlete, '/fuel');

  await getButton(page, 'Log Venison chilli').click();
  await saveSheet(page);

  await expect(page.getByTestId('meals')).toContainText('698 kcal');
});
