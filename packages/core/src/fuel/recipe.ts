import { z } from 'zod';
import { createTextSchema, slugSchema } from '../lib/schemas';
import { ingredientSchema, unitNeedsQuantity, type Ingredient } from './ingredient';
import { calculateKcal, type Macros } from './macros';

export const MAX_COOKED_SERVINGS = 50;

// Food tables count fibre below 4 kcal a gram, so correct figures differ by a few per cent.
const KCAL_RELATIVE_TOLERANCE = 0.1;
const KCAL_ABSOLUTE_TOLERANCE = 20;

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

function validateKcal(macros: Macros, context: z.RefinementCtx): void {
  const expectedKcal = calculateKcal(macros);
  const tolerance = Math.max(expectedKcal * KCAL_RELATIVE_TOLERANCE, KCAL_ABSOLUTE_TOLERANCE);
  if (Math.abs(macros.kcal - expectedKcal) <= tolerance) return;
  context.addIssue({
    code: 'custom',
    path: ['kcal'],
    message: `${macros.kcal} disagrees with proteinG, carbG and fatG, which add up to ${Math.round(expectedKcal)} kcal.`,
  });
}

/** Refuses unknown keys, because a misspelled `qty` would otherwise read as "as needed". */
export const recipeFileSchema = z
  .strictObject({
    ...recipeSchema.omit({ imageUrl: true }).shape,
    image: z
      .string()
      .regex(/^[^/\\]+$/, 'Give the name of a file beside the recipe, with no directory.')
      .optional(),
    ingredients: z
      .array(z.strictObject(ingredientSchema.shape).check(unitNeedsQuantity))
      .min(1)
      .max(40),
  })
  .superRefine(validateKcal);

export function scaleIngredients(recipe: Recipe, servings: number): Ingredient[] {
  return recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    qty: ingredient.qty === null ? null : (ingredient.qty * servings) / recipe.servings,
  }));
}
