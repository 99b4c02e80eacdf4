import { z } from 'zod';
import { ingredientSchema, unitNeedsQuantity } from './ingredient';
import { calculateKcal, type Macros } from './macros';
import { recipeSchema } from './recipe';

// Food tables count fibre below 4 kcal a gram, so correct figures differ by a few per cent.
const KCAL_RELATIVE_TOLERANCE = 0.1;
const KCAL_ABSOLUTE_TOLERANCE = 20;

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
