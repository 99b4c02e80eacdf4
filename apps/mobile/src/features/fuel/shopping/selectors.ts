import type { IngredientCategory } from '@muster/core/fuel/ingredient';
import { groupShoppingItems, type ShoppingItem } from '@muster/core/fuel/shopping-list';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../../../store/types';
import { createRecordsSelector } from '../../../sync/selectors';

export const selectShoppingItems = createRecordsSelector('shoppingItems');

export const selectShoppingItemsById = createSelector(
  [selectShoppingItems],
  (items) => new Map(items.map((item) => [item.id, item])),
);

export const selectItemCount = (state: RootState) => selectShoppingItems(state).length;

export const selectCheckedIds = createSelector([selectShoppingItems], (items) =>
  items.filter((item) => item.checked).map((item) => item.id),
);

/** A category's heading when `itemId` is null, and otherwise an item under it. */
export interface ListEntry {
  category: IngredientCategory;
  itemId: string | null;
}

type ItemsById = ReadonlyMap<string, ShoppingItem>;

function haveSameLayout(left: ItemsById, right: ItemsById): boolean {
  return (
    left.size === right.size &&
    [...left.values()].every(
      ({ id, name, category }) =>
        right.get(id)?.name === name && right.get(id)?.category === category,
    )
  );
}

/** Keeps its reference across a check-off, so that one row renders and the list does not. */
export const selectListEntries = createSelector(
  [selectShoppingItemsById],
  (itemsById): ListEntry[] =>
    groupShoppingItems([...itemsById.values()]).flatMap(({ category, items }) => [
      { category, itemId: null },
      ...items.map(({ id }) => ({ category, itemId: id })),
    ]),
  { memoize: lruMemoize, memoizeOptions: { equalityCheck: haveSameLayout } },
);
