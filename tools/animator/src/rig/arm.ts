import { vec3 } from 'gl-matrix';
import {
  IDENTITY_ROTATION,
  createChildTransform,
  interpolateTransforms,
  rotateLocally,
  rotateVector,
  transformPoint,
  type Transform,
} from '../math/transform';
import { interpolateVectors, type Vector } from '../math/vector';
import { DIMENSIONS, SIDE_SIGNS, type Side } from './dimensions';
import { bendLimb, solveLimb, type Limb, type LimbShape } from './limb';
import type { Pose, RigOptions } from './pose';

const ARM_TO_WRIST: LimbShape = {
  upperLength: DIMENSIONS.upperArm,
  lowerLength: DIMENSIONS.forearm,
  flexionSign: 1,
};
const ARM_TO_GRIP: LimbShape = {
  ...ARM_TO_WRIST,
  lowerLength: DIMENSIONS.forearm + DIMENSIONS.wristToGrip,
};
/** Half a millimetre short of full reach leaves about 4° in the elbow. */
const HANGING_REACH = ARM_TO_GRIP.upperLength + ARM_TO_GRIP.lowerLength - 0.0005;

export interface Arm {
  upperArm: Transform;
  forearm: Transform;
  /** At the wrist, with the fingers along -y. */
  hand: Transform;
  /** Distance by which a fully pinned wrist misses its target. */
  handError: number;
}

interface ArmInput {
  pose: Pose;
  side: Side;
  chest: Transform;
  handSpace: RigOptions['handSpace'];
}

function buildFreeArm({ pose, side, chest }: ArmInput): Limb {
  const { flexion, abduction, twist, elbow } = pose[`${side}Arm`];
  const sign = SIDE_SIGNS[side];
  const upperArm = createChildTransform(
    chest,
    [pose.body.protraction, pose.body.shrug, sign * DIMENSIONS.shoulderHalfWidth],
    ['z', flexion],
    ['x', -sign * abduction],
    ['y', sign * twist],
  );
  return bendLimb(ARM_TO_WRIST, upperArm, elbow);
}

function getGripTarget({ pose, side, chest, handSpace }: ArmInput, shoulder: Vector): Vector {
  const { x, y, z: outwardZ } = pose[`${side}Hand`];
  const z = SIDE_SIGNS[side] * outwardZ;
  if (handSpace === 'world') return [x, y, z];
  if (handSpace === 'chest') return transformPoint(chest, [x, y, z]);

  const horizontalDistance = Math.hypot(x - shoulder[0], z - shoulder[2]);
  const verticalReach = Math.sqrt(Math.max(0, HANGING_REACH ** 2 - horizontalDistance ** 2));
  return [x, shoulder[1] - verticalReach + y, z];
}

/** The wrist's transform that puts the grip on its target. */
function getHandTarget(input: ArmInput, shoulder: Vector, pole: Vector): Transform {
  const { aim, pitch } = input.pose[`${input.side}Hand`];
  const position = getGripTarget(input, shoulder);
  const spaceRotation = input.handSpace === 'chest' ? input.chest.rotation : IDENTITY_ROTATION;
  const grip = interpolateTransforms(
    { position, rotation: solveLimb(ARM_TO_GRIP, shoulder, position, pole).lower.rotation },
    { position, rotation: rotateLocally(spaceRotation, ['z', 90 + pitch]) },
    aim,
  );
  return createChildTransform(grip, [0, DIMENSIONS.wristToGrip, 0]);
}

export function buildArm(input: ArmInput): Arm {
  const { pose, side, chest } = input;
  const { pin } = pose[`${side}Hand`];
  const freeArm = buildFreeArm(input);
  const freeHand = { position: freeArm.end, rotation: freeArm.lower.rotation };
  if (pin === 0)
    return { upperArm: freeArm.upper, forearm: freeArm.lower, hand: freeHand, handError: 0 };

  const shoulder = freeArm.upper.position;
  const elbow = pose[`${side}Elbow`];
  const pinnedPole = rotateVector(chest.rotation, [elbow.x, elbow.y, SIDE_SIGNS[side] * elbow.z]);
  const freePole = rotateVector(freeArm.upper.rotation, [-1, 0, 0]);
  const pole = interpolateVectors(freePole, pinnedPole, pin);
  const target = interpolateTransforms(freeHand, getHandTarget(input, shoulder, pinnedPole), pin);

  const { upper, lower, end } = solveLimb(ARM_TO_WRIST, shoulder, target.position, pole);
  return {
    upperArm: upper,
    forearm: lower,
    hand: { position: end, rotation: target.rotation },
    handError: pin === 1 ? vec3.distance(end, target.position) : 0,
  };
}
