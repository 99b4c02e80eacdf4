import type { Program } from '@muster/core/catalogue/program';
import type { PlannedWorkout } from '@muster/core/catalogue/workout';
import { joinDetails } from '@muster/core/lib/text';
import { useState } from 'react';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { DayLabel } from '../DayLabel';
import { PHASE_LABELS } from '../descriptions';
import { DividedList } from '../DividedList';
import { usePrescription } from '../use-prescription';
import { WorkoutRow } from '../WorkoutRow';
import { WorkoutSheet } from '../WorkoutSheet';

interface WeekBrowserProps {
  program: Program;
  week: number;
  onChangeWeek: (week: number) => void;
}

function PreviewRow({ workout }: { workout: PlannedWorkout }) {
  const prescription = usePrescription(workout);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <WorkoutRow
        prescription={prescription}
        leading={<DayLabel label={`Day ${workout.day}`} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <WorkoutSheet
          prescription={prescription}
          caption={`Week ${workout.week}, day ${workout.day}`}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

/** Every workout of a program, one week at a time. */
export function WeekBrowser({ program, week, onChangeWeek }: WeekBrowserProps) {
  const workouts = program.workouts.filter((workout) => workout.week === week);
  const phase = workouts[0]?.phase;

  return (
    <Card gap="sm">
      <Row>
        <Column fill aria-live="polite">
          <Text variant="label" color="muted">
            {joinDetails(
              phase && PHASE_LABELS[phase],
              program.deloadWeeks.includes(week) && 'Lighter',
            )}
          </Text>
          <Text variant="heading">{`Week ${week} of ${program.weeks}`}</Text>
        </Column>
        <IconButton
          isRaised
          icon="chevron-back"
          label="Previous week"
          isDisabled={week === 1}
          onPress={() => onChangeWeek(week - 1)}
        />
        <IconButton
          isRaised
          icon="chevron-forward"
          label="Next week"
          isDisabled={week === program.weeks}
          onPress={() => onChangeWeek(week + 1)}
        />
      </Row>
      <DividedList>
        {workouts.map((workout) => (
          <PreviewRow key={workout.id} workout={workout} />
        ))}
      </DividedList>
    </Card>
  );
}
