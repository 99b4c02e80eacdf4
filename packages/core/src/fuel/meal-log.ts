import type { z } from 'zod';
import {
  createTextSchema,
  instantSchema,
  localDateSchema,
  slugSchema,
  uuidSchema,
} from '../lib/schemas';
import { macrosSchema } from './macros';
import { servingsSchema } from './servings';

/** Copies its name and the macros of all its servings, so that editing a recipe does not change history. */
export const mealLogSchema = macrosSchema.extend({
  id: uuidSchema,
  date: localDateSchema,
  loggedAt: instantSchema,
  /** May be empty for a meal entered by hand. */
  name: createTextSchema(80),
  recipeId: slugSchema.nullable(),
  servings: servingsSchema,
});
export type MealLog = z.infer<typeof mealLogSchema>;

/** Stored with a day's first meal, so that a later profile change does not alter that day. */
export const macroTargetSchema = macrosSchema.extend({ date: localDateSchema });
