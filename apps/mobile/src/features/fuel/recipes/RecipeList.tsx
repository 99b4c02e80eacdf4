import type { Recipe, RecipeCategory } from '@muster/core/fuel/recipe';
import {
  EMPTY_RECIPE_FILTER,
  searchRecipes,
  type RecipeFilter,
} from '@muster/core/fuel/recipe-search';
import { useRef, useState } from 'react';
import { FlatList, Keyboard, useWindowDimensions } from 'react-native';
import { Notice } from '../../../components/ui/Notice';
import { screenContentStyle } from '../../../components/ui/Screen';
import { useAppSelector } from '../../../store/hooks';
import { EmptyResults } from './EmptyResults';
import { RecipeFilters } from './RecipeFilters';
import { THUMBNAIL_SIZE } from './RecipePicture';
import { RecipeRow } from './RecipeRow';
import {
  selectFavoriteIds,
  selectIsLibraryPartial,
  selectRecipesErrorMessage,
  selectSearchIndex,
} from './selectors';

const MIN_ROW_HEIGHT = THUMBNAIL_SIZE + screenContentStyle.gap;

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
  // Until it is scrolled, the list holds just over one screen of rows, so a keystroke renders few.
  const firstPageSize = Math.floor(useWindowDimensions().height / MIN_ROW_HEIGHT);
  const [isFirstPageOnly, setIsFirstPageOnly] = useState(true);
  const listRef = useRef<FlatList<Recipe>>(null);
  const results = searchRecipes(searchIndex, filter, { favoriteIds, preferredCategory });

  function changeFilter(changes: Partial<RecipeFilter>) {
    setFilter((previous) => ({ ...previous, ...changes }));
    setIsFirstPageOnly(true);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function handleSelect(recipe: Recipe) {
    Keyboard.dismiss();
    onSelect(recipe);
  }

  return (
    <>
      <RecipeFilters filter={filter} onChange={changeFilter} />
      <FlatList
        ref={listRef}
        testID="recipe-list"
        data={isFirstPageOnly ? results.slice(0, firstPageSize) : results}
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
        onScroll={({ nativeEvent }) => {
          if (nativeEvent.contentOffset.y > 0) setIsFirstPageOnly(false);
        }}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenContentStyle}
      />
    </>
  );
}
