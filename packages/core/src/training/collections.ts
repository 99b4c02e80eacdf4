import { defineCollection } from '../sync/collection';
import { benchmarkSchema } from './benchmark';
import { enrollmentSchema } from './enrollment';
import { logRecordSchema } from './log-record';
import { maxSchema } from './max';

export const LOG_RETENTION_DAYS = 400;

export const trainingCollections = {
  // Written one version at a time, through `putLogEndpoint`.
  logs: defineCollection({
    schema: logRecordSchema,
    retentionDays: LOG_RETENTION_DAYS,
    hasReusableIds: true,
    getId: (log) => log.id,
    getDate: (log) => log.date,
  }),
  maxes: defineCollection({ schema: maxSchema, writePath: '/maxes', getId: (max) => max.id }),
  benchmarks: defineCollection({
    schema: benchmarkSchema,
    writePath: '/benchmarks',
    getId: (benchmark) => benchmark.id,
  }),
  enrollments: defineCollection({
    schema: enrollmentSchema,
    writePath: '/enrollments',
    getId: (enrollment) => enrollment.id,
  }),
};
