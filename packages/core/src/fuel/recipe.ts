import { z } from 'zod';
import { createTextSchema, slugSchema } from '../lib/schemas';
import { ingredientSchema, type Ingredient } from './ingredient';

export const MAX_COOKED_SERVINGS = 50;

export const recipeCategorySchema = z.enum(['breakfast', 'lunch', 'dinner', 'snack', 'trail']);
export type RecipeCategory = z.infer<typeof recipeCategorySchema>;

const gramsPerServingSchema = z
  .number()
  .min(0)
  .max(300, 'Give the grams in one serving, at most 300.');

/** The macros are for one serving. The ingredients make all the `servings`. */
export const recipeSchema = z.object({
  id: slugSchema,
  title: createTextSchema(80).min(1),
  summary: createTextSchema(200).default(''),
  category: recipeCategorySchema,
  isVegetarian: z.boolean().default(false),
  imageUrl: z.string().nullable(),
  durationMin: z.int().min(1).max(1440),
  servings: z.int().min(1).max(MAX_COOKED_SERVINGS),
  kcal: z.number().min(0).max(2000, 'Give the calories in one serving, at most 2,000.'),
  proteinG: gramsPerServingSchema,
  carbG: gramsPerServingSchema,
  fatG: gramsPerServingSchema,
  ingredients: z.array(ingredientSchema),
  steps: z.array(createTextSchema(500).min(1)).min(1).max(20),
});
export type Recipe = z.infer<typeof recipeSchema>;
export type RecipesById = ReadonlyMap<string, Recipe>;

export function scaleIngredients(recipe: Recipe, servings: number): Ingredient[] {
  return recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    qty: ingredient.qty === null ? null : (ingredient.qty * servings) / recipe.servings,
  }));
}
