import type { z } from 'zod';
import { localDateSchema, slugSchema, uuidSchema } from '../lib/schemas';
import { macrosSchema } from './macros';

/** Copies its macros, so that editing a recipe does not change history. */
export const mealLogSchema = macrosSchema.extend({
  id: uuidSchema,
  date: localDateSchema,
  recipeId: slugSchema.nullable(),
});
export type MealLog = z.infer<typeof mealLogSchema>;
