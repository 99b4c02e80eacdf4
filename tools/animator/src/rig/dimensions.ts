/** An athlete 1.80 m tall, in metres. */
export const DIMENSIONS = {
  ankleHeight: 0.075,
  shin: 0.435,
  thigh: 0.435,
  /** From the hip joints to the shoulder joints. */
  spine: 0.52,
  shouldersToNeck: 0.05,
  neck: 0.09,
  upperArm: 0.32,
  forearm: 0.265,
  wristToGrip: 0.075,
  hipHalfWidth: 0.09,
  shoulderHalfWidth: 0.19,
  ankleToHeel: 0.065,
  ankleToMidFoot: 0.0725,
  ankleToBall: 0.135,
  toes: 0.075,
} as const;

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

/** The sign of z on each side of the body. */
export const SIDE_SIGNS = { left: -1, right: 1 } as const;
