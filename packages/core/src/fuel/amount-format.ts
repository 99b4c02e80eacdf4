import { roundHalfUp } from '../lib/math';
import { formatNumber } from '../units/format';
import type { UnitSystem } from '../units/units';
import type { Amount } from './ingredient';

const GRAMS_PER_OUNCE = 28.349523125;
const OUNCES_PER_POUND = 16;
const MILLILITRES_PER_US_FLUID_OUNCE = 29.5735295625;
/** Smaller amounts stay metric, because tenths of an ounce are too coarse for them. */
const MIN_CONVERTED_QUANTITY = 10;
const FRACTIONS_BY_HUNDREDTHS: Record<number, string> = {
  25: '¼',
  33: '⅓',
  50: '½',
  67: '⅔',
  75: '¾',
};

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

/** Only grams and millilitres are converted for `imperial`. */
export function formatAmount({ qty, unit }: Amount, units: UnitSystem): string {
  if (qty === null) return 'as needed';
  if (unit === null) return formatFraction(qty);
  if (unit !== 'g' && unit !== 'ml') return `${formatFraction(qty)} ${unit}`;
  if (qty < MIN_CONVERTED_QUANTITY) return `${formatNumber(qty, 2)} ${unit}`;
  return units === 'imperial' ? formatImperial(qty, unit) : `${formatNumber(qty)} ${unit}`;
}
