import { z } from 'zod';
import { BYTES_PER_MEGABYTE, defineEndpoint } from '../api/endpoint';
import { localDateSchema } from '../lib/schemas';
import { sourceSchema } from '../readiness/metric';

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE;

const importSummarySchema = z.object({
  source: sourceSchema,
  /** The number of dates that were read. */
  days: z.int(),
  from: localDateSchema,
  to: localDateSchema,
  hrvDays: z.int(),
  restingHrDays: z.int(),
  sleepDays: z.int(),
  /** Implausible values in a vendor's file, which were left out. */
  skippedValues: z.int(),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importFileEndpoint = defineEndpoint({
  method: 'post',
  path: '/imports',
  summary: 'Import a WHOOP export, an Oura trends file or a plain sheet',
  access: 'subscriber',
  body: 'binary',
  maxBodyBytes: MAX_IMPORT_BYTES,
  response: importSummarySchema,
});
