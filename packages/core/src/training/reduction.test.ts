import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reduceSetCounts } from './reduction';

const sum = (values) => values.reduce((total, value) => total + value, 0);

test.for([
  [[5], [4]],
  [
    [5, 5, 5],
    [4, 4, 4],
  ],
  [
    [5, 3, 3, 3],
    [4, 3, 2, 2],
  ],
  [
    [4, 4],
    [3, 3],
  ],
  [
    [1, 1, 1, 5],
    [1, 1, 1, 4],
  ],
  [
    [8, 3],
    [7, 2],
  ],
])('%j becomes %j', ([setCounts, expected]) => {
  expect(reduceSetCounts(setCounts)).toEqual(expected);
});

test('every step keeps at least one set and gains none', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 20 })), (setCounts) =>
      reduceSetCounts(setCounts).every((count, index) => count >= 1 && count <= setCounts[index]),
    ),
  );
});

test('the total is 80%, rounded, when no step has a single set', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 2, max: 20 })), (setCounts) => {
      expect(sum(reduceSetCounts(setCounts))).toBe(Math.round((sum(setCounts) * 4) / 5));
    }),
  );
});
