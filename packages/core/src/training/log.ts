import { z } from 'zod';
import { MAX_BLOCKS_PER_WORKOUT } from '../catalogue/workout';
import {
  createTextSchema,
  instantSchema,
  localDateSchema,
  slugSchema,
  uuidSchema,
} from '../lib/schemas';
import { clockTypeSchema } from '../player/clock';
import { adjustmentSchema } from './adjustment';
import { prescriptionSchema } from './prescription';

export const MAX_SETS_PER_LOG = 500;
export const MAX_DURATION_MIN = 10_080;
export const MAX_ROUND_COUNT = 200;

export const loggedSetSchema = z.object({
  movementId: slugSchema,
  /** Copied from the catalogue, which a lapsed subscriber cannot read. */
  movementName: createTextSchema(80).nullish(),
  /** True for a run, ruck or climb. Such sets count toward the endurance totals. */
  isEndurance: z.boolean().nullish(),
  /** True for a set of a warm-up, cool-down or mobility block. */
  isPreparatory: z.boolean().nullish(),
  reps: z.int('Reps must be a whole number up to 1,000.').min(0).max(1000).nullish(),
  loadKg: z.number('Check the load.').min(0).max(1000).nullish(),
  rpe: z.number('RPE must be from 1 to 10.').min(1).max(10).nullish(),
  distanceM: z.number('Check the distance.').min(0).max(1_000_000).nullish(),
  durationSec: z.number('Check the time.').min(0).max(604_800).nullish(),
  gainM: z.number('Check the gain.').min(0).max(30_000).nullish(),
  packKg: z.number('Check the pack weight.').min(0).max(100).nullish(),
  averageHr: z.number('Heart rate must be from 30 to 250.').min(30).max(250).nullish(),
});
export type LoggedSet = z.infer<typeof loggedSetSchema>;

/** The figures of a set that the athlete can enter. */
export const setValuesSchema = loggedSetSchema.omit({
  movementId: true,
  movementName: true,
  isEndurance: true,
  isPreparatory: true,
});
export type SetValues = z.infer<typeof setValuesSchema>;

export const setFieldSchema = setValuesSchema.keyof();
export type SetField = z.infer<typeof setFieldSchema>;

/** Undefined when a log can hold `value` in `field`. */
export function getSetValueError(field: SetField, value: number | null): string | undefined {
  return setValuesSchema.shape[field].safeParse(value).error?.issues[0]?.message;
}

/** Returns `value` if a log can hold it in `field`, and otherwise null. */
export function sanitizeSetValue(field: SetField, value: number | null): number | null {
  return getSetValueError(field, value) === undefined ? value : null;
}

/** What the clock of one prescribed block measured. */
export const clockResultSchema = z.object({
  blockIndex: z.int().min(0).max(MAX_BLOCKS_PER_WORKOUT),
  title: createTextSchema(60),
  type: clockTypeSchema,
  durationSec: z
    .number()
    .min(0)
    .max(MAX_DURATION_MIN * 60),
  /** Counted only by an AMRAP. */
  roundCount: z.int().min(0).max(MAX_ROUND_COUNT),
});
export type ClockResult = z.infer<typeof clockResultSchema>;

export const logKindSchema = z.enum([
  'strength',
  'conditioning',
  'run',
  'ruck',
  'hike',
  'unit_training',
  'duty',
  'other',
]);
export type LogKind = z.infer<typeof logKindSchema>;

/** What the athlete recorded, without any versioning. */
export const logContentSchema = z.object({
  date: localDateSchema,
  adjustment: adjustmentSchema,
  durationMin: z.int('Enter the minutes, up to 10,080.').min(0).max(MAX_DURATION_MIN),
  sessionRpe: z.int('Choose how hard it felt, from 1 to 10.').min(1).max(10),
  sets: z.array(loggedSetSchema).max(MAX_SETS_PER_LOG),
  clockResults: z.array(clockResultSchema).max(MAX_BLOCKS_PER_WORKOUT).nullish(),
  title: createTextSchema(80).nullish(),
  /** Set on a log that did not come from a program. */
  kind: logKindSchema.nullish(),
  notes: createTextSchema(2000).nullish(),
  startedAt: instantSchema.nullish(),
  enrollmentId: uuidSchema.nullish(),
  plannedWorkoutId: slugSchema.nullish(),
  /** The recorded activity that filled in this log. */
  activityId: createTextSchema(200).nullish(),
  /** The next three are frozen at Start. */
  prescription: prescriptionSchema.nullish(),
  score: z.int().min(0).max(100).nullish(),
  suggestedAdjustment: adjustmentSchema.nullish(),
});
export type LogContent = z.infer<typeof logContentSchema>;

/** One immutable save of a log. A version that no other version replaces is live. */
export const logVersionSchema = logContentSchema.extend({
  versionId: uuidSchema,
  replaces: z.array(uuidSchema).max(100),
  updatedAt: instantSchema,
  isDeleted: z.boolean().optional(),
});
export type LogVersion = z.infer<typeof logVersionSchema>;

/** A version with its derived fields, as the API returns it. */
export const workoutLogSchema = logVersionSchema.extend({
  id: uuidSchema,
  load: z.number(),
  isOverridden: z.boolean(),
  syncState: z.enum(['pending', 'synced', 'conflict']),
});
export type WorkoutLog = z.infer<typeof workoutLogSchema>;

export function calculateSessionLoad(log: Pick<LogContent, 'sessionRpe' | 'durationMin'>): number {
  return log.sessionRpe * log.durationMin;
}

export function isAdjustmentOverridden({ adjustment, suggestedAdjustment }: LogContent): boolean {
  return (suggestedAdjustment ?? adjustment) !== adjustment;
}
