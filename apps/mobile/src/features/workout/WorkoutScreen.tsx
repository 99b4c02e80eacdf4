import type { FinishForm } from '@muster/core/player/finish';
import { router } from 'expo-router';
import { useState } from 'react';
import { goBack } from '../../components/navigation';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDraft } from '../../sync/queue-slice';
import { discardWorkout, finishWorkout } from './draft-actions';
import { Player } from './Player';

export function WorkoutScreen() {
  const dispatch = useAppDispatch();
  const logId = useAppSelector((state) => selectDraft(state)?.logId);
  // The draft is gone before the navigation ends. Without this the empty state would flash.
  const [isClosing, setIsClosing] = useState(false);

  async function handleFinish(form: FinishForm) {
    setIsClosing(true);
    await dispatch(finishWorkout(form));
    router.replace(`/workout/summary/${logId}`);
  }

  function handleDiscard() {
    setIsClosing(true);
    void dispatch(discardWorkout());
    goBack();
  }

  if (logId) return <Player onFinish={handleFinish} onDiscard={handleDiscard} />;
  if (isClosing) return null;
  return (
    <Screen title="Workout" onBack={goBack}>
      <EmptyState
        icon="barbell-outline"
        title="No workout is open"
        message="Start one from Today. Finished workouts are in your history."
      >
        <Button label="Open history" onPress={() => router.replace('/history')} />
      </EmptyState>
    </Screen>
  );
}
