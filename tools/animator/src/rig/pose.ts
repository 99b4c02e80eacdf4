import type { Side } from './dimensions';

// Positions are in metres and angles in degrees. On a limb, z and yaw are positive outward.

const REST_BODY = {
  /** Position of a `hips` or `shoulders` anchor. A foot anchor uses only z, for the hips. */
  x: 0,
  y: 0,
  z: 0,
  /** With a foot anchor: that leg's angles from vertical, both positive in a squat. */
  shin: 4,
  thigh: -1,
  /** Forward rotation of the anchor leg and the trunk together. */
  tilt: 0,
  /** Pelvis rotation: forward, down to the right, and around to the right. */
  lean: 0,
  roll: 0,
  turn: 0,
  /** The same three rotations, spread along the spine. */
  bend: 0,
  sideBend: 0,
  twist: 0,
  /** Forward flexion at the base of the neck and at the skull. */
  neck: 0,
  head: 0,
  /** Upward and forward offsets of the shoulder joints. */
  shrug: 0,
  protraction: 0,
};

const REST_FOOT = {
  /** The point under the ankle while the foot is flat. */
  x: 0,
  y: 0,
  z: 0.11,
  /** Positive raises the heel about the ball; negative raises the toes about the heel. */
  pitch: 0,
  yaw: 7,
  /** Direction of the knee relative to the toes. */
  kneeYaw: 0,
};

/** Joint angles of a leg in `freeLegs`. `thigh` is forward from vertical; `ankle` points the toes. */
const REST_LEG = { thigh: 0, abduction: 0, knee: 0, ankle: 0 };

/** Joint angles of an unpinned arm, relative to the chest. `twist` is internal rotation. */
const REST_ARM = { flexion: -2, abduction: 7, twist: 0, elbow: 10 };

const REST_HAND = {
  /** Blends from the arm's joint angles (0) to the position below (1). */
  pin: 0,
  /** Centre of the grip, in the rig's `handSpace`. */
  x: 0,
  y: 0,
  z: 0,
  /** Blends from a straight wrist (0) to fingers that point `pitch` degrees above forward (1). */
  aim: 0,
  pitch: 0,
};

/** The direction in which a pinned arm's elbow points, relative to the chest. */
const REST_ELBOW = { x: -1, y: -0.3, z: 0.3 };

export const REST_POSE = {
  body: REST_BODY,
  leftFoot: REST_FOOT,
  rightFoot: REST_FOOT,
  leftLeg: REST_LEG,
  rightLeg: REST_LEG,
  leftArm: REST_ARM,
  rightArm: REST_ARM,
  leftHand: REST_HAND,
  rightHand: REST_HAND,
  leftElbow: REST_ELBOW,
  rightElbow: REST_ELBOW,
};
export type Pose = typeof REST_POSE;

export const ANCHORS = ['leftFoot', 'rightFoot', 'hips', 'shoulders'] as const;
export const HAND_SPACES = ['world', 'chest', 'hanging'] as const;

/** How a pose's values are interpreted. It is constant throughout a movement. */
export interface RigOptions {
  /** The part from which the trunk is positioned. */
  anchor: (typeof ANCHORS)[number];
  /** `hanging` is `world`, except that y is the height above where a straight arm would reach. */
  handSpace: (typeof HAND_SPACES)[number];
  /** Legs that are posed by joint angles instead of by foot position. */
  freeLegs: readonly Side[];
  /** Uphill angle of the ground. */
  slope: number;
}
