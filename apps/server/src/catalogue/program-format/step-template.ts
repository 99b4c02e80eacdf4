import type { Movement, MovementKind } from '@muster/core/catalogue/movement';
import { intervalsStepSchema, setsStepSchema, type Step } from '@muster/core/catalogue/workout';
import { z } from 'zod';
import {
  durationSchema,
  lengthSchema,
  paceSchema,
  percentageSchema,
  weightSchema,
} from './quantities';
import { addProblem, createReferenceSchema } from './schema-helpers';
import { allowVariable, resolveValue, type Variable, type VariableResolver } from './variables';

const ENDURANCE_KINDS: MovementKind[] = ['run', 'ruck', 'climb', 'cardio'];
const SETS_ONLY_KEYS = ['sets', 'reps', 'toFailure', 'perSide', 'ofMax', 'load'] as const;
const ENDURANCE_ONLY_KEYS = ['repeats', 'zone', 'gain', 'pack', 'pace'] as const;

const setsFields = setsStepSchema.shape;
const enduranceFields = intervalsStepSchema.shape;

const stepFieldsSchema = z.strictObject({
  sets: allowVariable(setsFields.sets),
  reps: allowVariable(setsFields.reps.unwrap()),
  toFailure: z.literal(true).optional(),
  perSide: setsFields.isPerSide,
  ofMax: allowVariable(percentageSchema.pipe(setsFields.pctOfMax.unwrap())),
  load: allowVariable(weightSchema.pipe(setsFields.loadKg.unwrap())),
  repeats: allowVariable(enduranceFields.sets),
  zone: allowVariable(enduranceFields.zone),
  gain: allowVariable(lengthSchema.pipe(enduranceFields.gainM.unwrap())),
  pack: allowVariable(weightSchema.pipe(enduranceFields.packKg.unwrap())),
  pace: allowVariable(paceSchema.pipe(enduranceFields.paceSecPerKm.unwrap())),
  distance: allowVariable(lengthSchema.pipe(setsFields.distanceM.unwrap())),
  time: allowVariable(durationSchema.pipe(setsFields.durationSec.unwrap())),
  rest: allowVariable(durationSchema.pipe(setsFields.restSec.unwrap())),
  notes: setsFields.notes,
});

type StepTemplate = z.output<typeof stepFieldsSchema> & { movement: Movement };
type StepKey = keyof StepTemplate;

export function getStepKind({ movement, repeats }: StepTemplate): Step['kind'] {
  if (!ENDURANCE_KINDS.includes(movement.kind)) return 'sets';
  return repeats === undefined ? 'steady' : 'intervals';
}

/** Refuses keys that the step's movement cannot use, and steps that state no amount. */
function checkStepKeys(step: StepTemplate, context: z.RefinementCtx): StepTemplate {
  const kind = getStepKind(step);
  const filterPresent = (keys: readonly StepKey[]) => keys.filter((key) => step[key] !== undefined);
  const refuseKeys = (keys: readonly StepKey[], message: string) => {
    for (const key of filterPresent(keys)) addProblem(context, [key], message);
  };

  if (kind === 'sets') {
    refuseKeys(ENDURANCE_ONLY_KEYS, 'Only a run, ruck, walk or climb takes this key.');
    if (filterPresent(['reps', 'time', 'distance', 'toFailure']).length !== 1) {
      addProblem(context, [], 'Give exactly one of reps, time, distance and toFailure.');
    }
    if (step.ofMax !== undefined) refuseKeys(['load'], 'Give either load or ofMax, not both.');
    if (!step.movement.isMaxTracked) refuseKeys(['ofMax'], `"${step.movement.id}" has no max.`);
    return step;
  }

  refuseKeys(SETS_ONLY_KEYS, 'A run, ruck, walk or climb does not take this key.');
  if (kind === 'steady') refuseKeys(['rest'], 'Only a step with repeats takes a rest.');
  if (step.zone === undefined) addProblem(context, [], 'Give a zone from 1 to 5.');
  if (filterPresent(['time', 'distance', 'gain']).length === 0) {
    addProblem(context, [], 'Give a time, a distance or a gain.');
  }
  return step;
}

export function createStepTemplateSchema(movementsById: ReadonlyMap<string, Movement>) {
  return stepFieldsSchema
    .extend({ movement: createReferenceSchema('movement', movementsById) })
    .transform(checkStepKeys);
}

export function buildStep(template: StepTemplate, resolveVariable: VariableResolver): Step {
  const resolveOptionalValue = (value: number | Variable | undefined) =>
    value === undefined ? undefined : resolveValue(value, resolveVariable);

  const kind = getStepKind(template);
  const common = {
    movementId: template.movement.id,
    durationSec: resolveOptionalValue(template.time),
    distanceM: resolveOptionalValue(template.distance),
    notes: template.notes,
  };
  const repetition = {
    sets: resolveOptionalValue(template.sets ?? template.repeats) ?? 1,
    restSec: resolveOptionalValue(template.rest),
  };
  if (kind === 'sets') {
    return {
      kind,
      ...common,
      ...repetition,
      reps: resolveOptionalValue(template.reps),
      isPerSide: template.perSide,
      pctOfMax: resolveOptionalValue(template.ofMax),
      loadKg: resolveOptionalValue(template.load),
    };
  }

  const effort = {
    zone: resolveOptionalValue(template.zone) ?? 1,
    gainM: resolveOptionalValue(template.gain),
    packKg: resolveOptionalValue(template.pack),
    paceSecPerKm: resolveOptionalValue(template.pace),
  };
  return kind === 'steady'
    ? { kind, ...common, ...effort }
    : { kind, ...common, ...repetition, ...effort };
}
