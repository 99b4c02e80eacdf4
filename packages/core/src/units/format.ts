import { roundHalfUp } from '../lib/math';
import { DISTANCE_UNITS, ELEVATION_UNITS, WEIGHT_UNITS, type Unit, type UnitSystem } from './units';

/** Track distances are given in metres in both unit systems. */
const MAX_TRACK_DISTANCE_M = 800;

/** Groups thousands and drops trailing zeros: 1840.5 is "1,840.5". */
export function formatNumber(value: number, decimalPlaces = 0): string {
  return String(roundHalfUp(value, decimalPlaces)).replace(/\d+/, (integerDigits) =>
    integerDigits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** One decimal, except that an exact quarter such as 101.25 kg or 0.25 mi keeps both. */
export function formatInUnit(storedValue: number, unit: Unit): string {
  const value = storedValue / unit.factor;
  const isQuarter = Number.isInteger(roundHalfUp(value * 4, 3));
  return formatNumber(value, isQuarter ? 2 : 1);
}

function formatQuantity(storedValue: number, unit: Unit): string {
  return `${formatInUnit(storedValue, unit)} ${unit.symbol}`;
}

export function formatWholeQuantity(storedValue: number, unit: Unit): string {
  return `${formatNumber(storedValue / unit.factor)} ${unit.symbol}`;
}

export function formatWeight(weightKg: number, units: UnitSystem): string {
  return formatQuantity(weightKg, WEIGHT_UNITS[units]);
}

export function formatDistance(distanceM: number, units: UnitSystem): string {
  if (distanceM > 0 && distanceM <= MAX_TRACK_DISTANCE_M && Number.isInteger(distanceM)) {
    return `${distanceM} m`;
  }
  return formatQuantity(distanceM, DISTANCE_UNITS[units]);
}

export function formatElevation(gainM: number, units: UnitSystem): string {
  return formatWholeQuantity(gainM, ELEVATION_UNITS[units]);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "6:24" for 384 minutes. */
export function formatHoursMinutes(durationMin: number): string {
  const minutes = roundHalfUp(durationMin);
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
}

/** "1:47", or "3:14:20" from one hour. */
export function formatClock(durationSec: number): string {
  const seconds = roundHalfUp(durationSec);
  const minutes = Math.floor(seconds / 60);
  return `${minutes < 60 ? minutes : formatHoursMinutes(minutes)}:${padTwoDigits(seconds % 60)}`;
}

/** "45 s", "2:30", "45 min" or "2 h 10 min". */
export function formatDuration(durationSec: number): string {
  const seconds = roundHalfUp(durationSec);
  if (seconds % 60 !== 0 && seconds < 120) return `${seconds} s`;
  if (seconds % 60 !== 0 && seconds < 600) return formatClock(seconds);
  const minutes = roundHalfUp(seconds / 60);
  if (minutes < 120) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

export function formatPace(paceSecPerKm: number, units: UnitSystem): string {
  const { factor, symbol } = DISTANCE_UNITS[units];
  return `${formatClock((paceSecPerKm * factor) / 1000)} /${symbol}`;
}
