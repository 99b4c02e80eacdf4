import { createMealLog, createRecipe } from '@muster/test/fuel';
import { describe, expect, test } from 'vitest';
import {
  MAX_LOGGED_SERVINGS,
  createRecipeMeal,
  getManualMealValues,
  manualMealSchema,
  mealLogSchema,
  scaleMeal,
} from './meal-log';

const BLANK_FORM = { name: '', kcal: null, proteinG: null, carbG: null, fatG: null };

describe('a meal entered by hand', () => {
  test('derives blank calories from its macros', () => {
    expect(manualMealSchema.parse({ ...BLANK_FORM, proteinG: 30, fatG: 10 }).kcal).toBe(210);
  });

  test('keeps calories that disagree with its macros', () => {
    expect(manualMealSchema.parse({ ...BLANK_FORM, kcal: 600, proteinG: 30 }).kcal).toBe(600);
  });

  test('is refused without any figure', () => {
    expect(manualMealSchema.safeParse(BLANK_FORM).error?.issues).toMatchObject([
      { path: ['kcal'] },
    ]);
  });

  test('is refused when its derived calories exceed the limit', () => {
    expect(manualMealSchema.safeParse({ ...BLANK_FORM, fatG: 3000 }).error?.issues).toMatchObject([
      { path: ['kcal'] },
    ]);
  });

  test('is edited with derived calories left blank', () => {
    const meal = createMealLog({ kcal: 120, proteinG: 30, carbG: 0, fatG: 0 });
    expect(getManualMealValues(meal).kcal).toBeNull();
  });

  test('is edited with typed calories filled in', () => {
    const meal = createMealLog({ kcal: 600, proteinG: 30, carbG: 0, fatG: 0 });
    expect(getManualMealValues(meal).kcal).toBe(600);
  });
});

describe('a meal from a recipe', () => {
  test('starts at one serving, however many the recipe makes', () => {
    expect(createRecipeMeal(createRecipe({ servings: 6, kcal: 450 }))).toMatchObject({
      servings: 1,
      kcal: 450,
    });
  });

  test('does not drift when its servings change and change back', () => {
    const meal = createRecipeMeal(createRecipe({ kcal: 665, proteinG: 45, carbG: 83, fatG: 17 }));
    expect(scaleMeal(scaleMeal(meal, 1.5), 1)).toEqual(meal);
  });

  test('is valid at the most servings of the largest recipe', () => {
    const recipe = createRecipe({ kcal: 2000, proteinG: 300, carbG: 300, fatG: 300 });
    const meal = scaleMeal(createRecipeMeal(recipe), MAX_LOGGED_SERVINGS);
    expect(mealLogSchema.safeParse(createMealLog(meal)).success).toBe(true);
  });
});
