import { createTextSchema, localDateSchema } from '@muster/core/lib/schemas';
import { z } from 'zod';

// Only the fields that Muster reads. Parsing drops the rest, including an activity's coordinates.

const MAX_UTC_OFFSET_SEC = 18 * 3600;

const measurementSchema = z.number().nullish();
export const identifierSchema = createTextSchema(150).min(1);

const dailySchema = z.object({
  calendarDate: localDateSchema,
  durationInSeconds: measurementSchema,
  steps: measurementSchema,
  activeKilocalories: measurementSchema,
  restingHeartRateInBeatsPerMinute: measurementSchema,
});
export type DailySummary = z.infer<typeof dailySchema>;

const sleepSchema = z.object({
  calendarDate: localDateSchema,
  /** Excludes the time awake. */
  durationInSeconds: measurementSchema,
  deepSleepDurationInSeconds: measurementSchema,
  lightSleepDurationInSeconds: measurementSchema,
  remSleepInSeconds: measurementSchema,
  awakeDurationInSeconds: measurementSchema,
  overallSleepScore: z.object({ value: measurementSchema }).nullish(),
  validation: identifierSchema.nullish(),
});
export type SleepSummary = z.infer<typeof sleepSchema>;

const hrvSchema = z.object({ calendarDate: localDateSchema, lastNightAvg: measurementSchema });

const activitySchema = z.object({
  summaryId: identifierSchema,
  activityId: z.union([identifierSchema, z.number()]).nullish(),
  activityType: identifierSchema.nullish(),
  startTimeInSeconds: z.uint32(),
  startTimeOffsetInSeconds: z.int().min(-MAX_UTC_OFFSET_SEC).max(MAX_UTC_OFFSET_SEC),
  durationInSeconds: z.number(),
  distanceInMeters: measurementSchema,
  totalElevationGainInMeters: measurementSchema,
  averageHeartRateInBeatsPerMinute: measurementSchema,
  isParent: z.boolean().nullish(),
});
export type ActivitySummary = z.infer<typeof activitySchema>;

/** Drops an invalid item, so that it cannot block the rest of a batch. */
export function createBatchSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(z.unknown())
    .transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []))
    .default([]);
}

export const summariesSchema = z.object({
  dailies: createBatchSchema(dailySchema),
  sleeps: createBatchSchema(sleepSchema),
  hrv: createBatchSchema(hrvSchema),
  activities: createBatchSchema(activitySchema),
});
export type Summaries = z.infer<typeof summariesSchema>;

export const summaryTypeSchema = summariesSchema.keyof();
export type SummaryType = z.infer<typeof summaryTypeSchema>;

export const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('push'), summaries: summariesSchema, receivedAtMs: z.number() }),
  z.object({ type: z.literal('ping'), summaryType: summaryTypeSchema, query: z.string() }),
  z.object({ type: z.enum(['deregistration', 'permission_change']) }),
]);
export type GarminEvent = z.infer<typeof eventSchema>;
