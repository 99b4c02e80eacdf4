import {
  endPeriod,
  getCurrentPeriod,
  getNextPeriod,
  pauseClock,
  resumeClock,
  rewindPeriod,
} from '@muster/core/player/clock';
import { controlTimer } from '@muster/core/player/draft-timer';
import { stopTimer } from '@muster/core/player/stop-timer';
import type { Timer } from '@muster/core/training/draft';
import { formatClock } from '@muster/core/units/format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../components/theme';
import { Button } from '../../../components/ui/Button';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useUpdateDraft } from '../use-update-draft';
import { useCurrentClock } from './use-clock';

/** Restarting a period that has run for longer than this asks first. */
const MAX_UNCONFIRMED_RESTART_MS = 60_000;

function SkipButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <Touchable onPress={onPress} style={styles.skipButton}>
      <Icon name={icon} />
      <Text variant="small" color="muted" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TimerControls({ timer }: { timer: Timer }) {
  const updateDraft = useUpdateDraft();
  const clock = useCurrentClock(timer.clock);
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const isLastPeriod = getNextPeriod(clock) === undefined;
  const needsConfirmation = clock.periodElapsedMs > MAX_UNCONFIRMED_RESTART_MS;

  function applyOperation(operation: typeof pauseClock) {
    updateDraft((draft, nowMs) => controlTimer(draft, operation, nowMs));
  }

  function rewindClock() {
    setIsConfirmingRestart(false);
    applyOperation(rewindPeriod);
  }

  return (
    <Row align="stretch">
      <SkipButton
        icon="play-skip-back"
        label="Previous"
        onPress={needsConfirmation ? () => setIsConfirmingRestart(true) : rewindClock}
      />
      {getCurrentPeriod(clock) ? (
        <>
          <Button
            fill
            variant="primary"
            icon={clock.isRunning ? 'pause' : 'play'}
            label={clock.isRunning ? 'Pause' : 'Resume'}
            onPress={() => applyOperation(clock.isRunning ? pauseClock : resumeClock)}
          />
          <SkipButton
            icon={isLastPeriod ? 'stop' : 'play-skip-forward'}
            label={isLastPeriod ? 'End' : 'Next'}
            onPress={() => applyOperation(endPeriod)}
          />
        </>
      ) : (
        <Button
          fill
          variant="primary"
          icon="checkmark"
          label="Done"
          onPress={() => updateDraft(stopTimer)}
        />
      )}
      {isConfirmingRestart ? (
        <ConfirmDialog
          title="Restart this step?"
          message={`Its ${formatClock(clock.periodElapsedMs / 1000)} so far will not be counted.`}
          confirmLabel="Restart step"
          onConfirm={rewindClock}
          onCancel={() => setIsConfirmingRestart(false)}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  skipButton: {
    width: 72,
    height: 60,
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
});
