import { clamp } from '@muster/core/lib/math';
import { vec3 } from 'gl-matrix';
import {
  createChildTransform,
  createRotation,
  createTransform,
  getAxis,
  rotateLocally,
  rotateVector,
  transformPoint,
  type Transform,
} from '../math/transform';
import { ORIGIN, Z_AXIS, cross, subtract, toDegrees, type Vector } from '../math/vector';
import { DIMENSIONS, SIDE_SIGNS, type Side } from './dimensions';
import { bendLimb, solveLimb, type LimbShape } from './limb';
import type { Pose } from './pose';
import type { Trunk } from './trunk';

const LEG_SHAPE: LimbShape = {
  upperLength: DIMENSIONS.thigh,
  lowerLength: DIMENSIONS.shin,
  flexionSign: -1,
};
const BALL_OFFSET: Vector = [DIMENSIONS.ankleToBall, -DIMENSIONS.ankleHeight, 0];

export interface Leg {
  thigh: Transform;
  shin: Transform;
  /** At the ankle, with +x toward the toes. */
  foot: Transform;
  /** On the sole, at the ball of the foot. */
  toes: Transform;
  /** Distance by which the ankle misses its target. */
  footError: number;
}

export function createGround(slope: number): Transform {
  return createTransform(ORIGIN, ['z', slope]);
}

function getHipJoint({ pelvis }: Trunk, side: Side): Vector {
  return transformPoint(pelvis, [0, 0, SIDE_SIGNS[side] * DIMENSIONS.hipHalfWidth]);
}

/** From the point under a flat foot's ankle to the ankle, once it rolls about its ball or heel. */
export function getAnkleOffset(pitch: number): Vector {
  const pivotX = pitch > 0 ? DIMENSIONS.ankleToBall : -DIMENSIONS.ankleToHeel;
  const pivot = createTransform([pivotX, 0, 0], ['z', -pitch]);
  return transformPoint(pivot, [-pivotX, DIMENSIONS.ankleHeight, 0]);
}

export function getFootTarget(pose: Pose, side: Side, ground: Transform): Transform {
  const { x, y, z, pitch, yaw } = pose[`${side}Foot`];
  const sign = SIDE_SIGNS[side];
  const sole = createChildTransform(ground, [x, y, sign * z], ['y', -sign * yaw]);
  return createChildTransform(sole, getAnkleOffset(pitch), ['z', -pitch]);
}

/** Bends the toes just enough to keep them out of the ground. */
function bendToes(foot: Transform, pitch: number, ground: Transform): Transform {
  const ballHeight = vec3.dot(transformPoint(foot, BALL_OFFSET), getAxis(ground, 'y'));
  const maxToePitch = toDegrees(Math.asin(clamp(ballHeight / DIMENSIONS.toes, 0, 1)));
  return createChildTransform(foot, BALL_OFFSET, ['z', Math.max(0, pitch - maxToePitch)]);
}

export function buildPlantedLeg(pose: Pose, side: Side, trunk: Trunk, ground: Transform): Leg {
  const { pitch, yaw, kneeYaw } = pose[`${side}Foot`];
  const hip = getHipJoint(trunk, side);
  const target = getFootTarget(pose, side, ground);
  // A fixed forward pole would flip the knee when the leg is horizontal, as in a push-up.
  const hingeAxis = rotateVector(
    createRotation(['y', -SIDE_SIGNS[side] * (yaw + kneeYaw)]),
    Z_AXIS,
  );
  const pole = cross(hingeAxis, subtract(target.position, hip));

  const { upper, lower, end } = solveLimb(LEG_SHAPE, hip, target.position, pole);
  const foot = { position: end, rotation: target.rotation };
  return {
    thigh: upper,
    shin: lower,
    foot,
    toes: bendToes(foot, pitch, ground),
    footError: vec3.distance(end, target.position),
  };
}

export function buildFreeLeg(pose: Pose, side: Side, trunk: Trunk): Leg {
  const { thigh, abduction, knee, ankle } = pose[`${side}Leg`];
  const rotation = rotateLocally(trunk.heading, ['z', thigh], ['x', -SIDE_SIGNS[side] * abduction]);
  const { upper, lower, end } = bendLimb(
    LEG_SHAPE,
    { position: getHipJoint(trunk, side), rotation },
    knee,
  );
  const foot = { position: end, rotation: rotateLocally(lower.rotation, ['z', -ankle]) };
  return {
    thigh: upper,
    shin: lower,
    foot,
    toes: createChildTransform(foot, BALL_OFFSET),
    footError: 0,
  };
}
