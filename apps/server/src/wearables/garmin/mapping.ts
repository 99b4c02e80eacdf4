import { sortBy } from '@muster/core/lib/arrays';
import type { LocalDate } from '@muster/core/lib/dates';
import type { Activity, ActivityKind } from '@muster/core/wearables/activity';
import { normalizeActivity, normalizeMetricValues } from '@muster/core/wearables/sensor-values';
import type { MetricRecord, VendorUpdate } from '../connector';
import { getDateAtOffset } from '../vendor-dates';
import type { ActivitySummary, DailySummary, SleepSummary, Summaries } from './schemas';

/** Garmin has many variants of each type, such as `TRAIL_RUNNING` and `CASUAL_WALKING`. */
const KIND_PATTERNS: [RegExp, ActivityKind][] = [
  [/RUCK/, 'ruck'],
  [/RUNNING|_RUN$/, 'run'],
  [/HIKING|MOUNTAINEERING|HUNTING/, 'hike'],
  [/WALKING/, 'walk'],
  [/STRENGTH/, 'strength'],
];

function convertToMinutes(durationSec: number | null | undefined) {
  return typeof durationSec === 'number' ? durationSec / 60 : null;
}

function mapDaily(daily: DailySummary) {
  return normalizeMetricValues({
    restingHr: daily.restingHeartRateInBeatsPerMinute,
    steps: daily.steps,
    activeKcal: daily.activeKilocalories,
  });
}

function mapSleep(sleep: SleepSummary) {
  return normalizeMetricValues({
    sleepMinutes: convertToMinutes(sleep.durationInSeconds),
    deepMin: convertToMinutes(sleep.deepSleepDurationInSeconds),
    remMin: convertToMinutes(sleep.remSleepInSeconds),
    lightMin: convertToMinutes(sleep.lightSleepDurationInSeconds),
    awakeMin: convertToMinutes(sleep.awakeDurationInSeconds),
    sleepScore: sleep.overallSleepScore?.value,
  });
}

function mapActivity(summary: ActivitySummary): Activity | null {
  const startMs = summary.startTimeInSeconds * 1000;
  const match = KIND_PATTERNS.find(([pattern]) => pattern.test(summary.activityType ?? ''));
  return normalizeActivity('garmin', {
    sourceId: String(summary.activityId ?? summary.summaryId),
    kind: match?.[1] ?? 'other',
    date: getDateAtOffset(startMs, summary.startTimeOffsetInSeconds),
    startMs,
    durationSec: summary.durationInSeconds,
    distanceM: summary.distanceInMeters,
    gainM: summary.totalElevationGainInMeters,
    averageHr: summary.averageHeartRateInBeatsPerMinute,
  });
}

/** Keyed by date, because a revision can have a new `summaryId`. The last summary of a date wins. */
function mapByDate<Summary extends { calendarDate: LocalDate }>(
  idPrefix: string,
  summaries: readonly Summary[],
  mapValues: (summary: Summary) => MetricRecord['values'],
): MetricRecord[] {
  const summariesByDate = new Map(summaries.map((summary) => [summary.calendarDate, summary]));
  return Array.from(summariesByDate, ([date, summary]) => ({
    id: `${idPrefix}:${date}`,
    date,
    values: mapValues(summary),
  }));
}

function sortByDuration<Summary extends DailySummary | SleepSummary>(summaries: Summary[]) {
  return sortBy(summaries, (summary) => summary.durationInSeconds ?? 0);
}

/** Within one delivery, a settled night beats a tentative one and a longer summary a partial one. */
export function mapSummaries(summaries: Summaries, versionMs: number): VendorUpdate {
  const sleeps = sortBy(sortByDuration(summaries.sleeps), (sleep) =>
    sleep.validation?.endsWith('_TENTATIVE') ? 0 : 1,
  );
  return {
    versionMs,
    metricRecords: [
      ...mapByDate('daily', sortByDuration(summaries.dailies), mapDaily),
      ...mapByDate('sleep', sleeps, mapSleep),
      ...mapByDate('hrv', summaries.hrv, (hrv) =>
        normalizeMetricValues({ hrvMs: hrv.lastNightAvg }),
      ),
    ],
    // A multisport parent arrives along with its parts.
    activities: summaries.activities
      .filter((summary) => !summary.isParent)
      .flatMap((summary) => mapActivity(summary) ?? []),
  };
}
