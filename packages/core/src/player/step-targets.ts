import type { EnduranceStep } from '../catalogue/workout';
import { getTalkTest } from '../training/zones';
import { formatDistance, formatElevation, formatPace, formatWeight } from '../units/format';
import { splitQuantity, type Quantity } from '../units/quantity';
import type { UnitSystem } from '../units/units';

type StepTarget = Quantity & { label: string; caption: string };

/** The zone with its talk test, then whichever of distance, pace, pack and climb the step has. */
export function listStepTargets(step: EnduranceStep, units: UnitSystem): StepTarget[] {
  const scope = step.kind === 'intervals' ? 'each repeat' : 'in all';
  const optionalTargets = [
    { label: 'Distance', amount: step.distanceM, format: formatDistance, caption: scope },
    { label: 'Pace', amount: step.paceSecPerKm, format: formatPace, caption: 'on the flat' },
    { label: 'Pack', amount: step.packKg, format: formatWeight, caption: 'carried' },
    { label: 'Climb', amount: step.gainM, format: formatElevation, caption: scope },
  ];
  return [
    { label: 'Effort', value: `Zone ${step.zone}`, caption: getTalkTest(step.zone) },
    ...optionalTargets.flatMap(({ amount, format, ...target }) =>
      amount ? { ...target, ...splitQuantity(format(amount, units)) } : [],
    ),
  ];
}
