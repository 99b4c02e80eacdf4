import { z } from 'zod';

// Only the fields that Muster reads. WHOOP writes an absent value as null or omits it.

const timeMsSchema = z.iso.datetime({ offset: true }).transform(Date.parse);
const measurementSchema = z.number().nullish();

/** `+05:30`, `-07:00` or `Z`, as seconds east of UTC. */
const offsetSecSchema = z
  .string()
  .transform((offset) => -Date.parse(`1970-01-01T00:00:00${offset}`) / 1000)
  .pipe(z.number());

const timedRecordSchema = z.object({ start: timeMsSchema, timezone_offset: offsetSecSchema });

export const cycleSchema = timedRecordSchema.extend({
  id: z.number(),
  step_count: measurementSchema,
});
export type Cycle = z.infer<typeof cycleSchema>;

export const sleepSchema = timedRecordSchema.extend({
  id: z.string(),
  cycle_id: z.number(),
  end: timeMsSchema,
  nap: z.boolean(),
  score: z
    .object({
      sleep_performance_percentage: measurementSchema,
      stage_summary: z.object({
        total_awake_time_milli: z.number(),
        total_light_sleep_time_milli: z.number(),
        total_slow_wave_sleep_time_milli: z.number(),
        total_rem_sleep_time_milli: z.number(),
      }),
    })
    .nullish(),
});
export type Sleep = z.infer<typeof sleepSchema>;

export const recoverySchema = z.object({
  sleep_id: z.string(),
  score: z
    .object({ hrv_rmssd_milli: measurementSchema, resting_heart_rate: measurementSchema })
    .nullish(),
});
export type Recovery = z.infer<typeof recoverySchema>;

export const workoutSchema = timedRecordSchema.extend({
  id: z.string(),
  end: timeMsSchema,
  sport_name: z.string().nullish(),
  score: z
    .object({
      average_heart_rate: measurementSchema,
      distance_meter: measurementSchema,
      altitude_gain_meter: measurementSchema,
    })
    .nullish(),
});
export type Workout = z.infer<typeof workoutSchema>;

export const profileSchema = z.object({ user_id: z.number() });

/** A recovery has no id of its own: the `id` of its event is that of its sleep. */
export const eventSchema = z.object({ id: z.guid(), type: z.string().regex(/^[\w.]{1,60}$/) });
export type WhoopEvent = z.infer<typeof eventSchema>;
