import { roundHalfUp } from '../lib/math';
import { formatNumber } from '../units/format';
import type { UnitSystem } from '../units/units';
import type { Amount } from './ingredient';

const GRAMS_PER_OUNCE = 28.349523125;
const OUNCES_PER_POUND = 16;
const MILLILITRES_PER_US_FLUID_OUNCE = 29.5735295625;
/** Whole grams and tenths of an ounce are too coarse for a smaller quantity. */
const MIN_ROUNDED_QUANTITY = 10;
const FRACTIONS_BY_HUNDREDTHS: Record<number, string> = {
  25: '¼',
  33: '⅓',
  50: '½',
  67: '⅔',
  75: '¾',
};

function isMetricUnit(unit: string | null) {
  return unit === 'g' || unit === 'ml';
}

/** 1.5 is "1½". A value with no common fraction keeps its decimals. */
function formatFraction(value: number): string {
  const integerPart = Math.floor(value);
  const fraction = FRACTIONS_BY_HUNDREDTHS[roundHalfUp((value - integerPart) * 100)];
  if (!fraction) return formatNumber(value, 2);
  return integerPart === 0 ? fraction : formatNumber(integerPart) + fraction;
}

function formatImperial(qty: number, unit: 'g' | 'ml'): string {
  if (unit === 'ml') return `${formatNumber(qty / MILLILITRES_PER_US_FLUID_OUNCE, 1)} fl oz`;
  const ounces = qty / GRAMS_PER_OUNCE;
  return ounces < OUNCES_PER_POUND
    ? `${formatNumber(ounces, 1)} oz`
    : `${formatNumber(ounces / OUNCES_PER_POUND, 1)} lb`;
}

/** Formats `qty` to two decimal places, in its own unit. */
export function formatExactAmount({ qty, unit }: Amount): string {
  if (qty === null) return 'as needed';
  if (unit === null) return formatFraction(qty);
  return `${isMetricUnit(unit) ? formatNumber(qty, 2) : formatFraction(qty)} ${unit}`;
}

/** Rounds grams and millilitres, or converts them for `imperial`. Other units are left as they are. */
export function formatAmount({ qty, unit }: Amount, units: UnitSystem): string {
  if (qty === null || qty < MIN_ROUNDED_QUANTITY || !isMetricUnit(unit))
    return formatExactAmount({ qty, unit });
  return units === 'imperial' ? formatImperial(qty, unit) : `${formatNumber(qty)} ${unit}`;
}
