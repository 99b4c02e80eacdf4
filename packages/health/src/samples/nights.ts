import { groupBy, sortBy } from '@muster/core/lib/arrays';
import type { LocalDate } from '@muster/core/lib/dates';
import { sumBy } from '@muster/core/lib/math';
import { getLocalDate, getMorning } from './local-time';
import type { Interval, SleepSample, SleepStage } from './types';

const MS_PER_MINUTE = 60_000;
/** A longer time awake separates two sleeps. */
const MAX_GAP_MS = 120 * MS_PER_MINUTE;
const MAX_NAP_MINUTES = 180;
/** A record with stages loses its preference when it covers less of the night than this. */
const MIN_STAGED_COVERAGE = 0.75;

export interface Night extends Interval {
  date: LocalDate;
  sleepMinutes: number;
  stages?: { deepMin: number; remMin: number; lightMin: number; awakeMin: number };
}

/** Joins intervals that overlap or lie within `maxGapMs` of each other. */
function mergeIntervals(intervals: readonly Interval[], maxGapMs = 0): Interval[] {
  const merged: Interval[] = [];
  for (const { startMs, endMs } of sortBy(intervals, (interval) => interval.startMs)) {
    const last = merged.at(-1);
    if (last && startMs <= last.endMs + maxGapMs) last.endMs = Math.max(last.endMs, endMs);
    else merged.push({ startMs, endMs });
  }
  return merged;
}

function countMinutes(samples: readonly SleepSample[], stages: readonly SleepStage[]): number {
  const intervals = mergeIntervals(samples.filter(({ stage }) => stages.includes(stage)));
  return sumBy(intervals, ({ startMs, endMs }) => endMs - startMs) / MS_PER_MINUTE;
}

/** Where samples overlap, a minute counts once: as deep, else REM, else light, else awake. */
function summarizeSleep(originSamples: readonly SleepSample[], span: Interval): Night {
  const samples = originSamples.filter(
    ({ startMs, endMs }) => startMs >= span.startMs && endMs <= span.endMs,
  );
  const deepMin = countMinutes(samples, ['deep']);
  const deepAndRemMin = countMinutes(samples, ['deep', 'rem']);
  const stagedMin = countMinutes(samples, ['deep', 'rem', 'light']);
  const sleepMinutes = countMinutes(samples, ['deep', 'rem', 'light', 'asleep']);
  const recordedMin = countMinutes(samples, ['deep', 'rem', 'light', 'asleep', 'awake']);

  const night = { ...span, date: getLocalDate(span.endMs), sleepMinutes };
  if (stagedMin === 0) return night;
  const stages = {
    deepMin,
    remMin: deepAndRemMin - deepMin,
    lightMin: stagedMin - deepAndRemMin,
    awakeMin: recordedMin - sleepMinutes,
  };
  return { ...night, stages };
}

function listSleeps(originSamples: readonly SleepSample[]): Night[] {
  const asleepSamples = originSamples.filter(({ stage }) => stage !== 'awake');
  return mergeIntervals(asleepSamples, MAX_GAP_MS).map((span) =>
    summarizeSleep(originSamples, span),
  );
}

/** A long sleep in the daytime, as after a night shift, is not a nap. */
function isNap({ date, startMs, sleepMinutes }: Night): boolean {
  return sleepMinutes < MAX_NAP_MINUTES && startMs >= getMorning(date).endMs;
}

function chooseNight(candidates: readonly Night[]): Night | undefined {
  const longestFirst = sortBy(candidates, (night) => -night.sleepMinutes);
  const minMinutes = (longestFirst[0]?.sleepMinutes ?? 0) * MIN_STAGED_COVERAGE;
  return (
    longestFirst.find((night) => night.stages && night.sleepMinutes >= minMinutes) ??
    longestFirst[0]
  );
}

/** At most one night for each waking date, taken whole from a single origin. */
export function listNights(samples: readonly SleepSample[]): Night[] {
  const samplesByOrigin = groupBy(samples, (sample) => sample.originId);
  const sleeps = [...samplesByOrigin.values()].flatMap(listSleeps).filter((sleep) => !isNap(sleep));
  const sleepsByDate = groupBy(sleeps, (sleep) => sleep.date);
  return [...sleepsByDate.values()].flatMap((candidates) => chooseNight(candidates) ?? []);
}
