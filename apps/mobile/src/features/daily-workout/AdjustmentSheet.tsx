import { listAvailableAdjustments, type Adjustment } from '@muster/core/training/adjustment';
import { formatWorkoutTotals } from '@muster/core/training/step-format';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Column';
import { OptionCard } from '../../components/ui/OptionCard';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { saveEnrollment } from '../programs/enrollment-actions';
import { adjustmentChosen } from './choice-slice';
import { ADJUSTMENT_LABELS } from './explanation';
import type { DailyWorkout } from './selectors';

export function AdjustmentSheet({ daily, onClose }: { daily: DailyWorkout; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const { date } = daily.readiness;

  function chooseAdjustment(adjustment: Adjustment) {
    dispatch(adjustmentChosen({ date, workoutId: daily.workout.id, adjustment }));
    onClose();
  }

  function postponeWorkout() {
    const dayOverride = { date, workoutId: null };
    void dispatch(saveEnrollment({ ...daily.enrollment, dayOverride }));
    onClose();
  }

  return (
    <Sheet title="Change today’s workout" onClose={onClose}>
      <Text color="muted">
        You know more than your sensors. If you are ill or in pain, go easier or rest.
      </Text>
      <Column role="radiogroup" aria-label="Workout version" gap="sm">
        {listAvailableAdjustments(daily.workout).map((adjustment) => (
          <OptionCard
            key={adjustment}
            title={ADJUSTMENT_LABELS[adjustment]}
            subtitle={formatWorkoutTotals(daily.prescriptions[adjustment], units)}
            badge={
              adjustment === daily.suggestedAdjustment ? (
                <Badge label="Suggested" tone="info" />
              ) : null
            }
            isSelected={adjustment === daily.adjustment}
            onPress={() => chooseAdjustment(adjustment)}
          />
        ))}
      </Column>
      {daily.isDueToday && daily.enrollment.eventDate !== date ? (
        <Button label="Leave it for the next training day" onPress={postponeWorkout} />
      ) : null}
    </Sheet>
  );
}
