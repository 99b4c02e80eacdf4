import {
  calculateMacroProgress,
  calculateRemainingMacros,
  sumMacros,
  type Macros,
} from '@muster/core/fuel/macros';
import { formatDate, type LocalDate } from '@muster/core/lib/dates';
import { formatNumber } from '@muster/core/units/format';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../components/theme';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { selectToday } from '../../../store/app-slice';
import { useAppSelector } from '../../../store/hooks';
import { NUTRIENTS } from '../nutrients';
import { TargetExplanation } from './TargetExplanation';

interface MacroSummaryCardProps {
  date: LocalDate;
  meals: readonly Macros[];
  target: Macros;
}

export function MacroSummaryCard({ date, meals, target }: MacroSummaryCardProps) {
  const today = useAppSelector(selectToday);
  const eaten = sumMacros(meals);
  const progress = calculateMacroProgress(target, eaten);
  const remainingKcal = calculateRemainingMacros(target, eaten).kcal;
  const badge =
    remainingKcal < 0 ? (
      <Badge tone="amber" label={`${formatNumber(-remainingKcal)} over`} />
    ) : (
      <Badge label={`${formatNumber(remainingKcal)} left`} />
    );

  return (
    <Card
      testID="macro-summary"
      label={date === today ? 'Eaten today' : `Eaten ${formatDate(date, 'dddd')}`}
      accessory={badge}
    >
      <Column gap="xs">
        <Row accessible align="baseline" wrap>
          <Text variant="display">{formatNumber(eaten.kcal)}</Text>
          <Text color="muted">{`of ${formatNumber(target.kcal)} kcal`}</Text>
        </Row>
        <ProgressBar fraction={progress.kcal} color="text" />
      </Column>
      <Row align="stretch">
        {NUTRIENTS.map((nutrient) => (
          <Column key={nutrient.key} accessible fill gap="sm" style={styles.tile}>
            <Column>
              <Text variant="label" color="muted">
                {nutrient.label}
              </Text>
              <Text variant="figure">{formatNumber(eaten[nutrient.key])}</Text>
              <Text
                variant="small"
                color="muted"
              >{`of ${formatNumber(target[nutrient.key])} g`}</Text>
            </Column>
            <ProgressBar fraction={progress[nutrient.key]} color={nutrient.color} />
          </Column>
        ))}
      </Row>
      <TargetExplanation date={date} target={target} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
});
