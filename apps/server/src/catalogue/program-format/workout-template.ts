import type { Movement } from '@muster/core/catalogue/movement';
import {
  MAX_BLOCKS_PER_WORKOUT,
  MAX_STEPS_PER_BLOCK,
  blockSchema,
  workoutSchema,
  type Block,
  type BlockClock,
  type Workout,
} from '@muster/core/catalogue/workout';
import { createTextSchema, slugSchema } from '@muster/core/lib/schemas';
import { z } from 'zod';
import { durationSchema } from './quantities';
import { addProblem, createReferenceSchema, createSelectedUnion } from './schema-helpers';
import { buildStep, createStepTemplateSchema, getStepKind } from './step-template';
import { allowVariable, resolveValue, type VariableResolver } from './variables';

const MAX_CLOCK_DURATION_SEC = 7200;

/** A workout's notes and a day's notes are joined, and together must fit `workoutSchema`. */
export const notesSchema = createTextSchema(390).min(1);

const clockDurationSchema = durationSchema.pipe(
  z.number().positive().max(MAX_CLOCK_DURATION_SEC).multipleOf(60, 'Use whole minutes.'),
);

function isFixedLengthClock(type: BlockClock['type'] | undefined) {
  return type === 'countdown' || type === 'emom' || type === 'amrap';
}

export function createBlockTemplateSchema(movementsById: ReadonlyMap<string, Movement>) {
  return z
    .strictObject({
      title: blockSchema.shape.title,
      role: blockSchema.shape.role.default('main'),
      format: blockSchema.shape.format.default('straight'),
      clock: z.enum(['stopwatch', 'interval', 'countdown', 'emom', 'amrap']).optional(),
      time: allowVariable(clockDurationSchema),
      steps: z.array(createStepTemplateSchema(movementsById)).min(1).max(MAX_STEPS_PER_BLOCK),
    })
    .refine(({ clock, time }) => isFixedLengthClock(clock) === (time !== undefined), {
      path: ['time'],
      error: 'A countdown, emom or amrap clock needs a time, and no other block takes one.',
    });
}

type BlockTemplateSchema = ReturnType<typeof createBlockTemplateSchema>;
type BlockTemplate = z.output<BlockTemplateSchema>;

/** Each of a workout's blocks is written in place, or is the id of a block in `libraryBlocks`. */
export function createWorkoutTemplateSchema(
  blockTemplateSchema: BlockTemplateSchema,
  libraryBlocks: ReadonlyMap<string, BlockTemplate>,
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

function buildBlock(
  { clock: type, time = 0, steps, ...block }: BlockTemplate,
  resolveVariable: VariableResolver,
): Block {
  return {
    ...block,
    clock: isFixedLengthClock(type)
      ? { type, durationSec: resolveValue(time, resolveVariable) }
      : type && { type },
    steps: steps.map((step) => buildStep(step, resolveVariable)),
  };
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
    blocks: blocks.map((block) => buildBlock(block, resolveVariable)),
  };
}
