import type { Recipe, RecipeCategory } from '@muster/core/fuel/recipe';
import {
  EMPTY_RECIPE_FILTER,
  searchRecipes,
  type RecipeFilter,
} from '@muster/core/fuel/recipe-search';
import { useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { screenContentStyle } from '../../../components/ui/Screen';
import { useAppSelector } from '../../../store/hooks';
import { LibraryLoadingState } from './LibraryLoadingState';
import { RecipeFilters } from './RecipeFilters';
import { RecipeRow } from './RecipeRow';
import { selectFavoriteIds, selectIsLibraryPartial, selectSearchIndex } from './selectors';

function EmptyResults({
  isFavoritesOnly,
  onReset,
}: {
  isFavoritesOnly: boolean;
  onReset: () => void;
}) {
  const hasRecipes = useAppSelector((state) => selectSearchIndex(state).length > 0);
  const hasFavorites = useAppSelector((state) => selectFavoriteIds(state).size > 0);
  if (!hasRecipes) {
    return (
      <LibraryLoadingState>
        <EmptyState
          icon="restaurant-outline"
          title="No recipes yet"
          message="Until some are added, you can log your meals by hand."
        />
      </LibraryLoadingState>
    );
  }

  const resetButton = <Button label="Show all recipes" onPress={onReset} />;
  return isFavoritesOnly && !hasFavorites ? (
    <EmptyState
      icon="heart-outline"
      title="No favourites yet"
      message="Open a recipe and tap the heart to keep it here."
    >
      {resetButton}
    </EmptyState>
  ) : (
    <EmptyState
      icon="search"
      title="No recipes match"
      message="Try another word, or fewer filters."
    >
      {resetButton}
    </EmptyState>
  );
}

const PARTIAL_LIBRARY_NOTICE = (
  <Notice message="These are the recipes saved on this phone. Connect to see them all." />
);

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
  const [filter, setFilter] = useState(EMPTY_RECIPE_FILTER);
  const listRef = useRef<FlatList<Recipe>>(null);

  function changeFilter(changes: Partial<RecipeFilter>) {
    setFilter((previous) => ({ ...previous, ...changes }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <RecipeFilters filter={filter} onChange={changeFilter} />
      <FlatList
        ref={listRef}
        testID="recipe-list"
        data={searchRecipes(searchIndex, filter, { favoriteIds, preferredCategory })}
        // Keyed by index, so that a keystroke updates the mounted rows instead of replacing them.
        keyExtractor={(_recipe, index) => String(index)}
        renderItem={({ item }) => (
          <RecipeRow recipe={item} isFavorite={favoriteIds.has(item.id)} onSelect={onSelect} />
        )}
        ListHeaderComponent={isPartial ? PARTIAL_LIBRARY_NOTICE : null}
        ListEmptyComponent={
          <EmptyResults
            isFavoritesOnly={filter.isFavoritesOnly}
            onReset={() => setFilter(EMPTY_RECIPE_FILTER)}
          />
        }
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenContentStyle}
      />
    </>
  );
}
