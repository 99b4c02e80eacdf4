import { z } from 'zod';
import { groupBy, sortBy } from '../lib/arrays';
import { roundHalfUp, sumBy } from '../lib/math';
import { createTextSchema } from '../lib/schemas';
import {
  ingredientCategorySchema,
  ingredientSchema,
  unitNeedsQuantity,
  type Ingredient,
} from './ingredient';
import type { MealPlanEntry } from './meal-plan';
import { scaleIngredients, type RecipesById } from './recipe';

/** Totals are rounded, so that floating-point error never counts as a larger amount. */
const QUANTITY_DECIMAL_PLACES = 6;

export const shoppingItemSchema = ingredientSchema.extend({
  /** A UUID for a manual item. Otherwise the merge key, so that two phones build the same records. */
  id: createTextSchema(200).min(1),
  qty: z.number().min(0).nullable(),
  checked: z.boolean(),
  manual: z.boolean(),
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;

/** Parses the form for an item added by hand, in which a blank unit is an empty string. */
export const manualItemSchema = ingredientSchema
  .extend({
    unit: z.preprocess((text: string) => text.trim() || null, ingredientSchema.shape.unit),
  })
  .check(unitNeedsQuantity);

function getMergeKey({ name, qty, unit }: Ingredient): string {
  // Text copied from a web page can hold no-break spaces.
  const normalizedName = name.replace(/\s+/g, ' ').toLowerCase();
  return [normalizedName, unit, qty === null ? 'unmeasured' : 'measured'].join('|');
}

function listPlannedIngredients(entries: readonly MealPlanEntry[], recipesById: RecipesById) {
  // Sorted, because a merged item takes its spelling and category from its first ingredient.
  return sortBy(entries, (entry) => entry.recipeId).flatMap(({ recipeId, servings }) => {
    const recipe = recipesById.get(recipeId);
    return recipe ? scaleIngredients(recipe, servings) : [];
  });
}

function mergeIngredients(ingredients: readonly Ingredient[]): Ingredient[] {
  return [...groupBy(ingredients, getMergeKey).values()].flatMap((group) => {
    const [first] = group;
    if (!first) return [];
    const total = roundHalfUp(
      sumBy(group, ({ qty }) => qty ?? 0),
      QUANTITY_DECIMAL_PLACES,
    );
    return { ...first, qty: first.qty === null ? null : total };
  });
}

/**
 * Returns the whole list for `entries`. Of `currentItems`, manual items are kept, and a generated
 * item stays checked unless its quantity grew. An entry whose recipe is unknown adds nothing.
 */
export function buildShoppingList(
  entries: readonly MealPlanEntry[],
  recipesById: RecipesById,
  currentItems: readonly ShoppingItem[],
): ShoppingItem[] {
  const checkedItemsById = new Map(
    currentItems.filter((item) => item.checked).map((item) => [item.id, item]),
  );

  const generatedItems = mergeIngredients(listPlannedIngredients(entries, recipesById)).map(
    (ingredient) => {
      const id = getMergeKey(ingredient);
      const checkedItem = checkedItemsById.get(id);
      const checked = checkedItem !== undefined && (ingredient.qty ?? 0) <= (checkedItem.qty ?? 0);
      return { ...ingredient, id, checked, manual: false };
    },
  );
  return [...generatedItems, ...currentItems.filter((item) => item.manual)];
}

/** Returns the non-empty categories in a fixed order, each sorted by name. */
export function groupShoppingItems(items: readonly ShoppingItem[]) {
  const sortedItems = sortBy(items, ({ name, id }) => `${name.toLowerCase()}\n${id}`);
  const itemsByCategory = groupBy(sortedItems, (item) => item.category);
  return ingredientCategorySchema.options
    .map((category) => ({ category, items: itemsByCategory.get(category) ?? [] }))
    .filter((group) => group.items.length > 0);
}
