import { test } from '@muster/test/api-test';
import { createAthlete } from '@muster/test/athlete';
import { createMealLog, createRecipe } from '@muster/test/fuel';
import { replaceRecipes } from '@muster/test/recipe-library';
import { describe, expect } from 'vitest';

const DATE = '2024-03-05';

describe('GET /recipes', () => {
  test('leaves out a recipe that the last load removed', async ({ server, athlete }) => {
    const keptRecipe = createRecipe({ id: 'kept' });
    await replaceRecipes(server, [keptRecipe, createRecipe({ id: 'removed' })]);
    await replaceRecipes(server, [keptRecipe]);

    expect((await athlete.request('GET', '/recipes')).body).toEqual({ items: [keptRecipe] });
  });

  test('needs a subscription', async ({ server }) => {
    const lapsedAthlete = await createAthlete(server, { paidUntil: null });
    expect((await lapsedAthlete.request('GET', '/recipes')).status).toBe(402);
  });
});

describe('GET /meal-days/:date', () => {
  test('returns the meals and the stored target of that date only', async ({ athlete }) => {
    const meal = createMealLog({ date: DATE });
    const target = { date: DATE, kcal: 2848, proteinG: 160, carbG: 374, fatG: 79 };
    await athlete.request('PUT', '/meal-logs', {
      items: [meal, createMealLog({ date: '2024-03-06' })],
    });
    await athlete.request('PUT', '/macro-targets', { items: [target] });

    expect((await athlete.request('GET', `/meal-days/${DATE}`)).body).toEqual({
      meals: [meal],
      target,
    });
  });

  test("does not return another athlete's meals", async ({ server, athlete }) => {
    await athlete.request('PUT', '/meal-logs', { items: [createMealLog({ date: DATE })] });
    const otherAthlete = await createAthlete(server);

    expect((await otherAthlete.request('GET', `/meal-days/${DATE}`)).body).toEqual({
      meals: [],
      target: null,
    });
  });
});

test('a queued meal is accepted after the subscription has lapsed', async ({ server }) => {
  const lapsedAthlete = await createAthlete(server, { paidUntil: null });
  expect(
    (await lapsedAthlete.request('PUT', '/meal-logs', { items: [createMealLog()] })).status,
  ).toBe(200);
});
