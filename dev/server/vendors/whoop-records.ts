import { randomInt, randomUUID } from 'node:crypto';
import type { LocalDate } from '@muster/core/lib/dates';
import type { ActivityReading } from '@muster/core/wearables/sensor-values';
import dayjs, { type Dayjs } from 'dayjs';
import { listSampleDays, listSampleRuns, type SampleDay } from '../../sample-wearable-days';

const HISTORY_DAYS = 120;
const MAX_NUMERIC_ID = 2 ** 40;

function convertToMs(durationMin: number | null): number {
  return (durationMin ?? 0) * 60_000;
}

function createCommonFields(userId: number, savedTime: Dayjs) {
  const savedAt = savedTime.toISOString();
  return { user_id: userId, created_at: savedAt, updated_at: savedAt, score_state: 'SCORED' };
}

function createTimeFields(start: Dayjs, end: Dayjs | undefined) {
  return {
    start: start.toISOString(),
    end: end?.toISOString() ?? null,
    timezone_offset: (end ?? start).format('Z'),
  };
}

function createSleepScore(day: SampleDay) {
  return {
    sleep_performance_percentage: day.sleepScore,
    stage_summary: {
      total_in_bed_time_milli: day.wakeTime.diff(day.bedTime),
      total_awake_time_milli: convertToMs(day.awakeMin),
      total_no_data_time_milli: 0,
      total_light_sleep_time_milli: convertToMs(day.lightMin),
      total_slow_wave_sleep_time_milli: convertToMs(day.deepMin),
      total_rem_sleep_time_milli: convertToMs(day.remMin),
      sleep_cycle_count: 4,
      disturbance_count: 7,
    },
    sleep_needed: {
      baseline_milli: convertToMs(480),
      need_from_sleep_debt_milli: 0,
      need_from_recent_strain_milli: 0,
      need_from_recent_nap_milli: 0,
    },
  };
}

/** The cycle runs until `nextBedTime`, and is still open without one. */
function createDayRecords(userId: number, day: SampleDay, nextBedTime: Dayjs | undefined) {
  const commonFields = createCommonFields(userId, day.wakeTime);
  const cycle = {
    ...commonFields,
    ...createTimeFields(day.bedTime, nextBedTime),
    id: randomInt(MAX_NUMERIC_ID),
    step_count: day.steps,
    score: { strain: 11.4, kilojoule: 10_400, average_heart_rate: 68, max_heart_rate: 161 },
  };
  const sleep = {
    ...commonFields,
    ...createTimeFields(day.bedTime, day.wakeTime),
    id: randomUUID(),
    cycle_id: cycle.id,
    nap: false,
    score: createSleepScore(day),
  };
  const recovery = {
    ...commonFields,
    cycle_id: cycle.id,
    sleep_id: sleep.id,
    score: {
      user_calibrating: false,
      recovery_score: 66,
      resting_heart_rate: day.restingHr,
      hrv_rmssd_milli: day.hrvMs,
    },
  };
  return { cycle, sleep, recovery };
}

function createWorkout(userId: number, run: ActivityReading) {
  const start = dayjs(run.startMs);
  const end = start.add(run.durationSec, 'second');
  return {
    ...createCommonFields(userId, end),
    ...createTimeFields(start, end),
    id: randomUUID(),
    sport_name: 'running',
    score: {
      strain: 12.1,
      kilojoule: 2500,
      average_heart_rate: run.averageHr,
      max_heart_rate: 171,
      percent_recorded: 1,
      distance_meter: run.distanceM,
      altitude_gain_meter: run.gainM,
      zone_durations: {
        zone_zero_milli: 0,
        zone_one_milli: 0,
        zone_two_milli: end.diff(start),
        zone_three_milli: 0,
        zone_four_milli: 0,
        zone_five_milli: 0,
      },
    },
  };
}

export function createWhoopAccount(today: LocalDate) {
  const id = randomInt(MAX_NUMERIC_ID);
  const days = listSampleDays(today, HISTORY_DAYS);
  const records = days.map((day, index) => createDayRecords(id, day, days[index + 1]?.bedTime));
  return {
    id,
    cycles: records.map(({ cycle }) => cycle),
    sleeps: records.map(({ sleep }) => sleep),
    recoveries: records.map(({ recovery }) => recovery),
    workouts: listSampleRuns(today).map((run) => createWorkout(id, run)),
  };
}
export type WhoopAccount = ReturnType<typeof createWhoopAccount>;
