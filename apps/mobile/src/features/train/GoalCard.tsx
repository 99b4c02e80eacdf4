import type { GoalEvent } from '@muster/core/catalogue/program';
import { countDaysBetween, formatDate } from '@muster/core/lib/dates';
import { formatCount, joinDetails } from '@muster/core/lib/text';
import { findGoalProgress, type GoalProgress } from '@muster/core/training/program-results';
import { listCompletedWorkouts } from '@muster/core/training/schedule';
import { formatClock } from '@muster/core/units/format';
import { DISTANCE_UNITS, type UnitSystem } from '@muster/core/units/units';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import type { FigureProps } from '../../components/ui/Figure';
import { FigureRow } from '../../components/ui/FigureRow';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { selectBenchmarks } from '../benchmarks/selectors';
import { formatGoalEvent } from '../programs/descriptions';
import type { ActivePlan } from '../programs/selectors';

type GoalFigure = FigureProps & { label: string };

/** The gap is given per km or mile where the event has a distance, and otherwise in total. */
function buildGapFigure(gapSec: number, { distanceM }: GoalEvent, units: UnitSystem): GoalFigure {
  const { factor, symbol } = DISTANCE_UNITS[units];
  const value = formatClock(Math.abs(gapSec) / (distanceM ? distanceM / factor : 1));
  const unit = distanceM ? `/${symbol}` : undefined;
  return gapSec > 0
    ? { label: 'To find', value, unit }
    : { label: 'In hand', value, unit, color: 'green' };
}

function listFigures(progress: GoalProgress | undefined, goalEvent: GoalEvent, units: UnitSystem) {
  const figures: GoalFigure[] = [
    { label: 'Last test', value: progress ? formatClock(progress.lastTest.valueSec) : '–' },
  ];
  if (goalEvent.standardSec) {
    figures.push(
      { label: 'Standard', value: formatClock(goalEvent.standardSec) },
      progress?.gapSec === undefined
        ? { label: 'To find', value: '–' }
        : buildGapFigure(progress.gapSec, goalEvent, units),
    );
  } else if (progress?.projectedSec) {
    figures.push({ label: 'Predicted', value: formatClock(progress.projectedSec) });
  }
  return figures;
}

function describeProgress(progress: GoalProgress | undefined): string {
  if (!progress) return 'Your first test will show where you stand.';
  const { lastTest, projectedSec, gapSec } = progress;
  const source = `${lastTest.name}, ${formatDate(lastTest.date)}.`;
  if (gapSec === undefined || !projectedSec || Math.round(projectedSec) <= lastTest.valueSec)
    return source;
  return `${source} That pace gives ${formatClock(projectedSec)}, but the event is harder, so build a margin.`;
}

/** The goal event, the days to it, and the gap from the last test to the standard. */
export function GoalCard({
  plan: { program, enrollment, schedule, inputs },
}: {
  plan: ActivePlan;
}) {
  const units = useAppSelector(selectUnits);
  const progress = findGoalProgress(program, useAppSelector(selectBenchmarks));
  const { goalEvent } = program;
  const endDate = enrollment.eventDate ?? schedule.upcoming.at(-1)?.date ?? inputs.today;
  const dayCount = countDaysBetween(inputs.today, endDate);
  const doneCount = listCompletedWorkouts(inputs).length;

  return (
    <Card
      testID="goal-card"
      label={joinDetails(
        goalEvent ? formatGoalEvent(goalEvent, units) : 'Final test',
        formatDate(endDate, 'D MMMM'),
      )}
      accessory={
        dayCount >= 0 ? (
          <Badge tone="info" label={dayCount === 0 ? 'Today' : formatCount(dayCount, 'day')} />
        ) : null
      }
      gap="sm"
    >
      {goalEvent ? (
        <>
          <FigureRow figures={listFigures(progress, goalEvent, units)} />
          <Text variant="small" color="muted">
            {describeProgress(progress)}
          </Text>
        </>
      ) : (
        <FigureRow
          figures={[
            { label: 'Workouts done', value: String(doneCount) },
            { label: 'To go', value: String(schedule.upcoming.length) },
            ...(progress
              ? [{ label: progress.lastTest.name, value: formatClock(progress.lastTest.valueSec) }]
              : []),
          ]}
        />
      )}
    </Card>
  );
}
