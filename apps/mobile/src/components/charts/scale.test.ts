import { expect, test } from 'vitest';
import { createScale } from './scale';

test('a scale maps its domain onto a descending range', () => {
  expect([40, 50, 80].map(createScale([40, 80], [100, 0]))).toEqual([100, 75, 0]);
});

test('a domain of one value maps to the middle of the range', () => {
  expect(createScale([60, 60], [100, 0])(60)).toBe(50);
});
