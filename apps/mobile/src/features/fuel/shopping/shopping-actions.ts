import type { Ingredient } from '@muster/core/fuel/ingredient';
import type { MealPlanEntry } from '@muster/core/fuel/meal-plan';
import { buildShoppingList, type ShoppingItem } from '@muster/core/fuel/shopping-list';
import { shallowEqual } from 'react-redux';
import { deleteRecords, saveRecords, type SaveThunk } from '../../../sync/writes';
import { selectRecipesById } from '../recipes/selectors';
import { selectCheckedIds, selectShoppingItems, selectShoppingItemsById } from './selectors';

/** Writes only the differences, so that it does not undo another phone's check-offs. */
export function rebuildShoppingList(
  entries: readonly MealPlanEntry[],
  { keepsChecked } = { keepsChecked: true },
): SaveThunk {
  return (dispatch, getState) => {
    const retainedItems = selectShoppingItems(getState()).filter(
      (item) => keepsChecked || !item.checked,
    );
    const newItems = buildShoppingList(entries, selectRecipesById(getState()), retainedItems);

    const currentItemsById = selectShoppingItemsById(getState());
    const newIds = new Set(newItems.map(({ id }) => id));
    const changedItems = newItems.filter(
      (item) => !shallowEqual(item, currentItemsById.get(item.id)),
    );
    const deletedIds = [...currentItemsById.keys()].filter((id) => !newIds.has(id));
    return dispatch(saveRecords('shoppingItems', changedItems, deletedIds));
  };
}

export function addManualItem(ingredient: Ingredient): SaveThunk {
  return (dispatch, _getState, { ports }) => {
    const item = { ...ingredient, id: ports.createUuid(), checked: false, manual: true };
    return dispatch(saveRecords('shoppingItems', [item]));
  };
}

export function setItemChecked(item: ShoppingItem, checked: boolean): SaveThunk {
  return saveRecords('shoppingItems', [{ ...item, checked }]);
}

export function clearCheckedItems(): SaveThunk {
  return (dispatch, getState) =>
    dispatch(deleteRecords('shoppingItems', selectCheckedIds(getState())));
}
