import { sumBy } from '@muster/core/lib/math';
import { listWeeklyAdherence } from '@muster/core/progress/adherence';
import type { TrainingTotals, TrainingWeek } from '@muster/core/progress/training-totals';
import { BarChart } from '../../../components/charts/BarChart';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { FigureRow } from '../../../components/ui/FigureRow';
import { Text } from '../../../components/ui/Text';
import { selectToday } from '../../../store/app-slice';
import { useAppSelector } from '../../../store/hooks';
import { selectLogs } from '../../../sync/selectors';
import { selectActivePlan } from '../../programs/selectors';
import { buildWeeklyBars } from './weekly-bars';

const CHART_HEIGHT = 64;

function PlanAdherence({ weeks }: { weeks: readonly TrainingWeek[] }) {
  const today = useAppSelector(selectToday);
  const logs = useAppSelector(selectLogs);
  const plan = useAppSelector(selectActivePlan);
  if (!plan) return <Text color="muted">Start a program to compare done with planned.</Text>;

  const { enrollment, program, schedule } = plan;
  const isProgramComplete = schedule.upcoming.length === 0;
  const adherence = listWeeklyAdherence(weeks, { enrollment, isProgramComplete, logs, today });
  const doneCount = sumBy(adherence, (week) => week.doneCount);
  const plannedCount = sumBy(adherence, (week) => week.plannedCount);
  if (plannedCount === 0) {
    return <Text color="muted">{`${program.title} has no workouts to count yet.`}</Text>;
  }

  return (
    <>
      <FigureRow
        figures={[
          { label: program.title, value: `${doneCount} of ${plannedCount}`, unit: 'planned' },
        ]}
      />
      <BarChart
        bars={buildWeeklyBars(adherence, (week) => ({
          value: week.doneCount,
          target: week.plannedCount,
        }))}
        height={CHART_HEIGHT}
        tickValues={[enrollment.trainingWeekdays.length]}
        formatTick={String}
        formatValue={(count, { target = 0 }) => `${count} of ${target} planned`}
        summary={`Workouts each week: ${doneCount} done of ${plannedCount} planned.`}
      />
    </>
  );
}

interface WorkoutCountsCardProps {
  weeks: readonly TrainingWeek[];
  totals: TrainingTotals;
}

export function WorkoutCountsCard({ weeks, totals }: WorkoutCountsCardProps) {
  return (
    <Card
      testID="workout-counts"
      label="Workouts"
      accessory={`${totals.workoutCount} logged in ${weeks.length} weeks`}
    >
      <PlanAdherence weeks={weeks} />
      <Divider />
      <FigureRow
        figures={[
          { label: 'Reduced', value: String(totals.reducedCount) },
          { label: 'Swapped for recovery', value: String(totals.recoveryCount) },
          { label: 'Overridden by you', value: String(totals.overriddenCount) },
        ]}
      />
    </Card>
  );
}
