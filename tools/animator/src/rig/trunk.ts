import {
  createChildTransform,
  createRotation,
  rotateLocally,
  type Rotation,
  type Transform,
} from '../math/transform';
import { ORIGIN, type Vector } from '../math/vector';
import { DIMENSIONS } from './dimensions';
import type { Pose } from './pose';

const SPINE_SEGMENT_COUNT = 4;
export const SPINE_SEGMENT_LENGTH = DIMENSIONS.spine / SPINE_SEGMENT_COUNT;

export interface Trunk {
  /** The pelvis's rotation before its forward lean. */
  heading: Rotation;
  /** Midway between the hip joints. */
  pelvis: Transform;
  /** The ends of the spine's segments, from `pelvis` to `chest`. */
  spine: Transform[];
  /** Midway between the shoulder joints. */
  chest: Transform;
  neck: Transform;
  head: Transform;
}

/** Rotates by half of the segment's share at each end, so that the spine forms an even arc. */
function extendSpine(base: Transform, { bend, sideBend, twist }: Pose['body']): Transform {
  const share = 1 / (2 * SPINE_SEGMENT_COUNT);
  const steps = [
    ['y', -twist * share],
    ['x', sideBend * share],
    ['z', -bend * share],
  ] as const;
  const segment = createChildTransform(base, ORIGIN, ...steps);
  return createChildTransform(segment, [0, SPINE_SEGMENT_LENGTH, 0], ...steps);
}

export function buildTrunk(body: Pose['body'], hips: Vector): Trunk {
  const heading = createRotation(['y', -body.turn], ['x', body.roll]);
  const pelvis = {
    position: hips,
    rotation: rotateLocally(heading, ['z', -body.lean - body.tilt]),
  };

  const spine = [pelvis];
  let chest = pelvis;
  for (let index = 0; index < SPINE_SEGMENT_COUNT; index++) {
    chest = extendSpine(chest, body);
    spine.push(chest);
  }

  const neck = createChildTransform(chest, [0, DIMENSIONS.shouldersToNeck, 0], ['z', -body.neck]);
  const head = createChildTransform(neck, [0, DIMENSIONS.neck, 0], ['z', -body.head]);
  return { heading, pelvis, spine, chest, neck, head };
}
