import { getTrailingRange, listDates } from '@muster/core/lib/dates';
import { completeSet } from '@muster/core/player/draft-sets';
import { adjustmentChosen } from '@muster/mobile/features/daily-workout/choice-slice';
import { selectDailyWorkout } from '@muster/mobile/features/daily-workout/selectors';
import { selectDuplicateId } from '@muster/mobile/features/history/selectors';
import { saveMax } from '@muster/mobile/features/maxes/max-actions';
import { selectCurrentMaxes } from '@muster/mobile/features/maxes/selectors';
import {
  discardWorkout,
  finishWorkout,
  startWorkout,
  updateDraft,
} from '@muster/mobile/features/workout/draft-actions';
import { selectToday } from '@muster/mobile/store/app-slice';
import { selectDraft } from '@muster/mobile/sync/queue-slice';
import { selectLogs } from '@muster/mobile/sync/selectors';
import { expect } from 'vitest';
import { fetchLogs } from '../support/player';
import { createMax } from '../support/records';
import { test } from './player-test';

const FORM = { sessionRpe: 7, durationMin: 50, includesPendingSets: false };
const DAY_MS = 86_400_000;

function tickFirstSet() {
  return updateDraft((draft, nowMs) => completeSet(draft, { exerciseId: 0, setIndex: 0 }, nowMs));
}

test('a ticked set survives a kill', async ({ player: { phone } }) => {
  await phone.dispatch(tickFirstSet());
  const draft = phone.select(selectDraft);

  await phone.relaunch();

  expect(phone.select(selectDraft)).toEqual(draft);
});

test('a double Finish saves one version of one log', async ({ player: { phone } }) => {
  await Promise.all([phone.dispatch(finishWorkout(FORM)), phone.dispatch(finishWorkout(FORM))]);
  await phone.synchronize();

  expect(phone.select(selectLogs)).toMatchObject([{ syncState: 'synced', versions: [{}] }]);
});

test.for([0, 1, 2, 4, 8, 16, 64])(
  'a kill %i microtasks into Finish leaves either the draft or the log',
  async (microtaskCount, { player: { phone } }) => {
    phone.emit('offline');
    await phone.dispatch(tickFirstSet());

    void phone.dispatch(finishWorkout(FORM));
    for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
    await phone.relaunch();

    expect(phone.select(selectLogs)).toHaveLength(phone.select(selectDraft) ? 0 : 1);
  },
);

test('a Finish that cannot be written reports it and leaves the draft on disk', async ({
  player: { phone },
}) => {
  phone.emit('offline');
  await phone.dispatch(tickFirstSet());
  phone.ports.storage.capacityBytes = 0;

  expect(await phone.dispatch(finishWorkout(FORM))).toBe(false);

  await phone.relaunch();
  expect(phone.select(selectDraft)).not.toBeNull();
});

test('one workout logged on two phones advances the plan once and is flagged', async ({
  openPlayer,
}) => {
  const [{ phone }, { phone: otherPhone }] = [await openPlayer(), await openPlayer()];
  await otherPhone.dispatch(finishWorkout(FORM));
  await otherPhone.synchronize();

  await phone.dispatch(finishWorkout(FORM));
  await phone.synchronize();

  const [log, otherLog] = phone.select(selectLogs);
  expect(phone.select((state) => selectDuplicateId(state, log.id))).toBe(otherLog.id);
  expect(phone.select(selectDailyWorkout).workout.title).toBe('Second');
});

test('a new max and a late wearable sync leave the open workout as it was', async ({
  athlete,
  player: { phone },
}) => {
  const draft = phone.select(selectDraft);
  const night = { source: 'whoop', hrvMs: 60, restingHr: 50, sleepMinutes: 240 };
  const items = listDates(getTrailingRange(draft.snapshot.date, 10)).map((date) => ({
    date,
    ...night,
  }));
  await athlete.request('PUT', '/metrics', { items });
  await phone.dispatch(saveMax({ movementId: 'back-squat', valueKg: 180, kind: 'tested' }));
  await phone.synchronize();
  const daily = phone.select(selectDailyWorkout);
  expect(daily.adjustment).toBe('reduced');

  await phone.dispatch(startWorkout(daily));

  expect(phone.select(selectDraft)).toBe(draft);
});

test('a workout that is finished the next day belongs to the day it started', async ({
  athlete,
  player: { phone, device },
}) => {
  const startDate = phone.select(selectToday);
  device.offsetMs = DAY_MS;
  phone.emit('foreground');

  await phone.dispatch(finishWorkout(FORM));
  await phone.synchronize();

  expect(await fetchLogs(athlete)).toMatchObject([{ date: startDate }]);
});

test('the log records the suggestion and the override', async ({ athlete, player: { phone } }) => {
  await phone.dispatch(discardWorkout());
  const { workout, readiness } = phone.select(selectDailyWorkout);
  phone.dispatch(
    adjustmentChosen({ date: readiness.date, workoutId: workout.id, adjustment: 'reduced' }),
  );

  await phone.dispatch(startWorkout(phone.select(selectDailyWorkout)));
  await phone.dispatch(finishWorkout(FORM));
  await phone.synchronize();

  expect(await fetchLogs(athlete)).toMatchObject([
    { suggestedAdjustment: 'none', adjustment: 'reduced', isOverridden: true },
  ]);
});

test('an older max that syncs late does not replace a saved estimate', async ({
  athlete,
  player: { phone },
}) => {
  await phone.dispatch(saveMax({ movementId: 'back-squat', valueKg: 151.7, kind: 'estimated' }));
  await phone.synchronize();

  await athlete.request('PUT', '/maxes', { items: [createMax({ date: '2020-01-01' })] });
  await phone.synchronize();

  expect(phone.select(selectCurrentMaxes).get('back-squat').valueKg).toBe(151.7);
});
