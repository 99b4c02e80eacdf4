import { z } from 'zod';
import { createTextSchema } from '../lib/schemas';

export const ingredientCategorySchema = z.enum([
  'protein',
  'produce',
  'dairy',
  'grains',
  'spices',
  'pantry',
  'other',
]);
export type IngredientCategory = z.infer<typeof ingredientCategorySchema>;

export const ingredientSchema = z.object({
  name: createTextSchema(60).min(1, 'Enter a name.'),
  /** Null means "as needed". */
  qty: z
    .number('Enter a plain number from 0.01 to 100,000, or leave it out.')
    .min(0.01)
    .max(100_000)
    .nullable()
    .default(null),
  /** Null for a count, such as 3 eggs. */
  unit: createTextSchema(16).min(1).nullable().default(null),
  category: ingredientCategorySchema,
});
export type Ingredient = z.infer<typeof ingredientSchema>;
export type Amount = Pick<Ingredient, 'qty' | 'unit'>;

export const unitNeedsQuantity = z.refine<Amount>(
  ({ qty, unit }) => qty !== null || unit === null,
  {
    path: ['qty'],
    message: 'Enter a quantity to go with the unit.',
  },
);
