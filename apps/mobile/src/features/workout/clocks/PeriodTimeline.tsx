import type { Period } from '@muster/core/player/clock';
import type { Exercise } from '@muster/core/training/draft';
import { estimateSetDuration } from '@muster/core/training/totals';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectOpenDraft } from '../selectors';

const BAR_HEIGHTS = { easy: 14, hard: 40 };
const MIN_HARD_ZONE = 3;
/** With more bars than this, the gaps between them narrow. */
const MAX_SPACED_BAR_COUNT = 24;

function getBarSize({ kind, durationSec, exerciseId }: Period, exercises: readonly Exercise[]) {
  const step = exercises.find(({ id }) => id === exerciseId)?.step;
  const isEasy = kind !== 'work' || (step?.kind === 'steady' && step.zone < MIN_HARD_ZONE);
  const expectedSec = durationSec ?? (step ? estimateSetDuration(step) : 0);
  return { flex: Math.max(1, expectedSec), height: BAR_HEIGHTS[isEasy ? 'easy' : 'hard'] };
}

function getBarColor(index: number, periodIndex: number): string {
  if (index === periodIndex) return colors.accent;
  return index < periodIndex ? colors.outline : colors.raised;
}

/** One bar for each period: as wide as it is long, and tall when it is hard. */
export function PeriodTimeline({
  periods,
  periodIndex,
}: {
  periods: Period[];
  periodIndex: number;
}) {
  const exercises = useAppSelector((state) => selectOpenDraft(state).exercises);
  if (periods.filter(({ kind }) => kind === 'work').length < 2) return null;

  return (
    <View
      aria-hidden
      style={[styles.timeline, { gap: periods.length > MAX_SPACED_BAR_COUNT ? 1 : 3 }]}
    >
      {periods.map((period, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            getBarSize(period, exercises),
            { backgroundColor: getBarColor(index, periodIndex) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { minWidth: 1, borderRadius: 4 },
});
