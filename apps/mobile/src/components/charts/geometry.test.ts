import { expect, test } from 'vitest';
import { buildBandPath, buildLinePath } from './geometry';

test('a line restarts after a gap', () => {
  const points = [{ x: 0, y: 5 }, { x: 1, y: 6 }, null, { x: 3, y: 7 }, { x: 4, y: 8 }];
  expect(buildLinePath(points)).toBe('M0,5L1,6M3,7L4,8');
});

test('a band is one closed shape for each run between gaps', () => {
  const createSpan = (x) => ({ x, top: 2, bottom: 9 });
  const spans = [null, createSpan(1), createSpan(2), null, createSpan(4), createSpan(5)];
  expect(buildBandPath(spans)).toBe('M1,2L2,2L2,9L1,9ZM4,2L5,2L5,9L4,9Z');
});
