import { z } from 'zod';
import { sortBy } from '../lib/arrays';
import type { LocalDate } from '../lib/dates';
import { localDateSchema } from '../lib/schemas';

/** In priority order. */
export const SOURCES = [
  'whoop',
  'garmin',
  'oura',
  'apple_health',
  'health_connect',
  'manual',
] as const;
export const sourceSchema = z.enum(SOURCES);
export type Source = z.infer<typeof sourceSchema>;

export const SOURCE_NAMES: Record<Source, string> = {
  whoop: 'WHOOP',
  garmin: 'Garmin',
  oura: 'Oura',
  apple_health: 'Apple Health',
  health_connect: 'Health Connect',
  manual: 'Your entry',
};

function createNullableSchema(schema: z.ZodNumber) {
  return schema.nullable().default(null);
}

const stageMinutesSchema = createNullableSchema(z.int().min(0).max(1440));

export const metricKeySchema = z.object({ date: localDateSchema, source: sourceSchema });
export type MetricKey = z.infer<typeof metricKeySchema>;

export const metricValuesSchema = z.object({
  hrvMs: createNullableSchema(z.number('HRV must be from 1 to 400 ms.').min(1).max(400)),
  restingHr: createNullableSchema(
    z.number('Resting heart rate must be from 20 to 200.').min(20).max(200),
  ),
  sleepMinutes: createNullableSchema(
    z.int('Sleep must be from 1 minute to 24 hours.').min(1).max(1440),
  ),
  deepMin: stageMinutesSchema,
  remMin: stageMinutesSchema,
  lightMin: stageMinutesSchema,
  awakeMin: stageMinutesSchema,
  sleepScore: createNullableSchema(z.number().min(0).max(100)),
  steps: createNullableSchema(z.int('Steps must be from 0 to 500,000.').min(0).max(500_000)),
  activeKcal: createNullableSchema(z.number().min(0).max(50_000)),
});
export type MetricValues = z.infer<typeof metricValuesSchema>;

export const dailyMetricSchema = metricKeySchema.extend(metricValuesSchema.shape);
export type DailyMetric = z.infer<typeof dailyMetricSchema>;

export function getMetricId({ date, source }: MetricKey): string {
  return `${date}:${source}`;
}

/** Every source's record for `date`, in priority order. */
export function listDayMetrics(metrics: readonly DailyMetric[], date: LocalDate): DailyMetric[] {
  const dayMetrics = metrics.filter((metric) => metric.date === date);
  return sortBy(dayMetrics, (metric) => SOURCES.indexOf(metric.source));
}

/** Removes the records that the athlete set aside. */
export function omitExcludedMetrics(
  metrics: readonly DailyMetric[],
  exclusions: readonly MetricKey[],
): DailyMetric[] {
  const excludedIds = new Set(exclusions.map(getMetricId));
  return metrics.filter((metric) => !excludedIds.has(getMetricId(metric)));
}
