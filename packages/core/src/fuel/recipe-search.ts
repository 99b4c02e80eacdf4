import { groupBy, sortBy } from '../lib/arrays';
import type { Recipe, RecipeCategory } from './recipe';

export interface RecipeFilter {
  query: string;
  category: RecipeCategory | null;
  isFavoritesOnly: boolean;
  isVegetarianOnly: boolean;
}

export const EMPTY_RECIPE_FILTER: RecipeFilter = {
  query: '',
  category: null,
  isFavoritesOnly: false,
  isVegetarianOnly: false,
};

interface SearchEntry {
  recipe: Recipe;
  titleText: string;
  /** The title and every ingredient name. */
  fullText: string;
}

interface SearchContext {
  favoriteIds: ReadonlySet<string>;
  preferredCategory?: RecipeCategory;
}

/** Lower-cases `text` and strips its diacritics. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Normalizes and sorts once, so that a keystroke only compares strings. */
export function buildSearchIndex(recipes: readonly Recipe[]): SearchEntry[] {
  const entries = recipes.map((recipe) => ({
    recipe,
    titleText: normalizeText(recipe.title),
    fullText: normalizeText(
      [recipe.title, ...recipe.ingredients.map(({ name }) => name)].join(' '),
    ),
  }));
  return sortBy(entries, (entry) => entry.titleText);
}

/** A recipe must contain every word of the query. Title matches rank first, then `preferredCategory`. */
export function searchRecipes(
  index: readonly SearchEntry[],
  filter: RecipeFilter,
  { favoriteIds, preferredCategory }: SearchContext,
): Recipe[] {
  const words = normalizeText(filter.query).split(/[\s,]+/);
  const matchesQuery = (text: string) => words.every((word) => text.includes(word));

  const matches = index.filter(
    ({ recipe, fullText }) =>
      (filter.category === null || recipe.category === filter.category) &&
      (!filter.isVegetarianOnly || recipe.isVegetarian) &&
      (!filter.isFavoritesOnly || favoriteIds.has(recipe.id)) &&
      matchesQuery(fullText),
  );
  const entriesByRank = groupBy(
    matches,
    ({ recipe, titleText }) =>
      (matchesQuery(titleText) ? 0 : 2) + (recipe.category === preferredCategory ? 0 : 1),
  );
  return sortBy(entriesByRank, ([rank]) => rank).flatMap(([, entries]) =>
    entries.map(({ recipe }) => recipe),
  );
}
