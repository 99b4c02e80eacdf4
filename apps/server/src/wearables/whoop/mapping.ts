import type { Activity, ActivityKind } from '@muster/core/wearables/activity';
import { normalizeActivity, normalizeMetricValues } from '@muster/core/wearables/sensor-values';
import type { MetricRecord } from '../connector';
import { getDateAtOffset } from '../vendor-dates';
import type { Cycle, Recovery, Sleep, Workout } from './schemas';

const MS_PER_MINUTE = 60_000;
/** A cycle starts at bedtime, so this much later it is on the day that it describes. */
const CYCLE_MIDPOINT_MS = 12 * 60 * MS_PER_MINUTE;

const KINDS_BY_SPORT_NAME = new Map<string, ActivityKind>([
  ['running', 'run'],
  ['rucking', 'ruck'],
  ['hiking', 'hike'],
  ['hiking-rucking', 'hike'],
  ['walking', 'walk'],
  ['weightlifting', 'strength'],
  ['powerlifting', 'strength'],
]);

export function getNightId(sleepId: string): string {
  return `sleep:${sleepId}`;
}

function getWakeDate(sleep: Sleep) {
  return getDateAtOffset(sleep.end, sleep.timezone_offset);
}

function mapSleepScore(score: NonNullable<Sleep['score']>) {
  const stages = score.stage_summary;
  const deepMin = stages.total_slow_wave_sleep_time_milli / MS_PER_MINUTE;
  const remMin = stages.total_rem_sleep_time_milli / MS_PER_MINUTE;
  const lightMin = stages.total_light_sleep_time_milli / MS_PER_MINUTE;
  return {
    sleepMinutes: deepMin + remMin + lightMin,
    deepMin,
    remMin,
    lightMin,
    awakeMin: stages.total_awake_time_milli / MS_PER_MINUTE,
    sleepScore: score.sleep_performance_percentage,
  };
}

/** A nap has a recovery of its own in the night's cycle, so recoveries are joined by `sleep_id`. */
export function mapNight(sleep: Sleep, recoveries: readonly Recovery[]): MetricRecord {
  const recovery = recoveries.find((candidate) => candidate.sleep_id === sleep.id);
  const values = normalizeMetricValues({
    ...(sleep.score && mapSleepScore(sleep.score)),
    hrvMs: recovery?.score?.hrv_rmssd_milli,
    restingHr: recovery?.score?.resting_heart_rate,
  });
  return { id: getNightId(sleep.id), date: getWakeDate(sleep), values };
}

export function mapCycle(cycle: Cycle, nights: readonly Sleep[]): MetricRecord {
  const night = nights.find((sleep) => sleep.cycle_id === cycle.id);
  return {
    id: `cycle:${cycle.id}`,
    date: night
      ? getWakeDate(night)
      : getDateAtOffset(cycle.start + CYCLE_MIDPOINT_MS, cycle.timezone_offset),
    values: normalizeMetricValues({ steps: cycle.step_count }),
  };
}

export function mapWorkout({ score, ...workout }: Workout): Activity | null {
  return normalizeActivity('whoop', {
    sourceId: workout.id,
    kind: KINDS_BY_SPORT_NAME.get(workout.sport_name ?? '') ?? 'other',
    date: getDateAtOffset(workout.start, workout.timezone_offset),
    startMs: workout.start,
    durationSec: (workout.end - workout.start) / 1000,
    distanceM: score?.distance_meter,
    gainM: score?.altitude_gain_meter,
    averageHr: score?.average_heart_rate,
  });
}
