import { getDisplaySec, type Clock } from '@muster/core/player/clock';
import { formatClock } from '@muster/core/units/format';
import { router, useIsFocused } from 'expo-router';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../components/theme';
import { Column } from '../../components/ui/Column';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAppSelector } from '../../store/hooks';
import { useCurrentClock } from './clocks/use-clock';
import { selectClocks, selectHasDraft, selectOpenDraft } from './selectors';
import { WorkoutStatus } from './WorkoutStatus';

function RunningTime({ storedClock }: { storedClock: Clock }) {
  const clock = useCurrentClock(storedClock);
  return clock.isRunning ? <Text variant="figure">{formatClock(getDisplaySec(clock))}</Text> : null;
}

function OpenWorkoutBar() {
  const title = useAppSelector((state) => selectOpenDraft(state).snapshot.prescription.title);
  const clock = useAppSelector((state) => selectClocks(state).at(-1));

  return (
    <Touchable
      aria-label={`Resume ${title}`}
      onPress={() => router.navigate('/workout')}
      style={styles.bar}
    >
      <Row gap="md">
        <Icon name="chevron-up" />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            <WorkoutStatus />
          </Text>
        </Column>
        {clock ? <RunningTime storedClock={clock} /> : null}
        <Text variant="bodyStrong" color="accent">
          Resume
        </Text>
      </Row>
    </Touchable>
  );
}

/** Unmounted while the player covers it, so that a ticked set renders nothing here. */
export function ResumeBar() {
  const hasDraft = useAppSelector(selectHasDraft);
  const isFocused = useIsFocused();
  return hasDraft && isFocused ? <OpenWorkoutBar /> : null;
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.raised,
  },
});
