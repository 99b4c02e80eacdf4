import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatClock,
  formatDistance,
  formatDuration,
  formatNumber,
  formatPace,
  formatWeight,
} from './format';
import { parseDecimal } from './parse';
import {
  DISTANCE_UNITS,
  ELEVATION_UNITS,
  HEIGHT_UNITS,
  WEIGHT_UNITS,
  convertToDisplay,
  convertToStored,
} from './units';

test('a typed value reads back exactly in every unit', () => {
  const units = [WEIGHT_UNITS, DISTANCE_UNITS, ELEVATION_UNITS, HEIGHT_UNITS].flatMap(
    Object.values,
  );
  fc.assert(
    fc.property(fc.constantFrom(...units), fc.nat(1_000_000), (unit, digits) => {
      const typed = digits / 10 ** unit.precision;
      expect(convertToDisplay(convertToStored(typed, unit), unit)).toBe(typed);
    }),
    { numRuns: 2000 },
  );
});

test.for([
  ['102,5', 102.5],
  [' 102.5 ', 102.5],
  ['102,', 102],
  ['', null],
  ['1e3', Number.NaN],
  ['1,2,3', Number.NaN],
  ['-5', Number.NaN],
])('parseDecimal(%j) is %s', ([text, expected]) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.for([
  [formatNumber(1840.1234, 4), '1,840.1234'],
  [formatClock(107), '1:47'],
  [formatClock(3599.6), '1:00:00'],
  [formatDuration(150), '2:30'],
  [formatDuration(7800), '2 h 10 min'],
  [formatDistance(400, 'imperial'), '400 m'],
  [formatDistance(19_312.128, 'imperial'), '12 mi'],
  [formatDistance(402.336, 'imperial'), '0.25 mi'],
  [formatWeight(101.25, 'metric'), '101.25 kg'],
  [formatWeight(102.5, 'imperial'), '226 lb'],
  [formatPace(559.23, 'imperial'), '15:00 /mi'],
])('formats %s', ([actual, expected]) => {
  expect(actual).toBe(expected);
});
