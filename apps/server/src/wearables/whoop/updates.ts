import { addDays, type LocalDate } from '@muster/core/lib/dates';
import { getActivityId } from '@muster/core/wearables/sensor-values';
import type { VendorUpdate } from '../connector';
import type { WhoopClient } from './client';
import { getNightId, mapCycle, mapNight, mapWorkout } from './mapping';
import {
  cycleSchema,
  recoverySchema,
  sleepSchema,
  workoutSchema,
  type Sleep,
  type WhoopEvent,
} from './schemas';

/** Reaches into the cycle that a night ends, whose step count is then final. */
const PREVIOUS_CYCLE_OVERLAP_MS = 60 * 60 * 1000;

/** Reads every record dated `since` or later. */
export async function fetchDays(
  client: WhoopClient,
  accessToken: string,
  since: LocalDate,
): Promise<VendorUpdate> {
  const versionMs = Date.now();
  // `since` is a local date, which can begin on the previous UTC day.
  const window = { startMs: Date.parse(addDays(since, -1)) };
  const [sleeps, recoveries, cycles, workouts] = await Promise.all([
    client.listRecords(accessToken, '/activity/sleep', sleepSchema, window),
    client.listRecords(accessToken, '/recovery', recoverySchema, window),
    client.listRecords(accessToken, '/cycle', cycleSchema, window),
    client.listRecords(accessToken, '/activity/workout', workoutSchema, window),
  ]);

  const nights = sleeps.filter((sleep) => !sleep.nap);
  const metricRecords = [
    ...nights.map((night) => mapNight(night, recoveries)),
    ...cycles.map((cycle) => mapCycle(cycle, nights)),
  ];
  return {
    versionMs,
    completeFrom: since,
    // An earlier night's recovery can lie outside `window`.
    metricRecords: metricRecords.filter(({ date }) => date >= since),
    activities: workouts.flatMap((workout) => mapWorkout(workout) ?? []),
  };
}

/** The cycle's recovery can be a nap's. Only the list then still has the night's. */
async function fetchRecoveries(client: WhoopClient, accessToken: string, night: Sleep) {
  const path = `/cycle/${night.cycle_id}/recovery`;
  const recovery = await client.findRecord(accessToken, path, recoverySchema);
  if (!recovery) return [];
  if (recovery.sleep_id === night.id) return [recovery];
  return client.listRecords(accessToken, '/recovery', recoverySchema, { startMs: night.start });
}

async function fetchNight(client: WhoopClient, accessToken: string, sleepId: string) {
  const sleep = await client.findRecord(accessToken, `/activity/sleep/${sleepId}`, sleepSchema);
  if (!sleep || sleep.nap) return { deletedIds: [getNightId(sleepId)] };

  // WHOOP sends no event for a cycle, so steps are read along with the night.
  const window = { startMs: sleep.start - PREVIOUS_CYCLE_OVERLAP_MS, endMs: sleep.end };
  const [recoveries, cycles] = await Promise.all([
    fetchRecoveries(client, accessToken, sleep),
    client.listRecords(accessToken, '/cycle', cycleSchema, window),
  ]);
  const cycleRecords = cycles.map((cycle) => mapCycle(cycle, [sleep]));
  return { metricRecords: [mapNight(sleep, recoveries), ...cycleRecords] };
}

async function fetchWorkout(client: WhoopClient, accessToken: string, workoutId: string) {
  const path = `/activity/workout/${workoutId}`;
  const workout = await client.findRecord(accessToken, path, workoutSchema);
  const activity = workout && mapWorkout(workout);
  return activity
    ? { activities: [activity] }
    : { deletedIds: [getActivityId('whoop', workoutId)] };
}

/**
 * Reads the record's current state, whether `event` reports an update or a deletion, so the order
 * and number of deliveries do not matter.
 */
export async function fetchEventRecord(
  client: WhoopClient,
  accessToken: string,
  event: WhoopEvent,
): Promise<VendorUpdate> {
  const versionMs = Date.now();
  const fetchRecord = event.type.startsWith('workout.') ? fetchWorkout : fetchNight;
  return { versionMs, ...(await fetchRecord(client, accessToken, event.id)) };
}
