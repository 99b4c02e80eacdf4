import { formatEstimatedDuration } from '@muster/core/training/step-format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { ADJUSTMENT_TONES, AdjustmentBadge } from '../daily-workout/AdjustmentBadge';
import { AdjustmentSheet } from '../daily-workout/AdjustmentSheet';
import { explainAdjustment } from '../daily-workout/explanation';
import type { DailyWorkout } from '../daily-workout/selectors';
import { StepComparison } from '../daily-workout/StepComparison';
import { formatPlanDate } from '../programs/descriptions';
import { selectFatigue } from '../progress/selectors';
import { selectHasDraft } from '../workout/selectors';
import { useOpenWorkout } from '../workout/use-open-workout';
import { MissingMaxLink } from './MissingMaxLink';

const NO_BREAK_SPACE = '\u00a0';

export function WorkoutCard({ daily }: { daily: DailyWorkout }) {
  const units = useAppSelector(selectUnits);
  const hasOpenWorkout = useAppSelector(selectHasDraft);
  const fatigue = useAppSelector(selectFatigue);
  const openWorkout = useOpenWorkout();
  const [isChoosing, setIsChoosing] = useState(false);

  const { program, workout, adjustment, prescriptions, isDueToday } = daily;
  const prescription = prescriptions[adjustment];
  const context = isDueToday ? program.title : `Next: ${formatPlanDate(daily.scheduledDate)}`;
  const position = `Week ${workout.week}, day ${workout.day}`.replaceAll(' ', NO_BREAK_SPACE);

  return (
    <Card
      testID="workout-card"
      label={`${context} · ${position}`}
      accessory={<AdjustmentBadge adjustment={adjustment} />}
    >
      <Touchable accessibilityHint="Opens the workout" onPress={() => openWorkout(daily)}>
        <Column gap="md">
          <Row wrap align="baseline" style={styles.title}>
            <Text variant="heading">{prescription.title}</Text>
            <Text variant="small" color="muted">
              {formatEstimatedDuration(prescription)}
            </Text>
          </Row>
          <Notice tone={ADJUSTMENT_TONES[adjustment]} message={explainAdjustment(daily, fatigue)} />
          <StepComparison
            prescription={prescription}
            planned={adjustment === 'reduced' ? prescriptions.none : undefined}
            units={units}
          />
        </Column>
      </Touchable>
      {hasOpenWorkout ? (
        <Button
          variant="primary"
          icon="play"
          label="Resume workout"
          onPress={() => openWorkout(daily)}
        />
      ) : (
        <Row>
          <Button
            fill
            variant={isDueToday ? 'primary' : 'secondary'}
            icon="play"
            label={isDueToday ? 'Start workout' : 'Train anyway'}
            onPress={() => openWorkout(daily)}
          />
          <Button label="Change" onPress={() => setIsChoosing(true)} />
        </Row>
      )}
      {hasOpenWorkout ? null : <MissingMaxLink prescription={prescription} />}
      {isChoosing ? <AdjustmentSheet daily={daily} onClose={() => setIsChoosing(false)} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { rowGap: 0 } });
