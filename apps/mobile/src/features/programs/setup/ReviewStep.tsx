import { formatCount } from '@muster/core/lib/text';
import type { Schedule } from '@muster/core/training/schedule';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { useAppSelector } from '../../../store/hooks';
import { formatPlanDate, formatWeekdays } from '../descriptions';
import { selectActivePlan } from '../selectors';

interface ReviewStepProps {
  schedule: Schedule;
  trainingWeekdays: readonly number[];
}

export function ReviewStep({ schedule: { upcoming }, trainingWeekdays }: ReviewStepProps) {
  const activePlan = useAppSelector(selectActivePlan);
  const [first] = upcoming;
  const last = upcoming.at(-1);
  if (!first || !last) return null;

  return (
    <>
      <Card>
        <ListRow
          icon="play-outline"
          title={`Starts ${formatPlanDate(first.date)}`}
          subtitle={first.workout.title}
        />
        <ListRow
          icon="calendar-outline"
          title={formatWeekdays(trainingWeekdays)}
          subtitle={`${formatCount(upcoming.length, 'workout')}, each fitted to your readiness`}
        />
        <ListRow
          icon="flag-outline"
          title={`Ends ${formatPlanDate(last.date)}`}
          subtitle={last.workout.title}
        />
      </Card>
      {activePlan && activePlan.schedule.upcoming.length > 0 ? (
        <Notice
          tone="info"
          message={`${activePlan.program.title} will be paused. You can resume it where you left off.`}
        />
      ) : null}
    </>
  );
}
