import {
  calculateMacroProgress,
  calculateRemainingMacros,
  sumMacros,
} from '@muster/core/fuel/macros';
import { formatNumber } from '@muster/core/units/format';
import { router } from 'expo-router';
import { Card } from '../../components/ui/Card';
import { Figure } from '../../components/ui/Figure';
import { Text } from '../../components/ui/Text';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { MacroBars } from './MacroBars';
import { selectMeals, selectTarget } from './meals/selectors';

export function FuelRemainingCard() {
  const today = useAppSelector(selectToday);
  const target = useAppSelector((state) => selectTarget(state, today));
  const meals = useAppSelector((state) => selectMeals(state, today));
  if (!target) return null;

  const eaten = sumMacros(meals);
  const remaining = calculateRemainingMacros(target, eaten);
  return (
    <Card
      testID="fuel-remaining-card"
      label="Fuel remaining"
      gap="sm"
      accessory={
        <Figure
          value={formatNumber(Math.abs(remaining.kcal))}
          unit={remaining.kcal < 0 ? 'kcal over' : 'kcal'}
        />
      }
      onPress={() => router.navigate('/fuel?section=meals')}
    >
      <MacroBars
        progress={calculateMacroProgress(target, eaten)}
        renderCaption={({ key, label }) => (
          <Text variant="small" color="muted">
            {`${label} `}
            <Text variant="smallStrong">
              {`${formatNumber(Math.abs(remaining[key]))} ${remaining[key] < 0 ? 'g over' : 'g'}`}
            </Text>
          </Text>
        )}
      />
    </Card>
  );
}
