import { addDays, getTrailingRange, listDates, type LocalDate } from '@muster/core/lib/dates';
import type { ActivityReading } from '@muster/core/wearables/sensor-values';
import dayjs from 'dayjs';
import { calculateDailyVariation, createSampleMetric } from './sample-metrics';

const RUN_AGES_IN_DAYS = [1, 4, 8, 11];

/** Sample metrics with the instants of each night in this machine's time zone. Oldest first. */
export function listSampleDays(today: LocalDate, dayCount: number) {
  return listDates(getTrailingRange(today, dayCount)).map((date) => {
    const metric = createSampleMetric(date, 'manual');
    const wakeTime = dayjs(`${date}T06:30`);
    const inBedMin = (metric.sleepMinutes ?? 0) + (metric.awakeMin ?? 0);
    return { ...metric, wakeTime, bedTime: wakeTime.subtract(inBedMin, 'minute') };
  });
}
export type SampleDay = ReturnType<typeof listSampleDays>[number];

/** Every stand-in reports these same runs, as two devices on one athlete would. */
export function listSampleRuns(today: LocalDate): ActivityReading[] {
  return RUN_AGES_IN_DAYS.map((ageInDays) => {
    const date = addDays(today, -ageInDays);
    const distanceM = 8000 + 2000 * calculateDailyVariation(date);
    return {
      sourceId: `run-${date}`,
      kind: 'run',
      date,
      startMs: dayjs(`${date}T17:30`).valueOf(),
      durationSec: Math.round(distanceM * 0.345),
      distanceM,
      gainM: distanceM / 90,
      averageHr: 146,
    };
  });
}
