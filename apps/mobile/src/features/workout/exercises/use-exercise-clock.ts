import {
  isExerciseTimed,
  setTimerExpanded,
  startExerciseTimer,
} from '@muster/core/player/draft-timer';
import { useAppSelector } from '../../../store/hooks';
import { selectOpenDraft } from '../selectors';
import { useUpdateDraft } from '../use-update-draft';

/** The props of a button that starts the exercise's clock, or shows it if it is already open. */
export function useExerciseClock(exerciseId: number) {
  const updateDraft = useUpdateDraft();
  const isTimed = useAppSelector((state) => isExerciseTimed(selectOpenDraft(state), exerciseId));

  const showClock = () => updateDraft((draft) => setTimerExpanded(draft, true));
  const startClock = () =>
    updateDraft((draft, nowMs) => startExerciseTimer(draft, exerciseId, nowMs));
  return isTimed
    ? { label: 'Show clock', onPress: showClock }
    : { label: 'Start clock', onPress: startClock };
}
