import { use, useState } from 'react';
import { goBack } from '../../components/navigation';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, StatusBannerContext } from '../../components/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { RestBar } from './clocks/RestBar';
import { TimerBar } from './clocks/TimerBar';
import { TimerControls } from './clocks/TimerControls';
import { TimerView } from './clocks/TimerView';
import { ExerciseList } from './exercises/ExerciseList';
import { FinishSheet, type FinishHandlers } from './FinishSheet';
import { ProgressBanner } from './ProgressBanner';
import { selectOpenDraft } from './selectors';
import { WorkoutStatus } from './WorkoutStatus';

function PlayerFooter() {
  const timer = useAppSelector((state) => selectOpenDraft(state).timer);
  const restClock = useAppSelector((state) => selectOpenDraft(state).restClock);

  if (timer?.isExpanded) return <TimerControls timer={timer} />;
  return (
    <>
      {timer ? <TimerBar timer={timer} /> : null}
      {restClock ? <RestBar storedClock={restClock} /> : null}
    </>
  );
}

export function Player(finishHandlers: FinishHandlers) {
  const statusBanner = use(StatusBannerContext);
  const title = useAppSelector((state) => selectOpenDraft(state).snapshot.prescription.title);
  const timer = useAppSelector((state) => selectOpenDraft(state).timer);
  const isResting = useAppSelector((state) => selectOpenDraft(state).restClock !== null);
  const [isFinishing, setIsFinishing] = useState(false);

  return (
    <StatusBannerContext
      value={timer?.isExpanded ? statusBanner : <ProgressBanner>{statusBanner}</ProgressBanner>}
    >
      <Screen
        eyebrow={<WorkoutStatus />}
        title={title}
        leading={<IconButton icon="chevron-down" label="Lower the workout" onPress={goBack} />}
        action={<Button label="Finish" onPress={() => setIsFinishing(true)} />}
        footer={timer || isResting ? <PlayerFooter /> : null}
        isScrollable={timer?.isExpanded ?? false}
      >
        {timer?.isExpanded ? (
          <TimerView timer={timer} />
        ) : (
          <ExerciseList onFinish={() => setIsFinishing(true)} />
        )}
      </Screen>
      {isFinishing ? (
        <FinishSheet {...finishHandlers} onClose={() => setIsFinishing(false)} />
      ) : null}
    </StatusBannerContext>
  );
}
