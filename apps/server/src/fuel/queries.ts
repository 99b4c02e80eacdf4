import { sortMeals, type MealDay } from '@muster/core/fuel/meal-log';
import type { Recipe } from '@muster/core/fuel/recipe';
import type { LocalDate } from '@muster/core/lib/dates';
import type { Executor } from '@muster/db/client';
import { recipes } from '@muster/db/schema/recipes';
import { not } from 'drizzle-orm';
import { listRecords } from '../sync/records';

export async function listRecipes(executor: Executor): Promise<Recipe[]> {
  const rows = await executor
    .select()
    .from(recipes)
    .where(not(recipes.isArchived))
    .orderBy(recipes.id);
  return rows.map((row) => row.data);
}

export async function getMealDay(
  executor: Executor,
  userId: string,
  date: LocalDate,
): Promise<MealDay> {
  const filter = { range: { from: date, to: date } };
  const meals = await listRecords(executor, userId, 'mealLogs', filter);
  const [target = null] = await listRecords(executor, userId, 'macroTargets', filter);
  return { meals: sortMeals(meals), target };
}
