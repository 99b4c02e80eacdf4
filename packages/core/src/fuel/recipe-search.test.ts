import { createRecipe } from '@muster/test/fuel';
import { expect, test } from 'vitest';
import {
  EMPTY_RECIPE_FILTER,
  buildSearchIndex,
  searchRecipes,
  type RecipeFilter,
} from './recipe-search';

function createIngredients(...names: string[]) {
  return names.map((name) => ({ name, category: 'other' as const }));
}

const INDEX = buildSearchIndex([
  createRecipe({
    id: 'pudding',
    title: 'Rice pudding',
    category: 'snack',
    isVegetarian: true,
    ingredients: createIngredients('milk'),
  }),
  createRecipe({
    id: 'chilli',
    title: 'Chilli (mild)',
    category: 'dinner',
    ingredients: createIngredients('rice', 'jalapeño'),
  }),
  createRecipe({
    id: 'omelette',
    title: 'Omelette',
    category: 'breakfast',
    ingredients: createIngredients('eggs', 'ham'),
  }),
]);

function searchIds(filter: Partial<RecipeFilter>, context = {}) {
  return searchRecipes(
    INDEX,
    { ...EMPTY_RECIPE_FILTER, ...filter },
    { favoriteIds: new Set(), ...context },
  ).map(({ id }) => id);
}

test('lists every recipe by title for a blank query', () => {
  expect(searchIds({ query: '  ' })).toEqual(['chilli', 'omelette', 'pudding']);
});

test('ranks a title match above an ingredient match', () => {
  expect(searchIds({ query: 'rice' })).toEqual(['pudding', 'chilli']);
});

test('requires every word of the query', () => {
  expect(searchIds({ query: 'milk, rice' })).toEqual(['pudding']);
});

test('ignores case and diacritics', () => {
  expect(searchIds({ query: 'JALAPENO' })).toEqual(['chilli']);
});

test('matches punctuation literally', () => {
  expect(searchIds({ query: '(mi' })).toEqual(['chilli']);
});

test('filters by category', () => {
  expect(searchIds({ category: 'breakfast' })).toEqual(['omelette']);
});

test('filters to vegetarian recipes', () => {
  expect(searchIds({ isVegetarianOnly: true })).toEqual(['pudding']);
});

test('filters to favourites', () => {
  expect(searchIds({ isFavoritesOnly: true }, { favoriteIds: new Set(['chilli']) })).toEqual([
    'chilli',
  ]);
});

test('lists the preferred category first', () => {
  expect(searchIds({}, { preferredCategory: 'snack' })).toEqual(['pudding', 'chilli', 'omelette']);
});
