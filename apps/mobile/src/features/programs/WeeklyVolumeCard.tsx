import type { Program } from '@muster/core/catalogue/program';
import { listWeeklyDurations } from '@muster/core/training/totals';
import { formatNumber } from '@muster/core/units/format';
import { createSelector } from '@reduxjs/toolkit';
import { StyleSheet, View } from 'react-native';
import { BarChart } from '../../components/charts/BarChart';
import { colors, spacing, type ColorName } from '../../components/theme';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { selectAthleteContext } from '../daily-workout/selectors';
import { PHASE_LABELS } from './descriptions';

const SECONDS_PER_HOUR = 3600;

interface WeeklyVolumeCardProps {
  program: Program;
  highlightedWeek: number;
  /** Makes the chart a week picker. Without it, the highlighted week is the athlete's position. */
  onSelectWeek?: (week: number) => void;
}

const selectWeeklyHours = createSelector(
  [(_state: RootState, program: Program) => program, selectAthleteContext],
  (program, athlete) =>
    listWeeklyDurations(program, athlete).map((durationSec) => durationSec / SECONDS_PER_HOUR),
);

function formatHours(hours = 0): string {
  return `${formatNumber(hours, 1)} h`;
}

function PhaseAxis({ phases }: Pick<Program, 'phases'>) {
  return (
    <Row gap="xs">
      {phases.map(({ name, firstWeek, lastWeek }) => (
        <View key={firstWeek} style={[styles.phase, { flex: lastWeek - firstWeek + 1 }]}>
          <Text variant="small" color="muted" align="center" style={styles.phaseLabel}>
            {PHASE_LABELS[name]}
          </Text>
        </View>
      ))}
    </Row>
  );
}

export function WeeklyVolumeCard({
  program,
  highlightedWeek,
  onSelectWeek,
}: WeeklyVolumeCardProps) {
  const weeklyHours = useAppSelector((state) => selectWeeklyHours(state, program));
  const peakHours = Math.max(...weeklyHours);

  function getBarColor(week: number): ColorName {
    if (week === highlightedWeek) return 'accent';
    return onSelectWeek || week < highlightedWeek ? 'outline' : 'inactive';
  }

  const bars = weeklyHours.map((value, index) => {
    const week = index + 1;
    return { week, value, label: `Week ${week}`, color: getBarColor(week) };
  });
  const weekName = onSelectWeek ? `week ${highlightedWeek}` : 'this week';

  return (
    <Card
      label="Hours a week"
      accessory={`${weekName}: ${formatHours(weeklyHours[highlightedWeek - 1])}`}
    >
      <BarChart
        bars={bars}
        summary={`Weekly training time starts at ${formatHours(weeklyHours[0])}, peaks at ${formatHours(peakHours)} in week ${weeklyHours.indexOf(peakHours) + 1} and ends at ${formatHours(weeklyHours.at(-1))}.`}
        formatValue={formatHours}
        axis={<PhaseAxis phases={program.phases} />}
        onPress={onSelectWeek ? ({ week }) => onSelectWeek(week) : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  phase: { paddingTop: spacing.xs, borderTopWidth: 2, borderColor: colors.inactive },
  // On a narrow phone, a one-week phase is slightly narrower than its name.
  phaseLabel: { marginHorizontal: -spacing.sm },
});
