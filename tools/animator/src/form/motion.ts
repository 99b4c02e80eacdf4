import { vec3 } from 'gl-matrix';
import type { Frame } from '../animation/cycle';
import type { Animation } from '../animation/schema';
import { getAxis, type Transform } from '../math/transform';
import { addScaled, measureAngle, subtract, type Vector } from '../math/vector';
import { SIDES } from '../rig/dimensions';
import { locateHeel } from '../rig/landmarks';
import type { Limbs } from '../rig/skeleton';
import { measureClearance } from './surfaces';

const BONE_NAMES = ['thigh', 'shin', 'foot', 'upperArm', 'forearm', 'hand'] as const;

/** A point bears weight while it is within `maxClearance` of a surface. */
const CONTACT_POINTS: { locate: (limbs: Limbs) => Vector; maxClearance: number }[] = [
  { locate: locateHeel, maxClearance: 0.0005 },
  { locate: ({ toes }) => toes.position, maxClearance: 0.0005 },
  { locate: ({ hand }) => hand.position, maxClearance: 0.0285 },
  { locate: ({ shin }) => shin.position, maxClearance: 0.0555 },
];

/** One value for each frame. */
type Series = number[];

/** For each contact point, its distance on the ground from where it touched down. */
export function measureSliding(animation: Animation, frames: Frame[]): Series[] {
  return SIDES.flatMap((side) =>
    CONTACT_POINTS.map(({ locate, maxClearance }) => {
      let touchdown: Vector | null = null;
      return frames.map(({ skeleton, groundOffset }) => {
        const point = locate(skeleton[side]);
        const groundPoint = addScaled(point, getAxis(skeleton.ground, 'x'), groundOffset);
        const isInContact = measureClearance(animation, skeleton, point) <= maxClearance;
        touchdown = isInContact ? (touchdown ?? groundPoint) : null;
        return touchdown ? vec3.distance(touchdown, groundPoint) : 0;
      });
    }),
  );
}

/** Applies `measure` to each bone on every three consecutive frames, across the loop's seam too. */
function measureBones(
  frames: Frame[],
  measure: (previous: Transform, current: Transform, next: Transform) => number,
): Series[] {
  return SIDES.flatMap((side) =>
    BONE_NAMES.map((boneName) => {
      const bones = frames.map(({ skeleton }) => skeleton[side][boneName]);
      return bones.map((bone, index) =>
        measure(bones.at(index - 1) ?? bone, bone, bones[(index + 1) % bones.length] ?? bone),
      );
    }),
  );
}

/** For each joint, the change in its displacement from one frame to the next. */
export function measureAcceleration(frames: Frame[]): Series[] {
  return measureBones(frames, (previous, current, next) =>
    vec3.distance(
      subtract(current.position, previous.position),
      subtract(next.position, current.position),
    ),
  );
}

/** For each bone, the rotation of its hinge axis in one frame. A flipped limb shows as a spike. */
export function measureHingeRotation(frames: Frame[]): Series[] {
  return measureBones(frames, (previous, current) =>
    measureAngle(getAxis(previous, 'z'), getAxis(current, 'z')),
  );
}
