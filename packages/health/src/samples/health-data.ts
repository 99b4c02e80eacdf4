import { sortBy } from '@muster/core/lib/arrays';
import { filterByDateRange, listDates, type DateRange } from '@muster/core/lib/dates';
import { calculateMean } from '@muster/core/lib/math';
import { dailyMetricSchema, type Source } from '@muster/core/readiness/metric';
import type { HealthData } from '@muster/core/wearables/health-source';
import {
  hasMetricValues,
  normalizeActivity,
  normalizeMetricValues,
} from '@muster/core/wearables/sensor-values';
import { getLocalDate, getMorning } from './local-time';
import { listNights } from './nights';
import type { HealthSamples, Interval, PointSample } from './types';

function calculateMeanWithin(samples: readonly PointSample[], { startMs, endMs }: Interval) {
  const values = samples
    .filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs)
    .map(({ value }) => value);
  return values.length > 0 ? calculateMean(values) : null;
}

function indexLatestByDate(samples: readonly PointSample[]) {
  const oldestFirst = sortBy(samples, ({ timeMs }) => timeMs);
  return new Map(oldestFirst.map(({ timeMs, value }) => [getLocalDate(timeMs), value]));
}

/** Turns a store's samples into one record for each date in `range` that has any data. */
export function buildHealthData(
  source: Source,
  samples: HealthSamples,
  range: DateRange,
): HealthData {
  const nightsByDate = new Map(listNights(samples.sleep).map((night) => [night.date, night]));
  const restingHrByDate = indexLatestByDate(samples.restingHr);

  const metrics = listDates(range).map((date) => {
    const night = nightsByDate.get(date);
    const values = normalizeMetricValues({
      // A fixed window keeps daytime samples from moving the score.
      hrvMs: calculateMeanWithin(samples.hrvMs, night ?? getMorning(date)),
      restingHr: restingHrByDate.get(date),
      sleepMinutes: night?.sleepMinutes,
      ...night?.stages,
      steps: samples.stepsByDate.get(date),
      activeKcal: samples.activeKcalByDate.get(date),
    });
    return dailyMetricSchema.parse({ date, source, ...values });
  });

  return {
    metrics: metrics.filter(hasMetricValues),
    activities: filterByDateRange(samples.activities, range).flatMap(
      (reading) => normalizeActivity(source, reading) ?? [],
    ),
  };
}
