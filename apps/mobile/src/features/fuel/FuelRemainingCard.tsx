import { calculateRemainingMacros, sumMacros } from '@muster/core/fuel/macros';
import { formatNumber } from '@muster/core/units/format';
import { router } from 'expo-router';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { Figure } from '../../components/ui/Figure';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { selectMeals, selectTarget } from './meals/selectors';
import { NUTRIENTS } from './nutrients';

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
      onPress={() => router.navigate('/fuel')}
    >
      <Row align="flex-start">
        {NUTRIENTS.map(({ key, label, color }) => (
          <Column key={key} fill gap="xs">
            <ProgressBar fraction={eaten[key] / Math.max(target[key], 1)} color={color} />
            <Text variant="small" color="muted">
              {`${label} `}
              <Text variant="smallStrong">
                {`${formatNumber(Math.abs(remaining[key]))} ${remaining[key] < 0 ? 'g over' : 'g'}`}
              </Text>
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
