import { z } from 'zod';
import { sortBy } from '../lib/arrays';
import { roundHalfUp } from '../lib/math';
import {
  createTextSchema,
  instantSchema,
  localDateSchema,
  slugSchema,
  uuidSchema,
} from '../lib/schemas';
import { calculateKcal, macrosSchema, scaleMacros } from './macros';
import type { Recipe } from './recipe';

/** This many servings of the largest valid recipe still fit `macrosSchema`. */
export const MAX_LOGGED_SERVINGS = 10;
export const LOGGED_SERVINGS_STEP = 0.5;

/** Copies its name and the macros of all its servings, so that editing a recipe does not change history. */
export const mealLogSchema = macrosSchema.extend({
  id: uuidSchema,
  date: localDateSchema,
  loggedAt: instantSchema,
  /** May be empty for a meal entered by hand. */
  name: createTextSchema(80),
  recipeId: slugSchema.nullable(),
  servings: z.number().min(LOGGED_SERVINGS_STEP).max(MAX_LOGGED_SERVINGS),
});
export type MealLog = z.infer<typeof mealLogSchema>;

/** What was eaten, without the identity and date of a log. */
export type Meal = Omit<MealLog, 'id' | 'date' | 'loggedAt'>;

/** Stored with a day's first meal, so that a later profile change does not alter that day. */
export const macroTargetSchema = macrosSchema.extend({ date: localDateSchema });

export const mealDaySchema = z.object({
  meals: z.array(mealLogSchema),
  target: macroTargetSchema.nullable(),
});
export type MealDay = z.infer<typeof mealDaySchema>;

/** Parses the form for a meal entered by hand. A blank macro is 0, and blank calories are derived. */
export const manualMealSchema = z
  .object({
    name: mealLogSchema.shape.name,
    kcal: macrosSchema.shape.kcal.nullable(),
    proteinG: macrosSchema.shape.proteinG.nullable(),
    carbG: macrosSchema.shape.carbG.nullable(),
    fatG: macrosSchema.shape.fatG.nullable(),
  })
  .refine(
    ({ kcal, proteinG, carbG, fatG }) =>
      [kcal, proteinG, carbG, fatG].some((value) => value !== null),
    {
      path: ['kcal'],
      message: 'Enter the calories, or at least one macro.',
    },
  )
  .transform(({ name, kcal, proteinG, carbG, fatG }) => {
    const grams = { proteinG: proteinG ?? 0, carbG: carbG ?? 0, fatG: fatG ?? 0 };
    return { name, ...grams, kcal: kcal ?? roundHalfUp(calculateKcal(grams)) };
  })
  .pipe(macrosSchema.extend({ name: z.string() }));
export type ManualMealValues = z.input<typeof manualMealSchema>;

/** Leaves derived calories blank, so that they follow an edit of the macros. */
export function getManualMealValues({ name, kcal, proteinG, carbG, fatG }: Meal): ManualMealValues {
  const grams = { proteinG, carbG, fatG };
  return { name, ...grams, kcal: kcal === roundHalfUp(calculateKcal(grams)) ? null : kcal };
}

/** One serving of `recipe`. */
export function createRecipeMeal({ id, title, kcal, proteinG, carbG, fatG }: Recipe): Meal {
  return { name: title, recipeId: id, servings: 1, kcal, proteinG, carbG, fatG };
}

/** Scales the macros that `meal` copied, and does not consult its recipe. */
export function scaleMeal(meal: Meal, servings: number): Meal {
  return { ...meal, ...scaleMacros(meal, servings / meal.servings), servings };
}

export function sortMeals(meals: readonly MealLog[]): MealLog[] {
  return sortBy(meals, (meal) => meal.loggedAt);
}
