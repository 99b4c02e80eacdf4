import { router } from 'expo-router';
import { useState } from 'react';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useAppDispatch } from '../../store/hooks';
import { formatWeekdays } from '../programs/descriptions';
import { pauseProgram } from '../programs/enrollment-actions';
import type { ActivePlan } from '../programs/selectors';
import { FinishDialog } from './FinishDialog';
import { ScheduleSheet } from './ScheduleSheet';

function PlanOptionsSheet({ plan, onClose }: { plan: ActivePlan; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const [nestedSheet, setNestedSheet] = useState<'schedule' | 'finish' | null>(null);
  const { program, enrollment } = plan;

  function openProgram() {
    onClose();
    router.push(`/programs/${program.id}`);
  }

  function handlePause() {
    onClose();
    void dispatch(pauseProgram(enrollment));
  }

  return (
    <Sheet title={program.title} onClose={onClose}>
      <ListRow
        icon="calendar-outline"
        title="Days and event date"
        subtitle={formatWeekdays(enrollment.trainingWeekdays)}
        onPress={() => setNestedSheet('schedule')}
      />
      <ListRow
        icon="information-circle-outline"
        title="About this program"
        subtitle="What it assumes, and every workout"
        onPress={openProgram}
      />
      <ListRow
        icon="pause-outline"
        title="Pause"
        subtitle="Keeps your place until you resume"
        onPress={handlePause}
      />
      {plan.schedule.upcoming.length > 0 ? (
        <ListRow
          icon="flag-outline"
          title="Finish early"
          subtitle="Ends it here and shows your results"
          onPress={() => setNestedSheet('finish')}
        />
      ) : null}
      {nestedSheet === 'schedule' ? <ScheduleSheet plan={plan} onClose={onClose} /> : null}
      {nestedSheet === 'finish' ? <FinishDialog enrollment={enrollment} onClose={onClose} /> : null}
    </Sheet>
  );
}

export function PlanMenu({ plan }: { plan: ActivePlan }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Program options"
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <PlanOptionsSheet plan={plan} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
