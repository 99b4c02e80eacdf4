import { randomUUID } from 'node:crypto';
import {
  DAYS_PER_WEEK,
  countDaysBetween,
  getTrailingRange,
  getWeekday,
  listDates,
  type LocalDate,
} from '@muster/core/lib/dates';
import { roundHalfUp } from '@muster/core/lib/math';
import type { LogContent } from '@muster/core/training/log';
import { listRecords, putRecords } from '@muster/server/sync/records';
import type { UserWrite } from '@muster/server/sync/user-write';
import { saveLogVersion } from '@muster/server/training/save-log';
import { calculateDailyVariation, createSampleMetric, type SampleBand } from '../sample-metrics';
import { createSampleBenchmarks, createSampleMaxes } from './sample-results';

export interface HistoryOptions {
  today: LocalDate;
  dayCount: number;
  /** Today's band. Without one, the athlete has no wearable data. */
  band?: SampleBand;
}

const LIFTS = [
  { movementId: 'back-squat', movementName: 'Back squat', reps: 5, loadKg: 102.5 },
  { movementId: 'romanian-deadlift', movementName: 'Romanian deadlift', reps: 6, loadKg: 85 },
  { movementId: 'bench-press', movementName: 'Bench press', reps: 5, loadKg: 75 },
  { movementId: 'pull-up', movementName: 'Pull-up', reps: 8 },
];

const OUTINGS = {
  run: { movementId: 'run', movementName: 'Run', metresPerMinute: 165, gainM: 60, averageHr: 142 },
  ruck: { movementId: 'ruck', movementName: 'Ruck', metresPerMinute: 98, gainM: 180, packKg: 14 },
};

/** Three weeks that build, then an easy one. */
const WEEKLY_VOLUME_FACTORS = [0.9, 1, 1.15, 0.7];
const FIRST_CYCLE_MONDAY = '2001-01-01';

function getVolumeFactor(date: LocalDate): number {
  const weekIndex = Math.floor(countDaysBetween(FIRST_CYCLE_MONDAY, date) / DAYS_PER_WEEK);
  return WEEKLY_VOLUME_FACTORS[weekIndex % WEEKLY_VOLUME_FACTORS.length] ?? 1;
}

/** Lifts on Monday and Thursday, a run on Tuesday and a ruck on Saturday. */
function createSampleLog(date: LocalDate): LogContent | null {
  const weekday = getWeekday(date);
  const plannedMin = (weekday === 6 ? 95 : 55) * getVolumeFactor(date);
  const durationMin = roundHalfUp(plannedMin + 12 * calculateDailyVariation(date));
  const common = { date, durationMin, adjustment: 'none' } as const;

  if (weekday === 1 || weekday === 4) {
    const sets = LIFTS.flatMap((lift) => Array.from({ length: 5 }, () => ({ ...lift, rpe: 7 })));
    return { ...common, title: 'Strength', kind: 'strength', sessionRpe: 7, sets };
  }
  if (weekday !== 2 && weekday !== 6) return null;

  const kind = weekday === 2 ? 'run' : 'ruck';
  const { metresPerMinute, ...outing } = OUTINGS[kind];
  const set = {
    ...outing,
    isEndurance: true,
    durationSec: durationMin * 60,
    distanceM: durationMin * metresPerMinute,
    gainM: roundHalfUp(outing.gainM * getVolumeFactor(date)),
  };
  return { ...common, title: `Easy ${kind}`, kind, sessionRpe: 4, sets: [set] };
}

/** An athlete who has any max or benchmark keeps theirs and gets no more. */
async function seedResults(write: UserWrite, today: LocalDate, dayCount: number) {
  const maxes = await listRecords(write.tx, write.userId, 'maxes');
  const benchmarks = await listRecords(write.tx, write.userId, 'benchmarks');
  if (maxes.length > 0 || benchmarks.length > 0) return;

  await putRecords(write, 'maxes', createSampleMaxes(today, dayCount));
  await putRecords(write, 'benchmarks', createSampleBenchmarks(today, dayCount));
}

/** Fills in results, metrics up to today and logs up to yesterday. Dates that have a log keep it. */
export async function seedHistory(write: UserWrite, { today, dayCount, band }: HistoryOptions) {
  const range = getTrailingRange(today, dayCount);
  const dates = listDates(range);
  if (band) {
    const metrics = dates.map((date) =>
      createSampleMetric(date, 'whoop', date === today ? band : undefined),
    );
    await putRecords(write, 'metrics', metrics);
  }

  if (dayCount > 0) await seedResults(write, today, dayCount);

  const storedLogs = await listRecords(write.tx, write.userId, 'logs', { range });
  const skippedDates = new Set([today, ...storedLogs.map((log) => log.date)]);
  for (const date of dates) {
    const log = skippedDates.has(date) ? null : createSampleLog(date);
    if (!log) continue;
    const version = {
      ...log,
      versionId: randomUUID(),
      replaces: [],
      updatedAt: `${date}T18:00:00Z`,
    };
    await saveLogVersion(write, randomUUID(), version);
  }
}
