import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useAppSelector } from '../../../store/hooks';
import { LibraryLoadingState } from './LibraryLoadingState';
import { selectFavoriteIds, selectSearchIndex } from './selectors';

interface EmptyResultsProps {
  isFavoritesOnly: boolean;
  onReset: () => void;
}

export function EmptyResults({ isFavoritesOnly, onReset }: EmptyResultsProps) {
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
