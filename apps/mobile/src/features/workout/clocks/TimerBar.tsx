import { pauseClock, resumeClock } from '@muster/core/player/clock';
import { describeClock } from '@muster/core/player/clock-format';
import { controlTimer, setTimerExpanded } from '@muster/core/player/draft-timer';
import { stopTimer } from '@muster/core/player/stop-timer';
import type { Timer } from '@muster/core/training/draft';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { useUpdateDraft } from '../use-update-draft';
import { ClockReadout } from './ClockReadout';
import { useCurrentClock } from './use-clock';

/** The open clock, under the list of sets. */
export function TimerBar({ timer }: { timer: Timer }) {
  const updateDraft = useUpdateDraft();
  const clock = useCurrentClock(timer.clock);
  const { label, time, isFinished } = describeClock(clock);
  const toggleClock = clock.isRunning ? pauseClock : resumeClock;

  return (
    <Row>
      <ClockReadout label={label} value={time} color={clock.isRunning ? 'text' : 'muted'} />
      {isFinished ? null : (
        <IconButton
          isRaised
          icon={clock.isRunning ? 'pause' : 'play'}
          label={clock.isRunning ? 'Pause' : 'Resume'}
          onPress={() => updateDraft((draft, nowMs) => controlTimer(draft, toggleClock, nowMs))}
        />
      )}
      <IconButton
        isRaised
        icon="stop"
        size={20}
        label="Stop clock"
        onPress={() => updateDraft(stopTimer)}
      />
      <IconButton
        isRaised
        icon="expand-outline"
        label="Enlarge clock"
        onPress={() => updateDraft((draft) => setTimerExpanded(draft, true))}
      />
    </Row>
  );
}
