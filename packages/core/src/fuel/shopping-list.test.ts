import { createManualItem, createPlanEntry, createRecipe } from '@muster/test/fuel';
import { describe, expect, test } from 'vitest';
import {
  buildShoppingList,
  groupShoppingItems,
  manualItemSchema,
  type ShoppingItem,
} from './shopping-list';

const CHICKEN = { name: 'chicken', qty: 200, unit: 'g', category: 'protein' };
const SALT = { name: 'salt', category: 'spices' };

/** Plans `servings` of a two-serving recipe made of `ingredients`. */
function buildList(ingredients, { servings = 2, currentItems = [] } = {}) {
  const recipe = createRecipe({ servings: 2, ingredients });
  return buildShoppingList(
    [createPlanEntry({ servings })],
    new Map([[recipe.id, recipe]]),
    currentItems,
  );
}

function checkAll(items: ShoppingItem[]) {
  return items.map((item) => ({ ...item, checked: true }));
}

describe('building a list', () => {
  test('scales a quantity by planned servings over recipe servings', () => {
    expect(buildList([CHICKEN], { servings: 3 })).toMatchObject([{ qty: 300 }]);
  });

  test('merges names that differ in case and outer spaces', () => {
    expect(buildList([CHICKEN, { ...CHICKEN, name: ' Chicken ' }])).toMatchObject([
      { qty: 400, unit: 'g' },
    ]);
  });

  test('merges a name typed with a no-break space', () => {
    const ingredients = ['sea salt', 'sea\u00a0salt'].map((name) => ({ ...SALT, name }));
    expect(buildList(ingredients)).toHaveLength(1);
  });

  test('keeps different units apart', () => {
    expect(buildList([CHICKEN, { ...CHICKEN, qty: 1, unit: 'kg' }])).toHaveLength(2);
  });

  test('merges counts that have no unit', () => {
    const eggs = { name: 'eggs', qty: 2, category: 'protein' };
    expect(buildList([eggs, eggs])).toMatchObject([{ qty: 4, unit: null }]);
  });

  test('merges unmeasured items with each other', () => {
    expect(buildList([SALT, SALT])).toMatchObject([{ name: 'salt', qty: null }]);
  });

  test('keeps an unmeasured item apart from a count of the same name', () => {
    expect(buildList([SALT, { ...SALT, qty: 1 }])).toMatchObject([{ qty: null }, { qty: 1 }]);
  });

  test('skips an entry whose recipe is unknown', () => {
    expect(buildShoppingList([createPlanEntry()], new Map(), [])).toEqual([]);
  });
});

describe('building again', () => {
  test.each([
    { change: 'is unchanged', servings: 2, checked: true },
    { change: 'shrank', servings: 1, checked: true },
    { change: 'grew', servings: 3, checked: false },
  ])('leaves checked $checked when the quantity $change', ({ servings, checked }) => {
    const currentItems = checkAll(buildList([CHICKEN]));
    expect(buildList([CHICKEN], { servings, currentItems })).toMatchObject([{ checked }]);
  });

  test('keeps an unmeasured item checked when the servings grow', () => {
    const currentItems = checkAll(buildList([SALT]));
    expect(buildList([SALT], { servings: 8, currentItems })).toMatchObject([{ checked: true }]);
  });

  test('keeps a manual item apart from a generated one of the same name', () => {
    const manualItem = createManualItem({ ...CHICKEN, qty: 50 });
    expect(buildList([CHICKEN], { currentItems: [manualItem] })).toMatchObject([
      { qty: 200 },
      manualItem,
    ]);
  });

  test('drops a generated item that is no longer planned', () => {
    expect(buildList([SALT], { currentItems: buildList([CHICKEN]) })).toMatchObject([
      { name: 'salt' },
    ]);
  });
});

test('items are grouped by category and sorted by name', () => {
  const salt = createManualItem({ name: 'Salt', category: 'spices' });
  const cumin = createManualItem({ name: 'cumin', category: 'spices' });
  const eggs = createManualItem({ name: 'eggs', category: 'protein' });

  expect(groupShoppingItems([salt, cumin, eggs])).toEqual([
    { category: 'protein', items: [eggs] },
    { category: 'spices', items: [cumin, salt] },
  ]);
});

test('a manual item with a unit needs a quantity', () => {
  const result = manualItemSchema.safeParse({
    name: 'coffee',
    qty: null,
    unit: 'bags',
    category: 'other',
  });
  expect(result.error?.issues).toMatchObject([{ path: ['qty'] }]);
});
