import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { createListSchema, dateRangeSchema, localDateSchema, uuidSchema } from '../lib/schemas';
import { logVersionSchema, workoutLogSchema } from './log';
import { logRecordSchema } from './log-record';

export const LOG_PAGE_SIZE = 50;

const logParamsSchema = z.object({ id: uuidSchema });

export const putLogEndpoint = defineEndpoint({
  method: 'put',
  path: '/logs/:id',
  summary: 'Store a version of a log; 409 means that it was stored beside a rival version',
  access: 'user',
  params: logParamsSchema,
  body: logVersionSchema,
  response: z.object({
    versionId: uuidSchema,
    versions: z.array(workoutLogSchema),
  }),
  statuses: [200, 409],
});

export const listLogsEndpoint = defineEndpoint({
  method: 'get',
  path: '/logs',
  summary: 'List the winning version of each log',
  access: 'user',
  query: dateRangeSchema,
  response: createListSchema(workoutLogSchema),
});

export const getLogEndpoint = defineEndpoint({
  method: 'get',
  path: '/logs/:id',
  summary: 'Get a log with its live versions',
  access: 'user',
  params: logParamsSchema,
  response: logRecordSchema.required({ versions: true }),
});

export const listLogSummariesEndpoint = defineEndpoint({
  method: 'get',
  path: '/log-summaries',
  summary: `List up to ${LOG_PAGE_SIZE} log summaries before a date and id, newest first`,
  access: 'user',
  query: z.object({ beforeDate: localDateSchema, beforeId: uuidSchema.optional() }),
  response: createListSchema(logRecordSchema),
});
