import { z } from 'zod';
import { roundHalfUp } from '../lib/math';

export const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export interface Unit {
  symbol: string;
  /** Size of one display unit in the stored unit (kg, cm or m). */
  factor: number;
  /** Decimal places that an input field shows, enough to read back what was typed. */
  precision: number;
}

type UnitsBySystem = Record<UnitSystem, Unit>;

export const WEIGHT_UNITS: UnitsBySystem = {
  metric: { symbol: 'kg', factor: 1, precision: 2 },
  imperial: { symbol: 'lb', factor: 0.45359237, precision: 2 },
};

export const DISTANCE_UNITS: UnitsBySystem = {
  metric: { symbol: 'km', factor: 1000, precision: 3 },
  imperial: { symbol: 'mi', factor: 1609.344, precision: 3 },
};

export const ELEVATION_UNITS: UnitsBySystem = {
  metric: { symbol: 'm', factor: 1, precision: 0 },
  imperial: { symbol: 'ft', factor: 0.3048, precision: 0 },
};

export const HEIGHT_UNITS: UnitsBySystem = {
  metric: { symbol: 'cm', factor: 1, precision: 1 },
  imperial: { symbol: 'in', factor: 2.54, precision: 1 },
};

export function convertToDisplay(storedValue: number, unit: Unit): number {
  return roundHalfUp(storedValue / unit.factor, unit.precision);
}

export function convertToStored(displayValue: number, unit: Unit): number {
  return roundHalfUp(displayValue * unit.factor, 6);
}
