import { z } from 'zod';
import { instantSchema, uuidSchema } from '../lib/schemas';
import { clockSchema, clockTypeSchema } from '../player/clock';
import { clockResultSchema, logContentSchema, setFieldSchema, setValuesSchema } from './log';
import { prescribedStepSchema, prescriptionSchema } from './prescription';

const draftSetSchema = z.object({
  values: setValuesSchema,
  /** The fields that the athlete entered. Nothing automatic overwrites them. */
  typedFields: z.array(setFieldSchema),
  completedAtMs: z.number().nullable(),
});
export type DraftSet = z.infer<typeof draftSetSchema>;

/** One step of the prescription as it is being performed. */
const exerciseSchema = z.object({
  id: z.int(),
  /** An index into `prescription.blocks`, or its length for a movement that the athlete added. */
  blockIndex: z.int(),
  step: prescribedStepSchema,
  /** True for an endurance step whose one set holds the totals of all its repeats. */
  isGuided: z.boolean(),
  isSkipped: z.boolean(),
  sets: z.array(draftSetSchema),
});
export type Exercise = z.infer<typeof exerciseSchema>;

const timerSchema = z.object({
  type: clockTypeSchema,
  clock: clockSchema,
  startedAtMs: z.number(),
  /** Set when the clock is the one that this block prescribes. */
  blockIndex: z.int().nullable(),
  roundCount: z.int(),
  /** True while the clock fills the player. */
  isExpanded: z.boolean(),
});
export type Timer = z.infer<typeof timerSchema>;

/** The open workout. It is stored with the write queue, so that Finish is one atomic write. */
export const workoutDraftSchema = z.object({
  /** Made at Start, so that a repeated Finish cannot create a second log. */
  logId: uuidSchema,
  /** The log's fields that are frozen at Start. */
  snapshot: logContentSchema
    .pick({
      date: true,
      adjustment: true,
      suggestedAdjustment: true,
      score: true,
      enrollmentId: true,
      plannedWorkoutId: true,
    })
    .extend({ startedAt: instantSchema, prescription: prescriptionSchema }),
  /** For example "Alpine Ascent, week 7". */
  planLabel: z.string(),
  exercises: z.array(exerciseSchema),
  activeExerciseId: z.int().nullable(),
  restClock: clockSchema.nullable(),
  timer: timerSchema.nullable(),
  clockResults: z.array(clockResultSchema),
});
export type WorkoutDraft = z.infer<typeof workoutDraftSchema>;
