import { z } from 'zod';
import { sortBy } from '../lib/arrays';
import { DAYS_PER_WEEK, addDays, type DateRange, type LocalDate } from '../lib/dates';
import { localDateSchema, slugSchema, uuidSchema } from '../lib/schemas';
import { sumMacros, type Macros } from './macros';
import type { MealLog } from './meal-log';
import { MAX_COOKED_SERVINGS, type Recipe, type RecipesById } from './recipe';

const MIN_WEEK_OFFSET = -1;
const MAX_WEEK_OFFSET = 3;

export const mealSlotSchema = z.enum(['breakfast', 'lunch', 'dinner', 'snack']);
export type MealSlot = z.infer<typeof mealSlotSchema>;

export const mealPlanEntrySchema = z.object({
  id: uuidSchema,
  date: localDateSchema,
  slot: mealSlotSchema,
  recipeId: slugSchema,
  /** How many to cook. The day's totals count one. */
  servings: z.number().positive().max(MAX_COOKED_SERVINGS),
});
export type MealPlanEntry = z.infer<typeof mealPlanEntrySchema>;

/** Week 0 starts on `today` and not on Monday, so that its shopping list holds no past meals. */
export function getPlanWeek(today: LocalDate, weekOffset: number): DateRange {
  const from = addDays(today, weekOffset * DAYS_PER_WEEK);
  return { from, to: addDays(from, DAYS_PER_WEEK - 1) };
}

/** The dates that the plan can show. */
export function getPlanBounds(today: LocalDate): DateRange {
  return {
    from: getPlanWeek(today, MIN_WEEK_OFFSET).from,
    to: getPlanWeek(today, MAX_WEEK_OFFSET).to,
  };
}

export function getDefaultSlot({ category }: Recipe): MealSlot {
  return category === 'trail' ? 'snack' : category;
}

/** Counts one serving of each entry whose recipe is known. */
export function sumPlannedMacros(
  entries: readonly MealPlanEntry[],
  recipesById: RecipesById,
): Macros {
  return sumMacros(entries.flatMap((entry) => recipesById.get(entry.recipeId) ?? []));
}

/** Sorts by slot, in an order that does not depend on the order of `entries`. */
export function sortPlanEntries(entries: readonly MealPlanEntry[]): MealPlanEntry[] {
  return sortBy(entries, ({ slot, id }) => `${mealSlotSchema.options.indexOf(slot)} ${id}`);
}

/** Of one day's `entries`, returns those still to eat. Each meal accounts for one entry of its recipe. */
export function listUnloggedEntries(
  entries: readonly MealPlanEntry[],
  meals: readonly Pick<MealLog, 'recipeId'>[],
): MealPlanEntry[] {
  const unloggedEntries = sortPlanEntries(entries);
  for (const meal of meals) {
    const index = unloggedEntries.findIndex((entry) => entry.recipeId === meal.recipeId);
    if (index !== -1) unloggedEntries.splice(index, 1);
  }
  return unloggedEntries;
}
