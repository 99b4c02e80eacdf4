import { vec3 } from 'gl-matrix';
import { createLoopingCurve, interpolateHermite } from '../math/curve';
import { createRotation, rotateVector } from '../math/transform';
import { add, subtract, toDegrees, toRadians, type Vector } from '../math/vector';
import { DIMENSIONS } from '../rig/dimensions';
import { getAnkleOffset } from '../rig/leg';
import type { Gait } from './gait-schema';

const LEG_LENGTH = DIMENSIONS.thigh + DIMENSIONS.shin;
/** Shares of the stance at which the foot becomes flat, and at which the heel starts to rise. */
const FOOT_FLAT_SHARE = 0.25;
const HEEL_RISE_SHARE = 0.45;
/** Degrees by which the toes lift for each degree of knee bend that the swing adds. */
const TOE_LIFT_RATIO = 0.3;
const DERIVATIVE_STEP = 0.001;

// Positions are relative to the sloping ground. A phase is 0 to 1, from this foot's landing.
interface Stride extends Gait {
  slope: number;
  meanHipHeight: number;
}

export function calculateHipHeight({ meanHipHeight, bounce, stanceShare }: Stride, phase: number) {
  return meanHipHeight + bounce * Math.cos(4 * Math.PI * (phase - stanceShare / 2));
}

function locateHip(stride: Stride, phase: number): Vector {
  return rotateVector(createRotation(['z', -stride.slope]), [
    0,
    calculateHipHeight(stride, phase),
    0,
  ]);
}

/** The foot settles flat after landing, and the heel then rises at an increasing rate. */
function calculateStancePitch({ stanceShare, landingPitch, toeOffPitch }: Stride, phase: number) {
  const stance = phase / stanceShare;
  const landingWeight = Math.max(0, 1 - stance / FOOT_FLAT_SHARE);
  const toeOffWeight = Math.max(0, (stance - HEEL_RISE_SHARE) / (1 - HEEL_RISE_SHARE));
  return landingPitch * landingWeight ** 2 + toeOffPitch * toeOffWeight ** 2;
}

function calculateStanceFoot(stride: Stride, phase: number) {
  return {
    x: stride.landingX - stride.strideLength * phase,
    y: 0,
    pitch: calculateStancePitch(stride, phase),
  };
}

/** `direction` is that of the ankle from the hip, forward from vertical. */
function measureStanceAngles(stride: Stride, phase: number) {
  const { x, pitch } = calculateStanceFoot(stride, phase);
  const leg = subtract(add([x, 0, 0], getAnkleOffset(pitch)), locateHip(stride, phase));
  return {
    pitch,
    direction: toDegrees(Math.atan2(leg[0], -leg[1])),
    kneeBend: toDegrees(2 * Math.acos(Math.min(1, vec3.length(leg) / LEG_LENGTH))),
  };
}

/** Continues an angle from toe-off to landing, at the stance's angular speed at both ends. */
function interpolateSwingAngle(
  stride: Stride,
  angleName: 'pitch' | 'direction' | 'kneeBend',
  swing: number,
) {
  const measureEnd = (phase: number, step: number) => {
    const value = measureStanceAngles(stride, phase)[angleName];
    const derivative = (measureStanceAngles(stride, phase + step)[angleName] - value) / step;
    return { value, tangent: derivative * (1 - stride.stanceShare) };
  };
  const toeOff = measureEnd(stride.stanceShare, -DERIVATIVE_STEP);
  return interpolateHermite(toeOff, measureEnd(0, DERIVATIVE_STEP), swing);
}

/** Interpolates angles, because a smooth path for the foot makes the knee snap straight. */
function calculateSwingFoot(stride: Stride, phase: number) {
  const { stanceShare, swingKneeBend, swingPeakShare } = stride;
  const swing = (phase - stanceShare) / (1 - stanceShare);
  const getAddedBend = createLoopingCurve(
    [
      [0, 0],
      [swingPeakShare, swingKneeBend],
    ],
    1,
  );
  const addedBend = getAddedBend(swing);
  const kneeBend = interpolateSwingAngle(stride, 'kneeBend', swing) + addedBend;
  const rotation = createRotation(['z', interpolateSwingAngle(stride, 'direction', swing)]);
  const leg = rotateVector(rotation, [0, -LEG_LENGTH * Math.cos(toRadians(kneeBend / 2)), 0]);

  const pitch = interpolateSwingAngle(stride, 'pitch', swing) - TOE_LIFT_RATIO * addedBend;
  const [x, y] = subtract(add(locateHip(stride, phase), leg), getAnkleOffset(pitch));
  return { x, y, pitch };
}

export function calculateFoot(stride: Stride, phase: number) {
  return phase <= stride.stanceShare
    ? calculateStanceFoot(stride, phase)
    : calculateSwingFoot(stride, phase);
}
