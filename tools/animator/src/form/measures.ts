import { clamp, sumBy } from '@muster/core/lib/math';
import { vec3 } from 'gl-matrix';
import { getAxis, transformPoint, type Transform } from '../math/transform';
import {
  Y_AXIS,
  interpolateVectors,
  measureAngle,
  subtract,
  toDegrees,
  type Vector,
} from '../math/vector';
import { SIDE_SIGNS, type Side } from '../rig/dimensions';
import { locateGripCenter, locateHeadCenter, locateHeel, locateMidFoot } from '../rig/landmarks';
import type { Limbs, Skeleton } from '../rig/skeleton';
import { BAR_RADIUS } from '../scene/equipment';

/** One side of the body on one frame. Measures are in degrees or metres. */
export interface Sample extends Skeleton, Limbs {
  side: Side;
}

/** From each joint to the front surface of the leg. */
const LEG_RADII = { ankle: 0.033, knee: 0.053, hip: 0.105 };
const HEAD_RADIUS = 0.11;

function measureBoneAngle(a: Transform, b: Transform): number {
  return measureAngle(getAxis(a, 'y'), getAxis(b, 'y'));
}

/** The signed rotation of `child` about the z axis of `parent`. */
function measureHingeAngle(parent: Transform, child: Transform): number {
  const childAxis = getAxis(child, 'y');
  return toDegrees(
    Math.atan2(
      -vec3.dot(childAxis, getAxis(parent, 'x')),
      vec3.dot(childAxis, getAxis(parent, 'y')),
    ),
  );
}

export const measureKneeBend = ({ thigh, shin }: Limbs) => measureBoneAngle(thigh, shin);
export const measureElbowBend = ({ upperArm, forearm }: Sample) =>
  measureBoneAngle(upperArm, forearm);
export const measureSpineBend = ({ pelvis, chest }: Sample) => measureBoneAngle(pelvis, chest);
export const measureHipFlexion = ({ pelvis, thigh }: Sample) => measureHingeAngle(pelvis, thigh);
export const measureDorsiflexion = ({ shin, foot }: Sample) => measureHingeAngle(shin, foot);

export function measureNeckBend({ chest, neck, head }: Sample): number {
  return Math.max(measureBoneAngle(chest, neck), measureBoneAngle(chest, head));
}

/** The angle between a bone and the vertical, from 0 to 90. */
export function measureTilt(bone: Transform): number {
  const angle = measureAngle(getAxis(bone, 'y'), Y_AXIS);
  return Math.min(angle, 180 - angle);
}

/** The angle between a part's left-to-right axis and the horizontal. */
export function measureSideTilt(part: Transform): number {
  return Math.abs(90 - measureAngle(getAxis(part, 'z'), Y_AXIS));
}

/** Positive when the shoulders are ahead of the hips. */
export function measureTrunkLean({ pelvis, chest }: Sample): number {
  const [x, y] = subtract(chest.position, pelvis.position);
  return toDegrees(Math.atan2(x, y));
}

/** The deviation at the hips from a straight line between the ankles and the shoulders. */
export function measureBodyBend({ left, right, pelvis, chest }: Sample): number {
  const ankles = interpolateVectors(left.foot.position, right.foot.position, 0.5);
  return measureAngle(subtract(pelvis.position, ankles), subtract(chest.position, pelvis.position));
}

/** The angle by which the upper arm points sideways. */
export function measureElbowFlare({ chest, upperArm }: Sample): number {
  return Math.abs(90 - measureAngle(getAxis(upperArm, 'y'), getAxis(chest, 'z')));
}

/** How far the knee is inside the line along which the foot points. */
export function measureKneeInset({ shin, foot, side }: Sample): number {
  return SIDE_SIGNS[side] * vec3.dot(subtract(foot.position, shin.position), getAxis(foot, 'z'));
}

export function measureHeight({ ground }: Skeleton, point: Vector): number {
  return vec3.dot(point, getAxis(ground, 'y'));
}

export function measureFootHeight(skeleton: Skeleton, limbs: Limbs): number {
  return Math.min(
    measureHeight(skeleton, locateHeel(limbs)),
    measureHeight(skeleton, limbs.toes.position),
  );
}

export function measureHeelLift(limbs: Limbs): number {
  return locateHeel(limbs)[1] - limbs.toes.position[1];
}

export function measureBarOffset(sample: Sample): number {
  return locateGripCenter(sample)[0] - locateMidFoot(sample)[0];
}

/** How far the centre of mass is ahead of mid-foot. `heldMass` is a share of body mass. */
export function measureBalance(sample: Sample, heldMass: number): number {
  const { pelvis, chest, left, right } = sample;
  const pointMasses: (readonly [mass: number, position: Vector])[] = [
    [heldMass, locateGripCenter(sample)],
    [0.08, locateHeadCenter(sample)],
    [0.5, interpolateVectors(pelvis.position, chest.position, 0.5)],
    ...[left, right].flatMap((limbs) => [
      [0.1, transformPoint(limbs.thigh, [0, -0.19, 0])] as const,
      [0.045, transformPoint(limbs.shin, [0, -0.19, 0])] as const,
      [0.015, locateMidFoot(limbs)] as const,
      [0.05, limbs.forearm.position] as const,
    ]),
  ];
  const centerX = sumBy(pointMasses, ([mass, [x]]) => mass * x) / (1 + heldMass);
  return centerX - locateMidFoot(sample)[0];
}

/** Seen from the side, the gap between the bar and a circle. */
function measureBarGap(sample: Sample, center: Vector, radius: number): number {
  const [x, y] = subtract(locateGripCenter(sample), center);
  return Math.hypot(x, y) - radius - BAR_RADIUS;
}

export function measureBarToHead(sample: Sample): number {
  return measureBarGap(sample, locateHeadCenter(sample), HEAD_RADIUS);
}

export function measureBarToLeg(sample: Sample): number {
  const knee = sample.shin.position;
  const [barX, barY] = subtract(locateGripCenter(sample), knee);

  function measureBoneGap(joint: Vector, jointRadius: number): number {
    const [boneX, boneY] = subtract(joint, knee);
    const fraction = clamp((barX * boneX + barY * boneY) / (boneX ** 2 + boneY ** 2), 0, 1);
    const radius = LEG_RADII.knee + (jointRadius - LEG_RADII.knee) * fraction;
    return measureBarGap(sample, interpolateVectors(knee, joint, fraction), radius);
  }

  return Math.min(
    measureBoneGap(sample.foot.position, LEG_RADII.ankle),
    measureBoneGap(sample.thigh.position, LEG_RADII.hip),
  );
}
