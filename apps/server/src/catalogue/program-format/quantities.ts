import { roundHalfUp, sumBy } from '@muster/core/lib/math';
import { DISTANCE_UNITS, ELEVATION_UNITS, WEIGHT_UNITS } from '@muster/core/units/units';
import { z } from 'zod';

/** Pairs the spellings of a unit with its size in the stored unit. */
type UnitTable = [spellings: RegExp, factor: number][];

const LENGTH_UNITS: UnitTable = [
  [/^(m|metres?|meters?)$/, 1],
  [/^(km|kilometres?|kilometers?)$/, DISTANCE_UNITS.metric.factor],
  [/^(mi|miles?)$/, DISTANCE_UNITS.imperial.factor],
  [/^(ft|feet)$/, ELEVATION_UNITS.imperial.factor],
];
const MASS_UNITS: UnitTable = [
  [/^(kgs?|kilograms?)$/, 1],
  [/^(lbs?|pounds?)$/, WEIGHT_UNITS.imperial.factor],
];
const TIME_UNITS: UnitTable = [
  [/^(s|secs?|seconds?)$/, 1],
  [/^(mins?|minutes?)$/, 60],
  [/^(h|hrs?|hours?)$/, 3600],
];
const PERCENT_UNITS: UnitTable = [[/^%$/, 1]];

const STORED_DECIMAL_PLACES = 3;

/** "1,000 ft" and "1.000 m" mean one thousand in some countries and one in others. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}(,\d{3}(?!\d)|\.\d{3}\s*(m|ft|met|feet)(?!i))/;

function findFactor(symbol: string, units: UnitTable): number {
  return units.find(([spellings]) => spellings.test(symbol))?.[1] ?? Number.NaN;
}

/** Returns NaN unless `text` is one number followed by one of `units`. */
function parseQuantity(text: string, units: UnitTable): number {
  const [, amount = '', symbol = ''] = /^(\d+(?:[.,]\d+)?)\s*(\S+)$/.exec(text) ?? [];
  return Number(amount.replace(',', '.')) * findFactor(symbol, units);
}

/** Adds up the terms of "1 h 30 min". */
function parseDuration(text: string): number {
  return sumBy(text.split(/(?<=[a-z])\s*(?=\d)/), (term) => parseQuantity(term, TIME_UNITS));
}

/** Converts "15:00 /mi" to seconds per km. */
function parsePace(text: string): number {
  const [, minutes, seconds, symbol = ''] =
    /^(\d+):([0-5]\d)\s*(?:min)?\s*\/\s*(km|mi|mile)$/.exec(text) ?? [];
  return ((Number(minutes) * 60 + Number(seconds)) * 1000) / findFactor(symbol, LENGTH_UNITS);
}

function createQuantitySchema(parse: (text: string) => number, expectedForm: string) {
  return z.unknown().transform((input, context) => {
    const text = typeof input === 'string' ? input.trim().toLowerCase() : '';
    const value = parse(text);
    if (AMBIGUOUS_NUMBER.test(text)) {
      context.addIssue(`"${text}" is ambiguous. Write it without a thousands separator.`);
    } else if (Number.isNaN(value)) {
      context.addIssue(`Expected ${expectedForm}, but found ${JSON.stringify(input) ?? 'none'}.`);
    }
    return roundHalfUp(value, STORED_DECIMAL_PLACES);
  });
}

/** Outputs metres. */
export const lengthSchema = createQuantitySchema(
  (text) => parseQuantity(text, LENGTH_UNITS),
  'a length in m, km, ft or mi, such as "12 mi"',
);

/** Outputs kilograms. */
export const weightSchema = createQuantitySchema(
  (text) => parseQuantity(text, MASS_UNITS),
  'a weight in kg or lb, such as "35 lb"',
);

/** Outputs seconds. */
export const durationSchema = createQuantitySchema(
  parseDuration,
  'a time in s, min or h, such as "45 min" or "1 h 30 min"',
);

/** Outputs seconds per kilometre. */
export const paceSchema = createQuantitySchema(
  parsePace,
  'a pace such as "15:00 /mi" or "5:30 /km"',
);

export const percentageSchema = createQuantitySchema(
  (text) => parseQuantity(text, PERCENT_UNITS),
  'a percentage such as "75%"',
);
