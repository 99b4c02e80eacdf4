import { vec3 } from 'gl-matrix';
import type { Animation } from '../animation/schema';
import type { Vector } from '../math/vector';
import type { Skeleton } from '../rig/skeleton';
import type { Block } from '../scene/fixture';
import { createMovingSolids } from '../scene/scene';
import { listRingPoints } from '../scene/solid';
import { measureHeight } from './measures';

function measureBlockClearance(block: Block, [x, y, z]: Vector): number {
  return Math.max(block.x[0] - x, x - block.x[1], block.z[0] - z, z - block.z[1], y - block.height);
}

/** The distance from `point` to the ground or to a box, bench or wall. Negative inside one. */
export function measureClearance(
  { fixture }: Animation,
  skeleton: Skeleton,
  point: Vector,
): number {
  const height = measureHeight(skeleton, point);
  if (!fixture || fixture.type === 'bar' || fixture.type === 'dipBars') return height;
  return Math.min(height, measureBlockClearance(fixture, point));
}

/** The greatest depth of the athlete or the equipment inside a surface. */
export function measurePenetration(animation: Animation, skeleton: Skeleton): number {
  const depths = createMovingSolids(animation, skeleton).flatMap(({ rings, section }) =>
    rings
      .filter(
        ({ center, xAxis, zAxis }) =>
          measureClearance(animation, skeleton, center) < vec3.distance(xAxis, zAxis),
      )
      .flatMap((ring) => listRingPoints(ring, section))
      .map((point) => -measureClearance(animation, skeleton, point)),
  );
  return Math.max(0, ...depths);
}
