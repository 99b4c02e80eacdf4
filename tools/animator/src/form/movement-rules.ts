import { vec3 } from 'gl-matrix';
import { locateChin, locateGrip, locateGripCenter } from '../rig/landmarks';
import {
  measureBalance,
  measureBarOffset,
  measureBarToHead,
  measureBarToLeg,
  measureBodyBend,
  measureDorsiflexion,
  measureElbowBend,
  measureElbowFlare,
  measureFootHeight,
  measureHeelLift,
  measureHipFlexion,
  measureKneeBend,
  measureKneeInset,
  measureSideTilt,
  measureSpineBend,
  measureTilt,
  measureTrunkLean,
  type Sample,
} from './measures';
import { requireAlways, requireOnce } from './rule';

/** The barbell's mass as a share of body mass. */
const BARBELL_MASS = 0.75;
const LOADED_KNEE_BEND = 45;
const CONTACT_HEIGHT = 0.001;
const LANDING_HEIGHT = 0.02;

const measureHipAboveKnee = ({ thigh, shin }: Sample) => thigh.position[1] - shin.position[1];

/** The rules that an animation can list. Limits are in degrees or metres. */
export const MOVEMENT_RULES = {
  balanced: requireAlways({ min: -0.06, max: 0.06 }, (sample) => measureBalance(sample, 0)),
  balancedWithBarbell: requireAlways({ min: -0.06, max: 0.06 }, (sample) =>
    measureBalance(sample, BARBELL_MASS),
  ),

  barOverMidFoot: requireAlways({ min: -0.04, max: 0.04 }, measureBarOffset),
  barAgainstLegs: requireAlways({ min: -0.008, max: 0.04 }, measureBarToLeg),
  barClearsLegs: requireAlways({ min: -0.008 }, measureBarToLeg),
  barClearsHead: requireAlways({ min: 0 }, measureBarToHead),
  barReachesChest: requireOnce({ max: 0.23 }, (sample) =>
    vec3.distance(locateGripCenter(sample), sample.chest.position),
  ),
  chinOverBar: requireOnce(
    { min: 0.02 },
    (sample) => locateChin(sample)[1] - locateGrip(sample)[1],
  ),

  heelsDown: requireAlways({ max: 0.003 }, measureHeelLift),
  oneHeelDown: requireAlways({ max: 0.003 }, ({ left, right }) =>
    Math.min(measureHeelLift(left), measureHeelLift(right)),
  ),
  heelsRise: requireOnce({ min: 0.1 }, measureHeelLift),
  oneFootDown: requireAlways({ max: CONTACT_HEIGHT }, (sample) =>
    Math.min(measureFootHeight(sample, sample.left), measureFootHeight(sample, sample.right)),
  ),
  leavesGround: requireOnce({ min: 0.02 }, (sample) =>
    Math.min(measureFootHeight(sample, sample.left), measureFootHeight(sample, sample.right)),
  ),
  landsUnderHips: requireAlways({ max: 0.3 }, (sample) =>
    measureFootHeight(sample, sample) > LANDING_HEIGHT
      ? null
      : sample.foot.position[0] - sample.pelvis.position[0],
  ),

  kneesFollowToes: requireAlways({ max: 0.07 }, (sample) =>
    measureKneeBend(sample) < LOADED_KNEE_BEND ? null : measureKneeInset(sample),
  ),
  hipsBelowKnees: requireOnce({ max: -0.04 }, measureHipAboveKnee),
  thighLevel: requireOnce({ min: -0.03, max: 0.03 }, measureHipAboveKnee),
  kneeNearFloor: requireOnce({ max: 0.11 }, ({ shin }) => shin.position[1]),
  hingesAtHips: requireAlways({ max: 65 }, measureKneeBend),
  oneLegStraight: requireAlways({ max: 10 }, ({ left, right }) =>
    Math.min(measureKneeBend(left), measureKneeBend(right)),
  ),
  standsTall: requireOnce({ max: 12 }, (sample) =>
    Math.max(measureKneeBend(sample), Math.abs(measureTrunkLean(sample))),
  ),
  hipExtends: requireOnce({ max: 5 }, measureHipFlexion),
  calfStretches: requireOnce({ min: 25 }, measureDorsiflexion),

  noLeanBack: requireAlways({ min: -10 }, measureTrunkLean),
  trunkUpright: requireAlways({ min: -10, max: 20 }, measureTrunkLean),
  trunkHinged: requireAlways({ min: 55, max: 75 }, measureTrunkLean),
  sitsUp: requireOnce({ min: -10 }, measureTrunkLean),
  spineCurls: requireOnce({ min: 35 }, measureSpineBend),
  backOnFloor: requireAlways({ max: 0.13 }, ({ spine }) =>
    Math.max(...spine.map(({ position }) => position[1])),
  ),
  bodyStraight: requireAlways({ max: 6 }, measureBodyBend),
  bodyStraightens: requireOnce({ max: 3 }, measureBodyBend),
  hipsBelowShoulders: requireAlways(
    { max: 0 },
    ({ pelvis, chest }) => pelvis.position[1] - chest.position[1],
  ),
  hipsLevel: requireAlways({ max: 3 }, ({ pelvis }) => measureSideTilt(pelvis)),
  shouldersLevel: requireAlways({ max: 3 }, ({ chest }) => measureSideTilt(chest)),
  chestNearFloor: requireOnce({ max: 0.22 }, ({ chest }) => chest.position[1]),

  armsStraight: requireAlways({ max: 10 }, measureElbowBend),
  elbowsLockOut: requireOnce({ max: 12 }, measureElbowBend),
  elbowsReachRightAngle: requireOnce({ min: 88 }, measureElbowBend),
  elbowsTucked: requireAlways({ max: 45 }, measureElbowFlare),
  elbowsHigh: requireAlways({ min: 55 }, ({ upperArm }) => measureTilt(upperArm)),
  elbowUnderShoulder: requireAlways({ max: 15 }, ({ left, right }) =>
    Math.min(measureTilt(left.upperArm), measureTilt(right.upperArm)),
  ),
  forearmsVertical: requireAlways({ max: 30 }, ({ forearm }) => measureTilt(forearm)),
  handsAboveKnees: requireAlways(
    { min: 0 },
    (sample) => locateGrip(sample)[1] - sample.shin.position[1],
  ),
};

export const FORM_RULE_NAMES = Object.keys(MOVEMENT_RULES) as (keyof typeof MOVEMENT_RULES)[];
