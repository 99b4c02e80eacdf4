import type { Recipe, RecipeCategory } from '@muster/core/fuel/recipe';
import {
  EMPTY_RECIPE_FILTER,
  searchRecipes,
  type RecipeFilter,
} from '@muster/core/fuel/recipe-search';
import { useRef, useState } from 'react';
import { Keyboard, type FlatList } from 'react-native';
import { List } from '../../../components/ui/List';
import { Notice } from '../../../components/ui/Notice';
import { useAppSelector } from '../../../store/hooks';
import { useDispatchOnFocus } from '../use-dispatch-on-focus';
import { EmptyResults } from './EmptyResults';
import { fetchMissingRecipes } from './offline-copy';
import { RecipeFilters } from './RecipeFilters';
import { RecipeRow } from './RecipeRow';
import {
  selectFavoriteIds,
  selectIsLibraryPartial,
  selectRecipesErrorMessage,
  selectSearchIndex,
} from './selectors';

/** About one screen of rows. */
const INITIAL_ROW_COUNT = 8;

function PartialLibraryNotice() {
  return <Notice message="These are the recipes saved on this phone. Connect to see them all." />;
}

interface RecipeListProps {
  /** Recipes of this category are listed first. */
  preferredCategory?: RecipeCategory;
  onSelect: (recipe: Recipe) => void;
}

/** The searchable library. It scrolls itself. */
export function RecipeList({ preferredCategory, onSelect }: RecipeListProps) {
  const searchIndex = useAppSelector(selectSearchIndex);
  const favoriteIds = useAppSelector(selectFavoriteIds);
  const isPartial = useAppSelector(selectIsLibraryPartial);
  const errorMessage = useAppSelector(selectRecipesErrorMessage);
  const [filter, setFilter] = useState(EMPTY_RECIPE_FILTER);
  const listRef = useRef<FlatList<Recipe>>(null);
  useDispatchOnFocus(fetchMissingRecipes);
  const results = searchRecipes(searchIndex, filter, { favoriteIds, preferredCategory });

  function changeFilter(changes: Partial<RecipeFilter>) {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setFilter((previous) => ({ ...previous, ...changes }));
  }

  function handleSelect(recipe: Recipe) {
    Keyboard.dismiss();
    onSelect(recipe);
  }

  return (
    <>
      <RecipeFilters filter={filter} onChange={changeFilter} />
      <List
        ref={listRef}
        testID="recipe-list"
        data={results}
        // Keyed by index, so that a keystroke updates the mounted rows instead of replacing them.
        keyExtractor={(_recipe, index) => String(index)}
        renderItem={({ item }) => (
          <RecipeRow recipe={item} isFavorite={favoriteIds.has(item.id)} onSelect={handleSelect} />
        )}
        ListHeaderComponent={isPartial && errorMessage ? PartialLibraryNotice : null}
        ListEmptyComponent={
          <EmptyResults
            isFavoritesOnly={filter.isFavoritesOnly}
            onReset={() => setFilter(EMPTY_RECIPE_FILTER)}
          />
        }
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardDismissMode="on-drag"
      />
    </>
  );
}
