import fc from 'fast-check';
import { vec3 } from 'gl-matrix';
import { expect, test } from 'vitest';
import { ORIGIN, X_AXIS } from '../math/vector';
import { solveLimb } from './limb';

const SHAPE = { upperLength: 0.4, lowerLength: 0.3, flexionSign: -1 } as const;

const createCoordinateArbitrary = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true });

test('no target changes the length of a bone', () => {
  const targetArbitrary = fc.tuple(
    createCoordinateArbitrary(-1, 1),
    createCoordinateArbitrary(-1, -0.01),
    createCoordinateArbitrary(-1, 1),
  );
  fc.assert(
    fc.property(targetArbitrary, (target) => {
      const { lower, end } = solveLimb(SHAPE, ORIGIN, target, X_AXIS);

      expect(vec3.length(lower.position)).toBeCloseTo(SHAPE.upperLength, 6);
      expect(vec3.distance(lower.position, end)).toBeCloseTo(SHAPE.lowerLength, 6);
    }),
  );
});

test('a limb ends on a target within its reach', () => {
  const target = [0.1, -0.5, 0.2] as const;

  expect(vec3.distance(solveLimb(SHAPE, ORIGIN, target, X_AXIS).end, target)).toBeCloseTo(0, 6);
});

test('the middle joint bends toward the pole', () => {
  const { lower } = solveLimb(SHAPE, ORIGIN, [0, -0.5, 0], X_AXIS);

  expect(vec3.distance(lower.position, [0.24, -0.32, 0])).toBeCloseTo(0, 6);
});
