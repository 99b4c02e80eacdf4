import { createPlanEntry, createRecipe } from '@muster/test/fuel';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ingredientCategorySchema } from './ingredient';
import { buildShoppingList, shoppingItemSchema } from './shopping-list';

const RECIPE_IDS = ['first', 'second', 'third', 'fourth'];

const amountArbitrary = fc.oneof(
  fc.constant({ qty: null, unit: null }),
  fc.record({
    qty: fc.integer({ min: 1, max: 10_000_000 }).map((hundredths) => hundredths / 100),
    unit: fc.constantFrom(null, 'g', 'tbsp'),
  }),
);

const ingredientArbitrary = fc
  .tuple(
    fc.constantFrom('rice', 'Rice', ' RICE ', 'salt', 'eggs'),
    fc.constantFrom(...ingredientCategorySchema.options),
    amountArbitrary,
  )
  .map(([name, category, amount]) => ({ name, category, ...amount }));

const servingsArbitrary = fc.integer({ min: 1, max: 50 });

const libraryArbitrary = fc
  .tuple(
    ...RECIPE_IDS.map((id) =>
      fc.record({
        id: fc.constant(id),
        servings: servingsArbitrary,
        ingredients: fc.array(ingredientArbitrary),
      }),
    ),
  )
  .map((recipes) => new Map(recipes.map((fields) => [fields.id, createRecipe(fields)])));

const planArbitrary = fc.array(
  fc
    .record({ recipeId: fc.constantFrom(...RECIPE_IDS), servings: servingsArbitrary })
    .map(createPlanEntry),
  { maxLength: 28 },
);

function describeLine({ name, qty, unit }) {
  return `${name.toLowerCase()}, ${qty === null ? 'as needed' : (unit ?? 'count')}`;
}

test('each ingredient has one line, whose total equals its total in the plan', () => {
  fc.assert(
    fc.property(planArbitrary, libraryArbitrary, (plan, library) => {
      const expectedTotals = new Map<string, number>();
      for (const entry of plan) {
        const recipe = library.get(entry.recipeId);
        for (const ingredient of recipe.ingredients) {
          const line = describeLine(ingredient);
          const quantity = (ingredient.qty ?? 0) * (entry.servings / recipe.servings);
          expectedTotals.set(line, (expectedTotals.get(line) ?? 0) + quantity);
        }
      }

      const list = buildShoppingList(plan, library, []);

      expect(list.map(describeLine).sort()).toEqual([...expectedTotals.keys()].sort());
      for (const item of list)
        expect(item.qty ?? 0).toBeCloseTo(expectedTotals.get(describeLine(item)), 4);
    }),
  );
});

test('building twice changes nothing, whichever items were checked', () => {
  fc.assert(
    fc.property(
      planArbitrary,
      libraryArbitrary,
      fc.func(fc.boolean()),
      (plan, library, isChecked) => {
        const list = buildShoppingList(plan, library, []).map((item) => ({
          ...item,
          checked: isChecked(item.id),
        }));
        expect(buildShoppingList(plan, library, list)).toEqual(list);
      },
    ),
  );
});

test('every generated item passes the schema of its collection unchanged', () => {
  fc.assert(
    fc.property(planArbitrary, libraryArbitrary, (plan, library) => {
      const list = buildShoppingList(plan, library, []);
      expect(shoppingItemSchema.array().parse(list)).toEqual(list);
    }),
  );
});
