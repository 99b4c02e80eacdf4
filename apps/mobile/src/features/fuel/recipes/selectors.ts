import { recipeSchema, type Recipe, type RecipesById } from '@muster/core/fuel/recipe';
import { buildSearchIndex } from '@muster/core/fuel/recipe-search';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../../store/types';
import { createRecordsSelector } from '../../../sync/selectors';
import { selectPlanEntries } from '../plan/selectors';

/**
 * Empty if another version of the app stored another shape, until the library is fetched again. One
 * version validated and wrote the whole copy, so checking the first recipe is enough.
 */
function parseOfflineCopy(recipesJson: string): Recipe[] {
  const recipes = JSON.parse(recipesJson) as Recipe[];
  const [stored] = recipes;
  const parsed = recipeSchema.safeParse(stored).data;
  return JSON.stringify(parsed) === JSON.stringify(stored) ? recipes : [];
}

const selectOfflineRecipes = createSelector(
  [(state: RootState) => state.recipes.recipesJson],
  parseOfflineCopy,
);

const selectRecipes = (state: RootState) => state.recipes.library ?? selectOfflineRecipes(state);

export const selectIsLibraryFetched = (state: RootState) => state.recipes.library !== null;

export const selectIsLibraryPartial = (state: RootState) =>
  !selectIsLibraryFetched(state) && state.recipes.isPartial;

export const selectRecipesErrorMessage = (state: RootState) => state.recipes.errorMessage;

export const selectIsLibraryLoading = (state: RootState) =>
  !selectIsLibraryFetched(state) && selectRecipesErrorMessage(state) === null;

export const selectRecipesById = createSelector(
  [selectRecipes],
  (recipes): RecipesById => new Map(recipes.map((recipe) => [recipe.id, recipe])),
);

export function selectRecipeTitle(state: RootState, recipeId: string): string {
  const placeholder = selectIsLibraryLoading(state) ? 'Loading recipe' : 'Recipe unavailable';
  return selectRecipesById(state).get(recipeId)?.title ?? placeholder;
}

export const selectSearchIndex = createSelector([selectRecipes], buildSearchIndex);

export const selectFavoriteIds = createSelector(
  [createRecordsSelector('favorites')],
  (favorites) => new Set(favorites.map(({ recipeId }) => recipeId)),
);

/** The favourite and planned recipes, which the offline copy keeps first. */
export const selectPinnedRecipeIds = createSelector(
  [selectFavoriteIds, selectPlanEntries],
  (favoriteIds, entries) => new Set([...favoriteIds, ...entries.map(({ recipeId }) => recipeId)]),
);
