import type { Movement } from '@muster/core/catalogue/movement';
import {
  MAX_BLOCKS_PER_WORKOUT,
  MAX_STEPS_PER_BLOCK,
  blockSchema,
  workoutSchema,
  type BlockClock,
  type Workout,
} from '@muster/core/catalogue/workout';
import { createTextSchema, slugSchema } from '@muster/core/lib/schemas';
import { z } from 'zod';
import { durationSchema } from './quantities';
import { addProblem, createReferenceSchema, createSelectedUnion } from './schema-helpers';
import {
  buildStep,
  createStepTemplateSchema,
  getStepKind,
  type VariableResolver,
} from './step-template';

const MAX_CLOCK_DURATION_SEC = 7200;

/** A workout's notes and a day's notes are joined, and together must fit `workoutSchema`. */
export const notesSchema = createTextSchema(390).min(1);

const clockFieldsSchema = z.object({
  clock: z.enum(['stopwatch', 'interval', 'countdown', 'emom', 'amrap']).optional(),
  time: durationSchema.pipe(z.number().positive().max(MAX_CLOCK_DURATION_SEC)).optional(),
});

function buildClock(
  { clock: type, time: durationSec }: z.output<typeof clockFieldsSchema>,
  context: z.RefinementCtx,
): BlockClock | undefined {
  if (type === undefined || type === 'stopwatch' || type === 'interval') {
    if (durationSec === undefined) return type && { type };
    addProblem(context, ['time'], 'Only a countdown, emom or amrap clock takes a time.');
  } else if (durationSec === undefined) {
    addProblem(context, ['clock'], `The ${type} clock needs a time, such as "12 min".`);
  } else if (type === 'emom' && durationSec % 60 !== 0) {
    addProblem(context, ['time'], 'An emom clock runs for whole minutes.');
  } else {
    return { type, durationSec };
  }
  return z.NEVER;
}

export function createBlockTemplateSchema(movementsById: ReadonlyMap<string, Movement>) {
  return z
    .strictObject({
      title: blockSchema.shape.title,
      role: blockSchema.shape.role.default('main'),
      format: blockSchema.shape.format.default('straight'),
      ...clockFieldsSchema.shape,
      steps: z.array(createStepTemplateSchema(movementsById)).min(1).max(MAX_STEPS_PER_BLOCK),
    })
    .transform(({ clock, time, ...block }, context) => ({
      ...block,
      clock: buildClock({ clock, time }, context),
    }));
}

type BlockTemplateSchema = ReturnType<typeof createBlockTemplateSchema>;

/** Each of a workout's blocks is written in place, or is the id of a block in `libraryBlocks`. */
export function createWorkoutTemplateSchema(
  blockTemplateSchema: BlockTemplateSchema,
  libraryBlocks: ReadonlyMap<string, z.output<BlockTemplateSchema>>,
) {
  const blockReferenceSchema = createReferenceSchema('block', libraryBlocks);
  const blockEntrySchema = createSelectedUnion((input) =>
    typeof input === 'string' ? blockReferenceSchema : blockTemplateSchema,
  );
  return z
    .strictObject({
      title: workoutSchema.shape.title,
      purpose: workoutSchema.shape.purpose,
      notes: notesSchema,
      key: z.boolean().default(false),
      test: z.boolean().default(false),
      benchmark: workoutSchema.shape.benchmarkName,
      blocks: z.array(blockEntrySchema).min(1).max(MAX_BLOCKS_PER_WORKOUT),
    })
    .transform((template, context) => {
      const timedSteps = template.blocks
        .flatMap(({ role, steps }) => (role === 'main' ? steps : []))
        .filter((step) => getStepKind(step) === 'steady');
      if (template.benchmark !== undefined && !(template.test && timedSteps.length === 1)) {
        addProblem(context, ['benchmark'], 'A benchmark needs a test with one steady main step.');
      }
      return template;
    });
}

export type WorkoutTemplateSchema = ReturnType<typeof createWorkoutTemplateSchema>;
export type WorkoutTemplate = z.output<WorkoutTemplateSchema>;

/** Parses a YAML mapping from ids to templates. */
export function createTemplateMapSchema<Template>(templateSchema: z.ZodType<Template>) {
  return z
    .record(slugSchema, templateSchema)
    .transform((templates) => new Map(Object.entries(templates)));
}

export function buildWorkout(
  id: string,
  { key, test, benchmark, blocks, ...text }: WorkoutTemplate,
  resolveVariable: VariableResolver,
): Workout {
  return {
    id,
    ...text,
    isKey: key,
    isTest: test,
    benchmarkName: benchmark,
    blocks: blocks.map((block) => ({
      ...block,
      steps: block.steps.map((step) => buildStep(step, resolveVariable)),
    })),
  };
}
