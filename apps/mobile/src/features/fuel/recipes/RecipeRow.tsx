import type { Recipe } from '@muster/core/fuel/recipe';
import { joinDetails } from '@muster/core/lib/text';
import { formatDuration, formatNumber } from '@muster/core/units/format';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { RecipePicture } from './RecipePicture';

function FavoriteMark() {
  return (
    <View role="img" aria-label="Favourite">
      <Icon name="heart" color="accent" />
    </View>
  );
}

interface RecipeRowProps {
  recipe: Recipe;
  isFavorite: boolean;
  onSelect: (recipe: Recipe) => void;
}

export function RecipeRow({ recipe, isFavorite, onSelect }: RecipeRowProps) {
  return (
    <ListRow
      leading={<RecipePicture recipe={recipe} variant="thumbnail" />}
      title={recipe.title}
      subtitle={joinDetails(
        `${formatNumber(recipe.kcal)} kcal`,
        `${formatNumber(recipe.proteinG)} g protein`,
        formatDuration(recipe.durationMin * 60),
      )}
      trailing={isFavorite && <FavoriteMark />}
      onPress={() => onSelect(recipe)}
    />
  );
}
