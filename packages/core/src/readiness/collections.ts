import { defineCollection } from '../sync/collection';
import { dailyMetricSchema, getMetricId, metricKeySchema } from './metric';

/** Covers 90 days of scores, each with its 30-day baseline. */
export const METRIC_RETENTION_DAYS = 130;

export const readinessCollections = {
  metrics: defineCollection({
    schema: dailyMetricSchema,
    writePath: '/metrics',
    retentionDays: METRIC_RETENTION_DAYS,
    hasReusableIds: true,
    getId: getMetricId,
    getDate: (metric) => metric.date,
  }),
  // Separate from `metrics`, so that a source that revises a night cannot undo the exclusion.
  metricExclusions: defineCollection({
    schema: metricKeySchema,
    writePath: '/metric-exclusions',
    hasReusableIds: true,
    getId: getMetricId,
    getDate: (exclusion) => exclusion.date,
  }),
};
