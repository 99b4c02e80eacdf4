import { expect, test } from 'vitest';
import {
  durationSchema,
  lengthSchema,
  paceSchema,
  percentageSchema,
  weightSchema,
} from './quantities';

test.for([
  ['12 mi', 19_312.128, lengthSchema],
  ['12 Miles', 19_312.128, lengthSchema],
  ['2,5km', 2500, lengthSchema],
  ['21.098 km', 21_098, lengthSchema],
  ['1000 ft', 304.8, lengthSchema],
  ['35 lbs', 15.876, weightSchema],
  ['16\u00a0kg', 16, weightSchema],
  ['45 min', 2700, durationSchema],
  ['1h 30min', 5400, durationSchema],
  ['15:00 /mi', 559.234, paceSchema],
  ['5:30 min/km', 330, paceSchema],
  ['72.5 %', 72.5, percentageSchema],
])('%s is stored as %f', ([text, expected, schema]) => {
  expect(schema.parse(text)).toBe(expected);
});

test.for([
  [12, lengthSchema],
  ['45 min', lengthSchema],
  ['-5 km', lengthSchema],
  ['45 m', durationSchema],
  ['2:30', durationSchema],
  ['1 h 30', durationSchema],
  ['15:00', paceSchema],
  [0.75, percentageSchema],
])('%s is refused with the expected form', ([input, schema]) => {
  expect(() => schema.parse(input)).toThrow('such as');
});

test.for(['1,000 ft', '1.000 m', '1,500 km'])('%s is refused as ambiguous', (text) => {
  expect(() => lengthSchema.parse(text)).toThrow('ambiguous');
});
