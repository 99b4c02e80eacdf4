import { roundHalfUp } from '../lib/math';
import { HEIGHT_UNITS, convertToDisplay, convertToStored, type UnitSystem } from './units';

const INCHES_PER_FOOT = 12;

/** A part is null while its field is blank. */
export interface FeetAndInches {
  feet: number | null;
  inches: number | null;
}

export function splitIntoFeetAndInches(heightCm: number | null): FeetAndInches {
  if (heightCm === null || Number.isNaN(heightCm)) return { feet: null, inches: null };
  const totalInches = convertToDisplay(heightCm, HEIGHT_UNITS.imperial);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundHalfUp(totalInches % INCHES_PER_FOOT, HEIGHT_UNITS.imperial.precision),
  };
}

/** Returns centimetres, or null when both parts are blank. */
export function joinFeetAndInches({ feet, inches }: FeetAndInches): number | null {
  if (feet === null && inches === null) return null;
  return convertToStored((feet ?? 0) * INCHES_PER_FOOT + (inches ?? 0), HEIGHT_UNITS.imperial);
}

/** "180 cm" or "5 ft 11 in". */
export function formatHeight(heightCm: number, units: UnitSystem): string {
  if (units === 'metric') return `${roundHalfUp(heightCm)} cm`;
  const totalInches = roundHalfUp(heightCm / HEIGHT_UNITS.imperial.factor);
  return `${Math.floor(totalInches / INCHES_PER_FOOT)} ft ${totalInches % INCHES_PER_FOOT} in`;
}
