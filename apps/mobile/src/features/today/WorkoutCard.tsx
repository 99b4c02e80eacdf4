import { formatDate } from '@muster/core/lib/dates';
import { formatEstimatedDuration } from '@muster/core/training/step-format';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAppSelector } from '../../store/hooks';
import { selectDraft } from '../../sync/queue-slice';
import { selectUnits } from '../../sync/selectors';
import { ADJUSTMENT_TONES, AdjustmentBadge } from '../daily-workout/AdjustmentBadge';
import { AdjustmentSheet } from '../daily-workout/AdjustmentSheet';
import { explainAdjustment } from '../daily-workout/explanation';
import type { DailyWorkout } from '../daily-workout/selectors';
import { StepComparison } from '../daily-workout/StepComparison';
import { useOpenWorkout } from '../workout/use-open-workout';

export function WorkoutCard({ daily }: { daily: DailyWorkout }) {
  const units = useAppSelector(selectUnits);
  const hasOpenWorkout = useAppSelector((state) => selectDraft(state) !== null);
  const openWorkout = useOpenWorkout();
  const [isChoosing, setIsChoosing] = useState(false);

  const { program, workout, adjustment, prescriptions, isDueToday } = daily;
  const prescription = prescriptions[adjustment];
  const context = isDueToday
    ? program.title
    : `Next: ${formatDate(daily.scheduledDate, 'ddd D MMM')}`;

  return (
    <Card
      testID="workout-card"
      label={`${context} · Week ${workout.week}, day ${workout.day}`}
      accessory={<AdjustmentBadge adjustment={adjustment} />}
    >
      <Touchable accessibilityHint="Opens the workout" onPress={() => openWorkout(daily)}>
        <Column gap="md">
          <Text variant="heading">
            {prescription.title}
            <Text
              variant="small"
              color="muted"
            >{` · ${formatEstimatedDuration(prescription)}`}</Text>
          </Text>
          <Notice tone={ADJUSTMENT_TONES[adjustment]} message={explainAdjustment(daily)} />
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
      {isChoosing ? <AdjustmentSheet daily={daily} onClose={() => setIsChoosing(false)} /> : null}
    </Card>
  );
}
