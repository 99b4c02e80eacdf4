import { z } from 'zod';
import { createTextSchema, instantSchema, localDateSchema } from '../lib/schemas';
import { sourceSchema } from '../readiness/metric';

/** An outing that a wearable recorded. It never holds a route or coordinates. */
export const activitySchema = z.object({
  /** `<source>:<the source's own id>`. */
  id: createTextSchema(200).min(1),
  source: sourceSchema,
  kind: z.enum(['run', 'ruck', 'hike', 'walk', 'strength', 'other']),
  /** The local date of `startedAt`. */
  date: localDateSchema,
  startedAt: instantSchema,
  durationSec: z.number().min(0).max(604_800),
  distanceM: z.number().min(0).max(1_000_000).nullable(),
  gainM: z.number().min(0).max(30_000).nullable(),
  averageHr: z.number().min(30).max(250).nullable(),
});
export type Activity = z.infer<typeof activitySchema>;
export type ActivityKind = Activity['kind'];

/** Marks an activity that the athlete chose not to log. */
export const activityDismissalSchema = activitySchema.pick({ id: true, date: true });
