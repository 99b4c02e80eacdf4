import { IconButton } from '../../../components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { setFavorite } from './favorite-actions';
import { selectFavoriteIds } from './selectors';

export function FavoriteButton({ recipeId }: { recipeId: string }) {
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector((state) => selectFavoriteIds(state).has(recipeId));
  return (
    <IconButton
      isRaised
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'accent' : 'text'}
      label={isFavorite ? 'Remove from favourites' : 'Add to favourites'}
      onPress={() => void dispatch(setFavorite(recipeId, !isFavorite))}
    />
  );
}
