import { z } from 'zod';
import { movementKindSchema, type Movement } from '../catalogue/movement';
import {
  MAX_BLOCKS_PER_WORKOUT,
  MAX_STEPS_PER_BLOCK,
  blockSchema,
  intervalsStepSchema,
  setsStepSchema,
  steadyStepSchema,
  workoutSchema,
  type SetsStep,
  type Step,
  type Workout,
} from '../catalogue/workout';
import { createTextSchema } from '../lib/schemas';
import type { UnitSystem } from '../units/units';
import type { Adjustment } from './adjustment';
import type { Benchmark } from './benchmark';
import type { Max } from './max';
import { calculatePersonalPace } from './pace';
import { REDUCED_LOAD_FACTOR, reduceBlocks } from './reduction';
import { roundLoad, roundPackWeight } from './weights';

/** Copied from the catalogue, so that a log stays readable when content changes. */
const movementFields = { movementName: createTextSchema(80), movementKind: movementKindSchema };

export const prescribedStepSchema = z.discriminatedUnion('kind', [
  setsStepSchema.extend({ ...movementFields, maxKg: z.number().optional() }),
  steadyStepSchema.extend(movementFields),
  intervalsStepSchema.extend(movementFields),
]);
export type PrescribedStep = z.infer<typeof prescribedStepSchema>;

const prescribedBlockSchema = blockSchema.extend({
  steps: z.array(prescribedStepSchema).max(MAX_STEPS_PER_BLOCK),
});
export type PrescribedBlock = z.infer<typeof prescribedBlockSchema>;

/** A workout resolved for one athlete on one day: adjusted, with loads in kg and personal paces. */
export const prescriptionSchema = workoutSchema.extend({
  blocks: z.array(prescribedBlockSchema).max(MAX_BLOCKS_PER_WORKOUT),
});
export type Prescription = z.infer<typeof prescriptionSchema>;

export interface AthleteContext {
  units: UnitSystem;
  movementsById: ReadonlyMap<string, Pick<Movement, 'name' | 'kind'>>;
  maxesByMovementId: ReadonlyMap<string, Pick<Max, 'valueKg'>>;
  benchmarks: readonly Benchmark[];
}

function resolveLoad(step: SetsStep, loadFactor: number, athlete: AthleteContext) {
  if (step.pctOfMax !== undefined) {
    const maxKg = athlete.maxesByMovementId.get(step.movementId)?.valueKg;
    if (maxKg === undefined) return {};
    return { maxKg, loadKg: roundLoad((step.pctOfMax / 100) * maxKg * loadFactor, athlete.units) };
  }
  if (step.loadKg === undefined) return {};

  // A fixed load names an implement, such as a 24 kg kettlebell, so it is not rounded to plates.
  const writtenKg = roundPackWeight(step.loadKg, athlete.units);
  if (loadFactor === 1) return { loadKg: writtenKg };
  return { loadKg: Math.min(writtenKg, roundLoad(step.loadKg * loadFactor, athlete.units)) };
}

export function prescribeStep(
  step: Step,
  { isReduced }: { isReduced: boolean },
  athlete: AthleteContext,
): PrescribedStep {
  const movement = athlete.movementsById.get(step.movementId);
  if (!movement) throw new Error(`Unknown movementId "${step.movementId}".`);
  const names = { movementName: movement.name, movementKind: movement.kind };
  const loadFactor = isReduced ? REDUCED_LOAD_FACTOR : 1;

  if (step.kind === 'sets') return { ...step, ...names, ...resolveLoad(step, loadFactor, athlete) };
  return {
    ...step,
    ...names,
    packKg: step.packKg && roundPackWeight(step.packKg * loadFactor, athlete.units),
    paceSecPerKm: isReduced
      ? undefined
      : (step.paceSecPerKm ?? calculatePersonalPace(step, movement.kind, athlete.benchmarks)),
  };
}

/** Resolves one of the three versions of `workout`. A test is never reduced. */
export function prescribeWorkout(
  { workout, recoveryWorkout }: { workout: Workout; recoveryWorkout: Workout },
  adjustment: Adjustment,
  athlete: AthleteContext,
): Prescription {
  const source = adjustment === 'recovery' ? recoveryWorkout : workout;
  const isReduced = adjustment === 'reduced' && !source.isTest;
  const blocks = isReduced ? reduceBlocks(source.blocks) : source.blocks;

  return {
    ...source,
    blocks: blocks.map((block) => ({
      ...block,
      steps: block.steps.map((step) =>
        prescribeStep(step, { isReduced: isReduced && block.role === 'main' }, athlete),
      ),
    })),
  };
}
