import type { Recipe } from '@muster/core/fuel/recipe';
import { sortBy } from '@muster/core/lib/arrays';
import type { AppThunk, RootState } from '../../../store/types';
import { fetchRecipes, getRecipesAgeMs, offlineCopyBuilt, type OfflineCopy } from './recipes-slice';
import {
  selectIsLibraryFetched,
  selectIsLibraryPartial,
  selectPinnedRecipeIds,
  selectRecipesById,
  selectRecipesErrorMessage,
} from './selectors';

/** About 130 recipes. Even at 3 bytes a character, the storage row stays under 1 MB. */
const MAX_JSON_LENGTH = 200_000;
const MAX_AGE_MS = 24 * 60 * 60 * 1000;

/** Keeps the recipes that fit `MAX_JSON_LENGTH`, giving priority to `pinnedIds`. */
function buildOfflineCopy(library: readonly Recipe[], pinnedIds: ReadonlySet<string>): OfflineCopy {
  const keptIds = new Set<string>();
  let jsonLength = 0;
  for (const recipe of sortBy(library, ({ id }) => (pinnedIds.has(id) ? 0 : 1))) {
    jsonLength += JSON.stringify(recipe).length;
    if (jsonLength > MAX_JSON_LENGTH) break;
    keptIds.add(recipe.id);
  }
  return {
    // In library order, so that the same recipes give the same string and no disk write.
    recipesJson: JSON.stringify(library.filter(({ id }) => keptIds.has(id))),
    isPartial: keptIds.size < library.length,
  };
}

/** Rebuilds the offline copy from the library in memory, if there is one. */
export function updateOfflineCopy(): AppThunk {
  return (dispatch, getState) => {
    const { library } = getState().recipes;
    if (!library) return;
    dispatch(offlineCopyBuilt(buildOfflineCopy(library, selectPinnedRecipeIds(getState()))));
  };
}

function isPinnedRecipeMissing(state: RootState): boolean {
  if (selectIsLibraryFetched(state)) return false;
  return [...selectPinnedRecipeIds(state)].some((id) => !selectRecipesById(state).has(id));
}

/** Fetches unless the phone holds the whole library, with every favourite and planned recipe. */
export function fetchMissingRecipes(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const isIncomplete = selectIsLibraryPartial(state) || selectRecipesById(state).size === 0;
    if (isIncomplete || isPinnedRecipeMissing(state)) await dispatch(fetchRecipes());
  };
}

/** Fetches only after a failure, or for a stale or insufficient copy, so that most launches do not. */
export function prefetchRecipes(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    const state = getState();
    const hasFailed = selectRecipesErrorMessage(state) !== null;
    const isStale = getRecipesAgeMs(state.recipes, ports.getCurrentTime()) > MAX_AGE_MS;
    if (hasFailed || isStale || isPinnedRecipeMissing(state)) await dispatch(fetchRecipes());
  };
}
