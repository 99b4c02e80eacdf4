import { accountFeature } from '@muster/mobile/features/account/feature';
import { dailyWorkoutFeature } from '@muster/mobile/features/daily-workout/feature';
import { selectDailyWorkout } from '@muster/mobile/features/daily-workout/selectors';
import { programsFeature } from '@muster/mobile/features/programs/feature';
import { startWorkout } from '@muster/mobile/features/workout/draft-actions';
import { workoutFeature } from '@muster/mobile/features/workout/feature';
import { loadContent } from '@muster/server/content/load';
import { vi } from 'vitest';
import { test as phoneTest } from '../support/phone-test';
import { seedWorkouts } from '../support/player';
import { STEPS, createBlock, createWorkout } from '../support/workouts';

const PLAYER_FEATURES = [accountFeature, programsFeature, dailyWorkoutFeature, workoutFeature];

const BLOCKS = [
  createBlock([STEPS.squat]),
  createBlock([STEPS.pushUp], { clock: { type: 'emom', durationSec: 180 } }),
];

/** Ports that record what the player asks of the device, with a clock that the test moves. */
function createDevice() {
  const device = {
    offsetMs: 0,
    isKeptAwake: false,
    sounds: [],
    haptics: [],
    notices: new Map(),
    ports: {
      getCurrentTime: () => new Date(Date.now() + device.offsetMs),
      workoutFeedback: {
        playSound: async (cue) => void device.sounds.push(cue),
        playHaptic: async (cue) => void device.haptics.push(cue),
        async setKeepAwake(isActive) {
          device.isKeptAwake = isActive;
        },
      },
      push: {
        register: async () => 'granted',
        schedule: async (notice) => void device.notices.set(notice.id, notice),
        cancel: async (id) => void device.notices.delete(id),
      },
    },
  };
  return device;
}

/** The phone `test`. A `player` is a phone on which the first of three workouts has been started. */
export const test = phoneTest.extend({
  content: [
    async ({ server }, provide) => provide(await loadContent(server.db)),
    { scope: 'file', auto: true },
  ],
  async openPlayer({ server, athlete, openPhone }, provide) {
    const workouts = ['First', 'Second', 'Third'].map((title) => createWorkout(BLOCKS, { title }));
    await seedWorkouts(server, athlete, workouts);

    await provide(async () => {
      const device = createDevice();
      const phone = await openPhone({ features: PLAYER_FEATURES, ports: device.ports });
      await phone.dispatch(
        startWorkout(await vi.waitUntil(() => phone.select(selectDailyWorkout), 10_000)),
      );
      return { phone, device };
    });
  },
  player: async ({ openPlayer }, provide) => provide(await openPlayer()),
});
