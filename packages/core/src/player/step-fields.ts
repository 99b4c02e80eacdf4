import { isExternallyLoaded } from '../catalogue/movement';
import type { SetField } from '../training/log';
import type { PrescribedStep } from '../training/prescription';

function getAmountField(step: PrescribedStep): SetField {
  if (step.kind === 'sets' && step.reps !== undefined) return 'reps';
  if (step.distanceM !== undefined) return 'distanceM';
  if (step.durationSec !== undefined) return 'durationSec';
  return step.kind === 'sets' ? 'reps' : 'gainM';
}

/** The columns of a step's set table. A main bodyweight movement may take an added load. */
export function listStepFields(step: PrescribedStep, isMain: boolean): SetField[] {
  const fields = new Set<SetField>();
  if (step.kind === 'sets') {
    const mayAddLoad = isMain && step.movementKind === 'bodyweight';
    if (isExternallyLoaded(step.movementKind) || step.loadKg || mayAddLoad) fields.add('loadKg');
    fields.add(getAmountField(step));
    if (isMain && step.movementKind !== 'mobility') fields.add('rpe');
  } else {
    if (step.packKg) fields.add('packKg');
    fields.add(getAmountField(step)).add('durationSec');
  }
  return [...fields];
}
