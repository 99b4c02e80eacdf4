import { FRAMES_PER_SECOND, sampleCycle, type Frame } from '../animation/cycle';
import type { Animation } from '../animation/schema';
import { SIDES } from '../rig/dimensions';
import {
  measureDorsiflexion,
  measureElbowBend,
  measureHipFlexion,
  measureKneeBend,
  measureNeckBend,
  measureSpineBend,
  type Sample,
} from './measures';
import { measureAcceleration, measureHingeRotation, measureSliding } from './motion';
import { MOVEMENT_RULES } from './movement-rules';
import { requireAlways, type Limits, type Rule } from './rule';
import { measurePenetration } from './surfaces';

const MAX_POSITION_ERROR = 0.005;

interface Check extends Limits {
  name: string;
  scope: Rule['scope'];
  /** Each inner array has a value for every frame, or null where the check does not apply. */
  series: (number | null)[][];
}

export interface FormViolation {
  name: string;
  message: string;
}

/** The rules that hold for every movement. Limits are in degrees or metres. */
function createCommonRules({ hasSpineMotion, isExplosive, gait }: Animation): Record<string, Rule> {
  const isJump = isExplosive && !gait;
  return {
    kneeLimit: requireAlways({ max: 155 }, measureKneeBend),
    elbowLimit: requireAlways({ max: 150 }, measureElbowBend),
    hipLimit: requireAlways({ min: -32, max: 140 }, measureHipFlexion),
    ankleLimit: requireAlways({ min: -72, max: 42 }, measureDorsiflexion),
    spineLimit: requireAlways({ max: hasSpineMotion ? 55 : 10 }, measureSpineBend),
    neckLimit: requireAlways({ max: hasSpineMotion ? 45 : 25 }, measureNeckBend),
    handsReachTargets: requireAlways({ max: MAX_POSITION_ERROR }, ({ handError }) => handError),
    feetReachTargets: requireAlways({ max: MAX_POSITION_ERROR }, ({ footError }) =>
      isJump ? null : footError,
    ),
  };
}

function listPoseChecks(animation: Animation, frames: Frame[]): Check[] {
  const samplesBySide = SIDES.map((side) =>
    frames.map(({ skeleton }): Sample => ({ ...skeleton, ...skeleton[side], side })),
  );
  const rules = [
    ...Object.entries(createCommonRules(animation)),
    ...animation.rules.map((name) => [name, MOVEMENT_RULES[name]] as const),
  ];
  return rules.map(([name, { measure, ...rule }]) => ({
    ...rule,
    name,
    series: samplesBySide.map((samples) => samples.map(measure)),
  }));
}

function listMotionChecks(animation: Animation, frames: Frame[]): Check[] {
  const penetration = frames.map(({ skeleton }) => measurePenetration(animation, skeleton));
  const maxAcceleration = animation.isExplosive ? 0.1 : 0.035;
  return [
    { name: 'noPenetration', max: MAX_POSITION_ERROR, series: [penetration] },
    { name: 'noSliding', max: 0.003, series: measureSliding(animation, frames) },
    { name: 'smoothJoints', max: maxAcceleration, series: measureAcceleration(frames) },
    { name: 'smoothHinges', max: 20, series: measureHingeRotation(frames) },
  ].map((check) => ({ ...check, scope: 'always' }));
}

function findViolation({
  name,
  scope,
  series,
  min = -Infinity,
  max = Infinity,
}: Check): FormViolation | null {
  const readings = series.flatMap((values) =>
    values.flatMap((value, frameIndex) =>
      value === null ? [] : { value, frameIndex, excess: Math.max(min - value, value - max) },
    ),
  );
  // The worst reading decides an `always` check, and the best reading a `once` check.
  const reading = readings.sort((a, b) => a.excess - b.excess).at(scope === 'always' ? -1 : 0);
  if (!reading || reading.excess <= 0) return null;

  const timeSec = (reading.frameIndex / FRAMES_PER_SECOND).toFixed(2);
  const limit = reading.value < min ? `below the minimum of ${min}` : `above the maximum of ${max}`;
  return { name, message: `${reading.value.toFixed(3)} at ${timeSec} s is ${limit}` };
}

/** Checks every frame of the cycle against the common rules and the animation's own. */
export function checkForm(animation: Animation): FormViolation[] {
  const frames = sampleCycle(animation);
  const checks = [...listPoseChecks(animation, frames), ...listMotionChecks(animation, frames)];
  return checks.flatMap((check) => findViolation(check) ?? []);
}
