import { transformPoint } from '../math/transform';
import { interpolateVectors, type Vector } from '../math/vector';
import { DIMENSIONS } from './dimensions';
import type { Limbs, Skeleton } from './skeleton';

export function locateGrip({ hand }: Limbs): Vector {
  return transformPoint(hand, [0, -DIMENSIONS.wristToGrip, 0]);
}

/** The centre of a bar that both hands hold. */
export function locateGripCenter({ left, right }: Skeleton): Vector {
  return interpolateVectors(locateGrip(left), locateGrip(right), 0.5);
}

export function locateHeel({ foot }: Limbs): Vector {
  return transformPoint(foot, [-DIMENSIONS.ankleToHeel, -DIMENSIONS.ankleHeight, 0]);
}

export function locateMidFoot({ foot }: Limbs): Vector {
  return transformPoint(foot, [DIMENSIONS.ankleToMidFoot, -DIMENSIONS.ankleHeight, 0]);
}

export function locateHeadCenter({ head }: Skeleton): Vector {
  return transformPoint(head, [0.012, 0.08, 0]);
}

export function locateChin({ head }: Skeleton): Vector {
  return transformPoint(head, [0.065, -0.04, 0]);
}
