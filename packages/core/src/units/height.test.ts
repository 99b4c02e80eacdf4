import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatHeight, joinFeetAndInches, splitIntoFeetAndInches } from './height';

test('a height typed in feet and inches reads back as typed', () => {
  const heights = fc.record({
    feet: fc.integer({ min: 3, max: 8 }),
    inches: fc.integer({ min: 0, max: 119 }).map((tenths) => tenths / 10),
  });

  fc.assert(
    fc.property(heights, (height) => {
      expect(splitIntoFeetAndInches(joinFeetAndInches(height))).toEqual(height);
    }),
  );
});

test('blank inches count as zero', () => {
  expect(joinFeetAndInches({ feet: 6, inches: null })).toBe(182.88);
});

test('two blank parts are no height', () => {
  expect(joinFeetAndInches({ feet: null, inches: null })).toBeNull();
});

test('inches that round to 12 carry into feet', () => {
  expect(formatHeight(182.5, 'imperial')).toBe('6 ft 0 in');
});
