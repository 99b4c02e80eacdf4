import { randomUUID } from 'node:crypto';
import type { MealLog } from '@muster/core/fuel/meal-log';
import type { MealPlanEntry } from '@muster/core/fuel/meal-plan';
import { recipeSchema } from '@muster/core/fuel/recipe';
import type { ShoppingItem } from '@muster/core/fuel/shopping-list';
import { LOCAL_DATE_FORMAT } from '@muster/core/lib/dates';
import dayjs from 'dayjs';
import type { z } from 'zod';

/** The required fields of a recipe file. */
export const RECIPE_FIELDS = {
  id: 'test-recipe',
  title: 'Test recipe',
  category: 'dinner',
  durationMin: 20,
  servings: 2,
  kcal: 450,
  proteinG: 40,
  carbG: 50,
  fatG: 10,
  ingredients: [
    { name: 'chicken', qty: 200, unit: 'g', category: 'protein' },
    { name: 'salt', category: 'spices' },
  ],
  steps: ['Cook it.'],
};

export function createRecipe(fields: Partial<z.input<typeof recipeSchema>> = {}) {
  return recipeSchema.parse({ ...RECIPE_FIELDS, imageUrl: null, ...fields });
}

export function createPlanEntry(fields: Partial<MealPlanEntry> = {}): MealPlanEntry {
  const date = dayjs().format(LOCAL_DATE_FORMAT);
  return {
    id: randomUUID(),
    date,
    slot: 'dinner',
    recipeId: 'test-recipe',
    servings: 2,
    ...fields,
  };
}

export function createMealLog(fields: Partial<MealLog> = {}): MealLog {
  return {
    id: randomUUID(),
    date: dayjs().format(LOCAL_DATE_FORMAT),
    loggedAt: new Date().toISOString(),
    name: 'Test meal',
    recipeId: null,
    servings: 1,
    kcal: 500,
    proteinG: 30,
    carbG: 50,
    fatG: 20,
    ...fields,
  };
}

export function createManualItem(fields: Partial<ShoppingItem> = {}): ShoppingItem {
  return {
    id: randomUUID(),
    name: 'coffee',
    qty: null,
    unit: null,
    category: 'other',
    checked: false,
    manual: true,
    ...fields,
  };
}
