import type { PlannedWorkout } from '@muster/core/catalogue/workout';
import { listRestorableWorkouts, restoreWorkout } from '@muster/core/training/plan-changes';
import type { ReactNode } from 'react';
import { goBack } from '../../components/navigation';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { DividedList } from '../programs/DividedList';
import { saveEnrollment } from '../programs/enrollment-actions';
import { selectActivePlan, type ActivePlan } from '../programs/selectors';
import { CalendarWeekCard } from './CalendarWeekCard';
import { PlanEventNotice } from './PlanEventNotice';
import { selectCalendarWeeks } from './selectors';

/** About one screen of cards. */
const INITIAL_WEEK_COUNT = 2;

interface OmittedCardProps {
  label: string;
  workouts: readonly PlannedWorkout[];
  renderAction?: (workout: PlannedWorkout) => ReactNode;
}

function OmittedCard({ label, workouts, renderAction }: OmittedCardProps) {
  if (workouts.length === 0) return null;
  return (
    <Card label={label} gap="sm">
      <DividedList>
        {workouts.map((workout) => (
          <ListRow
            key={workout.id}
            title={workout.title}
            subtitle={`Week ${workout.week}, day ${workout.day}`}
            trailing={renderAction?.(workout)}
          />
        ))}
      </DividedList>
    </Card>
  );
}

function PlanChanges({ plan }: { plan: ActivePlan }) {
  const dispatch = useAppDispatch();
  return (
    <Column gap="md">
      <PlanEventNotice plan={plan} />
      <OmittedCard
        label="Skipped"
        workouts={listRestorableWorkouts(plan.schedule, plan.inputs)}
        renderAction={({ id, title }) => (
          <Button
            label="Restore"
            accessibilityLabel={`Restore ${title}`}
            onPress={() => void dispatch(saveEnrollment(restoreWorkout(plan.enrollment, id)))}
          />
        )}
      />
    </Column>
  );
}

export function WeeksAheadScreen() {
  const plan = useAppSelector(selectActivePlan);
  const weeks = useAppSelector(selectCalendarWeeks);

  return (
    <Screen eyebrow={plan?.program.title} title="Weeks ahead" onBack={goBack} isScrollable={false}>
      <List
        data={weeks}
        keyExtractor={({ weekStart }) => weekStart}
        renderItem={({ item }) => <CalendarWeekCard week={item} />}
        initialNumToRender={INITIAL_WEEK_COUNT}
        ListHeaderComponent={plan ? <PlanChanges plan={plan} /> : null}
        ListFooterComponent={
          <OmittedCard
            label="Left out to reach your event"
            workouts={plan?.schedule.dropped ?? []}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="calendar-outline"
            title="Nothing planned"
            message="Go back to start or resume a program."
          />
        }
      />
    </Screen>
  );
}
