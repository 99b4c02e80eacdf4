import { sortBy } from '@muster/core/lib/arrays';
import { advanceClock } from '@muster/core/player/clock';
import { findNextCue, type Cue } from '@muster/core/player/clock-cues';
import { appActivated } from '../../../store/app-slice';
import type { FeatureContext } from '../../../store/types';
import { haveClocksChanged, selectClocks } from '../selectors';
import { selectIsSoundOn } from './sound-slice';

/** A cue that is later than this was missed in the background, and is skipped. */
const MAX_CUE_DELAY_MS = 900;

/** Plays cues and keeps the screen awake while a clock runs, whichever screen is open. */
export function startClockCues({ getState, startListening, services }: FeatureContext): void {
  const { workoutFeedback, crashReporter, getCurrentTime } = services.ports;
  const recordError = (error: unknown) => crashReporter.recordError(error);
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isKeptAwake = false;

  function updateKeepAwake(isActive: boolean) {
    if (isActive !== isKeptAwake) workoutFeedback.setKeepAwake(isActive).catch(recordError);
    isKeptAwake = isActive;
  }

  function playCue(cue: Cue) {
    workoutFeedback.playHaptic(cue).catch(recordError);
    if (selectIsSoundOn(getState())) workoutFeedback.playSound(cue).catch(recordError);
  }

  function scheduleNextCue() {
    clearTimeout(timeoutId);
    const nowMs = getCurrentTime().getTime();
    const clocks = selectClocks(getState());
    updateKeepAwake(clocks.some((clock) => advanceClock(clock, nowMs).isRunning));

    const cues = clocks.flatMap((clock) => findNextCue(clock, nowMs) ?? []);
    const [next] = sortBy(cues, ({ timeMs }) => timeMs);
    if (!next) return;
    timeoutId = setTimeout(() => {
      const delayMs = getCurrentTime().getTime() - next.timeMs;
      if (delayMs >= 0 && delayMs <= MAX_CUE_DELAY_MS) playCue(next.cue);
      scheduleNextCue();
    }, next.timeMs - nowMs);
  }

  startListening({
    predicate: (action, state, previousState) =>
      appActivated.match(action) || haveClocksChanged(state, previousState),
    effect: scheduleNextCue,
  });
  services.signal.addEventListener('abort', () => {
    clearTimeout(timeoutId);
    updateKeepAwake(false);
  });
}
