import type { Cue } from '@muster/core/player/clock-cues';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import type { WorkoutFeedback } from '../ports/workout';

const KEEP_AWAKE_TAG = 'workout-clock';

const SOUND_ASSETS: Record<Cue, number> = {
  countdown: require('../../assets/sounds/countdown.wav'),
  work: require('../../assets/sounds/work.wav'),
  rest: require('../../assets/sounds/rest.wav'),
  end: require('../../assets/sounds/end.wav'),
};

const HAPTICS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Medium),
  countdown: () => impactAsync(ImpactFeedbackStyle.Light),
  work: () => notificationAsync(NotificationFeedbackType.Warning),
  rest: () => impactAsync(ImpactFeedbackStyle.Heavy),
  end: () => notificationAsync(NotificationFeedbackType.Success),
};

const audioPlayers = new Map<Cue, AudioPlayer>();

/** Browsers refuse sound and vibration until the page has had a user gesture. */
function isOutputBlocked(): boolean {
  return Platform.OS === 'web' && !navigator.userActivation.hasBeenActive;
}

async function playSound(cue: Cue): Promise<void> {
  if (isOutputBlocked()) return;
  // Set on each call, because the video player changes the audio session too.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const player =
    audioPlayers.get(cue) ?? createAudioPlayer(SOUND_ASSETS[cue], { keepAudioSessionActive: true });
  audioPlayers.set(cue, player);
  await player.seekTo(0);
  player.play();
}

export const workoutFeedback: WorkoutFeedback = {
  playSound,
  async playHaptic(cue) {
    if (!isOutputBlocked()) await HAPTICS[cue]();
  },
  async setKeepAwake(isActive) {
    // The system refuses a wake lock in the background or on low battery, which is not an error.
    await Promise.allSettled([
      isActive ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    ]);
  },
};
