import type { GoalEvent } from '@muster/core/catalogue/program';
import { countDaysBetween, formatDate } from '@muster/core/lib/dates';
import { formatCount, joinDetails } from '@muster/core/lib/text';
import { findGoalProgress, type GoalProgress } from '@muster/core/training/program-results';
import { listCompletedWorkouts } from '@muster/core/training/schedule';
import { formatClock } from '@muster/core/units/format';
import { DISTANCE_UNITS, type UnitSystem } from '@muster/core/units/units';
import { useState } from 'react';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import type { FigureProps } from '../../components/ui/Figure';
import { FigureRow } from '../../components/ui/FigureRow';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { selectBenchmarks } from '../benchmarks/selectors';
import { formatGoalEvent } from '../programs/descriptions';
import type { ActivePlan } from '../programs/selectors';
import { ScheduleSheet } from './ScheduleSheet';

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

/** True when the event time is extrapolated from a shorter test. */
function isProjected({ lastTest, projectedSec }: GoalProgress): boolean {
  return projectedSec !== undefined && Math.round(projectedSec) !== lastTest.valueSec;
}

function buildTestFigure(progress: GoalProgress | undefined): GoalFigure {
  if (!progress) return { label: 'Last test', value: '–' };
  const { lastTest, projectedSec = lastTest.valueSec } = progress;
  const projectionLabel = lastTest.kind === 'run' ? 'Predicted' : 'At test pace';
  return {
    label: isProjected(progress) ? projectionLabel : 'Last test',
    value: formatClock(projectedSec),
  };
}

function listFigures(
  { program, schedule, inputs }: ActivePlan,
  progress: GoalProgress | undefined,
  units: UnitSystem,
): GoalFigure[] {
  const { goalEvent } = program;
  if (!goalEvent?.standardSec) {
    return [
      { label: 'Done', value: String(listCompletedWorkouts(inputs).length) },
      { label: 'To go', value: String(schedule.upcoming.length) },
      ...(progress ? [buildTestFigure(progress)] : []),
    ];
  }
  return [
    buildTestFigure(progress),
    { label: 'Standard', value: formatClock(goalEvent.standardSec) },
    progress?.gapSec === undefined
      ? { label: 'To find', value: '–' }
      : buildGapFigure(progress.gapSec, goalEvent, units),
  ];
}

function describeLastTest(progress: GoalProgress): string {
  const { name, valueSec, date } = progress.lastTest;
  const needsMargin = progress.gapSec !== undefined && isProjected(progress);
  const advice = needsMargin ? ' The event is harder, so build a margin.' : '';
  return `Last test: ${name} in ${formatClock(valueSec)} on ${formatDate(date)}.${advice}`;
}

/** The goal event, the days to it, and the gap from the last test to the standard. */
export function GoalCard({ plan }: { plan: ActivePlan }) {
  const { program, enrollment, schedule, inputs } = plan;
  const units = useAppSelector(selectUnits);
  const progress = findGoalProgress(program, useAppSelector(selectBenchmarks));
  const [isScheduling, setIsScheduling] = useState(false);
  const { goalEvent } = program;
  const endDate = enrollment.eventDate ?? schedule.upcoming.at(-1)?.date ?? inputs.today;
  const dayCount = countDaysBetween(inputs.today, endDate);

  return (
    <Card
      testID="goal-card"
      label={joinDetails(
        goalEvent ? formatGoalEvent(goalEvent, units) : 'Final test',
        formatDate(endDate),
      )}
      accessory={
        dayCount >= 0 ? (
          <Badge tone="info" label={dayCount === 0 ? 'Today' : formatCount(dayCount, 'day')} />
        ) : null
      }
      gap="sm"
    >
      <FigureRow figures={listFigures(plan, progress, units)} />
      {progress || goalEvent ? (
        <Text variant="small" color="muted">
          {progress ? describeLastTest(progress) : 'Your first test will show where you stand.'}
        </Text>
      ) : null}
      {goalEvent && enrollment.eventDate === null ? (
        <Button
          icon="calendar-outline"
          label="Set your days and event"
          onPress={() => setIsScheduling(true)}
        />
      ) : null}
      {isScheduling ? <ScheduleSheet plan={plan} onClose={() => setIsScheduling(false)} /> : null}
    </Card>
  );
}
