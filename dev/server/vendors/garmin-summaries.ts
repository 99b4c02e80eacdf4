import { randomUUID } from 'node:crypto';
import type { LocalDate } from '@muster/core/lib/dates';
import type { ActivityReading } from '@muster/core/wearables/sensor-values';
import dayjs, { type Dayjs } from 'dayjs';
import { listSampleDays, listSampleRuns, type SampleDay } from '../../sample-wearable-days';

const HISTORY_DAYS = 60;

export interface Summary {
  startTimeInSeconds: number;
}

export interface GarminAccount {
  id: string;
  permissions: string[];
  /** What a backfill can deliver, by summary type. */
  history: Partial<Record<string, Summary[]>>;
}

function convertToSeconds(durationMin: number | null): number {
  return (durationMin ?? 0) * 60;
}

function createCommonFields(start: Dayjs, durationInSeconds: number) {
  return {
    summaryId: randomUUID(),
    startTimeInSeconds: start.unix(),
    startTimeOffsetInSeconds: start.utcOffset() * 60,
    durationInSeconds,
  };
}

function createDaily(day: SampleDay) {
  return {
    ...createCommonFields(dayjs(day.date), 86_400),
    calendarDate: day.date,
    steps: day.steps,
    activeKilocalories: day.activeKcal,
    bmrKilocalories: 1840,
    restingHeartRateInBeatsPerMinute: day.restingHr,
  };
}

function createSleep(day: SampleDay) {
  return {
    ...createCommonFields(day.bedTime, convertToSeconds(day.sleepMinutes)),
    calendarDate: day.date,
    deepSleepDurationInSeconds: convertToSeconds(day.deepMin),
    lightSleepDurationInSeconds: convertToSeconds(day.lightMin),
    remSleepInSeconds: convertToSeconds(day.remMin),
    awakeDurationInSeconds: convertToSeconds(day.awakeMin),
    validation: 'ENHANCED_FINAL',
    overallSleepScore: { value: day.sleepScore, qualifierKey: 'GOOD' },
  };
}

function createHrv(day: SampleDay) {
  return {
    ...createCommonFields(day.bedTime, day.wakeTime.diff(day.bedTime, 'second')),
    calendarDate: day.date,
    lastNightAvg: day.hrvMs,
  };
}

function createActivity(run: ActivityReading) {
  return {
    ...createCommonFields(dayjs(run.startMs), run.durationSec),
    activityId: run.startMs,
    activityType: 'RUNNING',
    distanceInMeters: run.distanceM,
    totalElevationGainInMeters: run.gainM,
    averageHeartRateInBeatsPerMinute: run.averageHr,
  };
}

export function createGarminAccount(today: LocalDate): GarminAccount {
  const days = listSampleDays(today, HISTORY_DAYS);
  return {
    id: randomUUID(),
    permissions: ['HEALTH_EXPORT', 'ACTIVITY_EXPORT', 'HISTORICAL_DATA_EXPORT'],
    history: {
      dailies: days.map(createDaily),
      sleeps: days.map(createSleep),
      hrv: days.map(createHrv),
      activities: listSampleRuns(today).map(createActivity),
    },
  };
}
