import { pauseClock } from '@muster/core/player/clock';
import { completeSet } from '@muster/core/player/draft-sets';
import { controlTimer, startBlockTimer, startCustomTimer } from '@muster/core/player/draft-timer';
import { notificationPreferencesChanged } from '@muster/mobile/features/account/notification-slice';
import { soundToggled } from '@muster/mobile/features/workout/clocks/sound-slice';
import { discardWorkout, updateDraft } from '@muster/mobile/features/workout/draft-actions';
import { describe, expect, vi } from 'vitest';
import { test as playerTest } from './player-test';

/** The player's timers are fake. It is offline, so that no request waits on one. */
const test = playerTest.extend({
  async player({ openPlayer }, provide) {
    const player = await openPlayer();
    player.phone.emit('offline');
    vi.useFakeTimers();
    await provide(player);
    vi.useRealTimers();
  },
});

const startEmom = () => updateDraft((draft, nowMs) => startBlockTimer(draft, 1, nowMs));
const startCountdown = () =>
  updateDraft((draft, nowMs) =>
    startCustomTimer(draft, { type: 'countdown', durationSec: 30 }, nowMs),
  );

/** The scheduled notices as "seconds from now: title", soonest first. */
async function listNotices(device) {
  await vi.advanceTimersByTimeAsync(0);
  return [...device.notices.values()]
    .toSorted((left, right) => left.trigger.timeMs - right.trigger.timeMs)
    .map(({ title, trigger }) => `${(trigger.timeMs - Date.now()) / 1000}: ${title}`);
}

describe('cues', () => {
  test('count down to the end of a clock', async ({ player: { phone, device } }) => {
    await phone.dispatch(startCountdown());
    await vi.advanceTimersByTimeAsync(60_000);
    expect(device.sounds).toEqual(['countdown', 'countdown', 'countdown', 'end']);
  });

  test('that were missed in the background are skipped', async ({ player: { phone, device } }) => {
    await phone.dispatch(startCountdown());
    device.offsetMs = 120_000;
    await vi.advanceTimersByTimeAsync(60_000);
    expect(device.sounds).toEqual([]);
  });

  test('are only felt when sounds are off', async ({ player: { phone, device } }) => {
    phone.dispatch(soundToggled(false));
    await phone.dispatch(startCountdown());
    await vi.advanceTimersByTimeAsync(60_000);
    expect(device).toMatchObject({
      sounds: [],
      haptics: ['countdown', 'countdown', 'countdown', 'end'],
    });
  });
});

test('the screen stays awake only while a clock runs', async ({ player: { phone, device } }) => {
  await phone.dispatch(startCountdown());
  expect(device.isKeptAwake).toBe(true);

  await vi.advanceTimersByTimeAsync(30_000);
  expect(device.isKeptAwake).toBe(false);
});

describe('notices', () => {
  test('announce the end of a rest', async ({ player: { phone, device } }) => {
    await phone.dispatch(
      updateDraft((draft, nowMs) => completeSet(draft, { exerciseId: 0, setIndex: 0 }, nowMs)),
    );
    expect(await listNotices(device)).toEqual(['150: Rest is over']);
  });

  test('announce only the end of a clock in the foreground', async ({
    player: { phone, device },
  }) => {
    await phone.dispatch(startEmom());
    phone.emit('background');
    await listNotices(device);
    phone.emit('foreground');
    expect(await listNotices(device)).toEqual(['190: Time is up']);
  });

  test('announce every period in the background', async ({ player: { phone, device } }) => {
    await phone.dispatch(startEmom());
    phone.emit('background');
    expect(await listNotices(device)).toEqual([
      '10: Push-up · 1 of 3',
      '70: Push-up · 2 of 3',
      '130: Push-up · 3 of 3',
      '190: Time is up',
    ]);
  });

  test.for([
    ['a pause', () => updateDraft((draft, nowMs) => controlTimer(draft, pauseClock, nowMs))],
    ['discarding the workout', discardWorkout],
  ])('are cancelled by %s', async ([, createAction], { player: { phone, device } }) => {
    await phone.dispatch(startEmom());
    expect(await listNotices(device)).toHaveLength(1);

    await phone.dispatch(createAction());
    expect(await listNotices(device)).toEqual([]);
  });

  test('are not scheduled when the athlete has switched them off', async ({
    player: { phone, device },
  }) => {
    phone.dispatch(notificationPreferencesChanged({ clockEnds: false }));
    await phone.dispatch(startEmom());
    expect(await listNotices(device)).toEqual([]);
  });
});
