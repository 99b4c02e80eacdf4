import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLoopingCurve } from './curve';

test('a curve never leaves the range of the two points around it', () => {
  const valuesArbitrary = fc.array(fc.integer({ min: -180, max: 180 }), { minLength: 1 });
  fc.assert(
    fc.property(
      valuesArbitrary,
      fc.nat(),
      fc.integer({ min: 0, max: 99 }),
      (values, offset, percent) => {
        const getValue = createLoopingCurve([...values.entries()], values.length);
        const index = offset % values.length;
        const ends = [values[index], values[(index + 1) % values.length]];

        const value = getValue(index + percent / 100);

        expect(value).toBeGreaterThanOrEqual(Math.min(...ends));
        expect(value).toBeLessThanOrEqual(Math.max(...ends));
      },
    ),
  );
});

test('a curve keeps its speed through an intermediate point', () => {
  const getValue = createLoopingCurve([...[0, 10, 20].entries()], 3);

  expect((getValue(1.001) - getValue(0.999)) / 0.002).toBeCloseTo(10, 1);
});

test('an offset for each period makes a steady rotation', () => {
  const getAngle = createLoopingCurve([[0, 0]], 4, 360);

  expect([1, 2, 3].map(getAngle)).toEqual([90, 180, 270]);
});
