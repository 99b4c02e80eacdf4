import type { Cue } from '@muster/core/player/clock-cues';

export interface WorkoutFeedback {
  /** Plays over the athlete's music, also in silent mode. */
  playSound(cue: Cue): Promise<void>;
  playHaptic(cue: Cue | 'tap'): Promise<void>;
  setKeepAwake(isActive: boolean): Promise<void>;
}
