import { roundToIncrement } from '../lib/math';
import { WEIGHT_UNITS, convertToStored, type UnitSystem } from '../units/units';

/** In kg for `metric` and lb for `imperial`. */
const LOAD_INCREMENTS = { metric: 2.5, imperial: 5 };
const PACK_INCREMENTS = { metric: 0.5, imperial: 1 };

function roundWeight(weightKg: number, units: UnitSystem, increment: number): number {
  const unit = WEIGHT_UNITS[units];
  return convertToStored(roundToIncrement(weightKg / unit.factor, increment), unit);
}

export function roundLoad(loadKg: number, units: UnitSystem): number {
  return roundWeight(loadKg, units, LOAD_INCREMENTS[units]);
}

export function roundPackWeight(packKg: number, units: UnitSystem): number {
  return roundWeight(packKg, units, PACK_INCREMENTS[units]);
}
