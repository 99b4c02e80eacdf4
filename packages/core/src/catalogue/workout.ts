import { z } from 'zod';
import { createTextSchema, slugSchema } from '../lib/schemas';

const durationSecSchema = z.number().positive().max(172_800);

const stepBaseSchema = z.object({
  movementId: slugSchema,
  /** Per set or repeat, where the step has them. */
  durationSec: durationSecSchema.optional(),
  distanceM: z.number().positive().max(200_000).optional(),
  notes: createTextSchema(400).optional(),
});

const repetitionFields = {
  sets: z.int().min(1).max(50),
  restSec: z.number().min(0).max(3600).optional(),
};

const enduranceFields = {
  zone: z.int().min(1).max(5),
  gainM: z.number().positive().max(10_000).optional(),
  packKg: z.number().positive().max(100).optional(),
  /** A fixed target. Without one, a run or ruck takes its pace from the athlete's benchmarks. */
  paceSecPerKm: z.number().positive().optional(),
};

/** Sets of repetitions, timed holds or carries. */
export const setsStepSchema = stepBaseSchema.extend({
  kind: z.literal('sets'),
  ...repetitionFields,
  /** Omitted, with no duration or distance either, means as many as possible. */
  reps: z.int().min(1).max(1000).optional(),
  isPerSide: z.boolean().optional(),
  pctOfMax: z.number().positive().max(110).optional(),
  loadKg: z.number().min(0).max(1000).optional(),
});

/** One continuous run, ruck or climb. */
export const steadyStepSchema = stepBaseSchema.extend({
  kind: z.literal('steady'),
  ...enduranceFields,
});

/** Endurance repeats; `sets` is the repeat count. */
export const intervalsStepSchema = stepBaseSchema.extend({
  kind: z.literal('intervals'),
  ...repetitionFields,
  ...enduranceFields,
});

const stepSchema = z.discriminatedUnion('kind', [
  setsStepSchema,
  steadyStepSchema,
  intervalsStepSchema,
]);
export type Step = z.infer<typeof stepSchema>;
export type SetsStep = z.infer<typeof setsStepSchema>;
export type EnduranceStep = Exclude<Step, SetsStep>;

/** An `interval` clock takes its work and rest periods from the block's steps. */
const blockClockSchema = z.union([
  z.object({ type: z.enum(['stopwatch', 'interval']) }),
  z.object({ type: z.enum(['countdown', 'emom', 'amrap']), durationSec: durationSecSchema }),
]);
export type BlockClock = z.infer<typeof blockClockSchema>;

export const MAX_STEPS_PER_BLOCK = 12;
export const MAX_BLOCKS_PER_WORKOUT = 12;

export const blockSchema = z.object({
  title: createTextSchema(60).min(1),
  /** Only `main` blocks are reduced on an amber day. */
  role: z.enum(['warmup', 'main', 'cooldown', 'mobility']),
  /** `superset` and `circuit` alternate between their steps after every set. */
  format: z.enum(['straight', 'superset', 'circuit']),
  /** An EMOM takes one step each minute, in rotation. One pass over an AMRAP's steps is a round. */
  clock: blockClockSchema.optional(),
  steps: z.array(stepSchema).min(1).max(MAX_STEPS_PER_BLOCK),
});
export type Block = z.infer<typeof blockSchema>;

export const workoutSchema = z.object({
  id: slugSchema,
  title: createTextSchema(80).min(1),
  purpose: createTextSchema(300).min(1),
  notes: createTextSchema(800).optional(),
  isKey: z.boolean(),
  isTest: z.boolean(),
  /** The name under which the time of a test's main steady step is saved as a benchmark. */
  benchmarkName: createTextSchema(60).optional(),
  blocks: z.array(blockSchema).min(1).max(MAX_BLOCKS_PER_WORKOUT),
});
export type Workout = z.infer<typeof workoutSchema>;

export const phaseSchema = z.enum(['base', 'build', 'peak', 'taper']);
export type Phase = z.infer<typeof phaseSchema>;

export const plannedWorkoutSchema = workoutSchema.extend({
  programId: slugSchema,
  week: z.int().min(1),
  day: z.int().min(1).max(7),
  phase: phaseSchema,
});
export type PlannedWorkout = z.infer<typeof plannedWorkoutSchema>;

/** `Step` for a workout, and `PrescribedStep` for a prescription. */
type StepOf<AnyWorkout extends Workout> = AnyWorkout['blocks'][number]['steps'][number];

export function listMainSteps<AnyWorkout extends Workout>({
  blocks,
}: AnyWorkout): StepOf<AnyWorkout>[] {
  return blocks.filter(({ role }) => role === 'main').flatMap(({ steps }) => steps);
}

/** The step that a test or a goal event times: the first steady step of a main block. */
export function findTimedStep<AnyWorkout extends Workout>(workout: AnyWorkout) {
  return listMainSteps(workout).find(
    (step): step is Extract<StepOf<AnyWorkout>, { kind: 'steady' }> => step.kind === 'steady',
  );
}
