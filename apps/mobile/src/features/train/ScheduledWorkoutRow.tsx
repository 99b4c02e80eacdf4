import { formatDate } from '@muster/core/lib/dates';
import { joinDetails } from '@muster/core/lib/text';
import type { ScheduledWorkout } from '@muster/core/training/schedule';
import { useState } from 'react';
import { Icon } from '../../components/ui/Icon';
import { useAppSelector } from '../../store/hooks';
import { ADJUSTMENT_LABELS } from '../daily-workout/explanation';
import { selectDailyWorkout } from '../daily-workout/selectors';
import { DayLabel } from '../programs/DayLabel';
import { formatPlanDate } from '../programs/descriptions';
import { usePrescription } from '../programs/use-prescription';
import { WorkoutRow } from '../programs/WorkoutRow';
import { WorkoutSheet } from '../programs/WorkoutSheet';
import { WorkoutActions } from './WorkoutActions';

export function ScheduledWorkoutRow({ scheduled }: { scheduled: ScheduledWorkout }) {
  const { workout, date } = scheduled;
  const [isOpen, setIsOpen] = useState(false);
  const daily = useAppSelector(selectDailyWorkout);
  const written = usePrescription(workout);

  // Only today's readiness is known, so every other day is shown as written.
  const due = daily?.isDueToday && daily.workout.id === workout.id ? daily : null;
  const prescription = due ? due.prescriptions[due.adjustment] : written;
  const adjustmentNote =
    due && due.adjustment !== 'none' ? ADJUSTMENT_LABELS[due.adjustment].toLowerCase() : undefined;

  return (
    <>
      <WorkoutRow
        prescription={prescription}
        detail={adjustmentNote}
        leading={<DayLabel label={formatDate(date, 'ddd')} isToday={due !== null} />}
        trailing={due ? <Icon name="play-circle" size={24} color="accent" /> : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <WorkoutSheet
          prescription={prescription}
          caption={joinDetails(
            formatPlanDate(date),
            `week ${workout.week}, day ${workout.day}`,
            adjustmentNote,
          )}
          onClose={() => setIsOpen(false)}
        >
          <WorkoutActions scheduled={scheduled} due={due} onDone={() => setIsOpen(false)} />
        </WorkoutSheet>
      ) : null}
    </>
  );
}
