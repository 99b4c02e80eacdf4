import type { MealLog } from '@muster/core/fuel/meal-log';
import { formatCount, joinDetails } from '@muster/core/lib/text';
import { formatNumber } from '@muster/core/units/format';
import { Figure } from '../../../components/ui/Figure';
import { ListRow } from '../../../components/ui/ListRow';
import { NUTRIENTS } from '../nutrients';

export function MealRow({ meal, onPress }: { meal: MealLog; onPress?: () => void }) {
  return (
    <ListRow
      title={joinDetails(
        meal.name || 'Meal',
        meal.servings !== 1 && formatCount(meal.servings, 'serving'),
      )}
      subtitle={joinDetails(
        ...NUTRIENTS.map(({ key, label }) => `${label} ${formatNumber(meal[key])}`),
      )}
      trailing={<Figure value={formatNumber(meal.kcal)} unit="kcal" />}
      onPress={onPress}
    />
  );
}
