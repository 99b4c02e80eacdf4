import { setTimerExpanded } from '@muster/core/player/draft-timer';
import { stopTimer } from '@muster/core/player/stop-timer';
import type { Timer } from '@muster/core/training/draft';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { IconButton } from '../../../components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useUpdateDraft } from '../use-update-draft';
import { ClockFace } from './ClockFace';
import { PeriodTimeline } from './PeriodTimeline';
import { RoundCounter } from './RoundCounter';
import { selectIsSoundOn, soundToggled } from './sound-slice';
import { TimedSteps } from './TimedSteps';
import { UpNextCard } from './UpNextCard';
import { useCurrentClock } from './use-clock';

export function TimerView({ timer }: { timer: Timer }) {
  const dispatch = useAppDispatch();
  const updateDraft = useUpdateDraft();
  const isSoundOn = useAppSelector(selectIsSoundOn);
  const clock = useCurrentClock(timer.clock);
  const { periods } = timer.clock;
  const periodIndex = clock.lapsMs.length;

  return (
    <>
      <PeriodTimeline periods={periods} periodIndex={periodIndex} />
      <Column align="center">
        <ClockFace clock={clock} />
        <View style={styles.leftCorner}>
          <IconButton
            icon="list"
            color="muted"
            label="Show sets"
            onPress={() => updateDraft((draft) => setTimerExpanded(draft, false))}
          />
        </View>
        <View style={styles.rightCorner}>
          <IconButton
            icon={isSoundOn ? 'volume-high-outline' : 'volume-mute-outline'}
            color="muted"
            label={isSoundOn ? 'Turn sounds off' : 'Turn sounds on'}
            onPress={() => dispatch(soundToggled(!isSoundOn))}
          />
        </View>
      </Column>
      {timer.type === 'amrap' ? <RoundCounter roundCount={timer.roundCount} /> : null}
      <TimedSteps timer={timer} periodIndex={periodIndex} />
      {periodIndex < periods.length ? (
        <Button icon="stop" label="Stop clock" onPress={() => updateDraft(stopTimer)} />
      ) : (
        <UpNextCard endMs={clock.anchorMs} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  leftCorner: { position: 'absolute', left: 0, bottom: 0 },
  rightCorner: { position: 'absolute', right: 0, bottom: 0 },
});
