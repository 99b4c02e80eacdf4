import { createPlanEntry, createRecipe } from '@muster/test/fuel';
import { expect, test } from 'vitest';
import { getRetentionStart } from '../sync/collections';
import { getPlanBounds, getPlanWeek, listUnloggedEntries, sumPlannedMacros } from './meal-plan';

test('the current week is the seven days from today', () => {
  expect(getPlanWeek('2026-12-30', 0)).toEqual({ from: '2026-12-30', to: '2027-01-05' });
});

test('the phone caches every date that the plan can show', () => {
  expect(getRetentionStart('mealPlanEntries', '2027-01-08')).toBe(getPlanBounds('2027-01-08').from);
});

test('a daily total counts one serving of each entry', () => {
  const recipe = createRecipe({ kcal: 450 });
  const entries = [createPlanEntry({ servings: 6 }), createPlanEntry({ servings: 1 })];
  expect(sumPlannedMacros(entries, new Map([[recipe.id, recipe]])).kcal).toBe(900);
});

test('logging a recipe that is planned twice leaves the later slot to eat', () => {
  const dinner = createPlanEntry({ slot: 'dinner' });
  const lunch = createPlanEntry({ slot: 'lunch' });
  expect(listUnloggedEntries([dinner, lunch], [{ recipeId: lunch.recipeId }])).toEqual([dinner]);
});
