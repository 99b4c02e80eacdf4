import { defineEndpoint } from '../api/endpoint';
import { createListSchema, dateRangeSchema } from '../lib/schemas';
import { dailyMetricSchema } from './metric';
import { readinessSchema } from './score';

export const listMetricsEndpoint = defineEndpoint({
  method: 'get',
  path: '/metrics',
  summary: "List every source's daily metrics",
  access: 'user',
  query: dateRangeSchema,
  response: createListSchema(dailyMetricSchema),
});

export const listReadinessEndpoint = defineEndpoint({
  method: 'get',
  path: '/readiness',
  summary: 'Calculate readiness for each date',
  access: 'subscriber',
  query: dateRangeSchema,
  response: createListSchema(readinessSchema),
});
