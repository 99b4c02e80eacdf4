import type { Transform } from '../math/transform';
import { ORIGIN, subtract, toRadians, type Vector } from '../math/vector';
import { buildArm, type Arm } from './arm';
import { DIMENSIONS, SIDE_SIGNS, type Side } from './dimensions';
import { buildFreeLeg, buildPlantedLeg, createGround, getFootTarget, type Leg } from './leg';
import type { Pose, RigOptions } from './pose';
import { buildTrunk, type Trunk } from './trunk';

export type Limbs = Arm & Leg;

/** Every bone's transform in world space. */
export interface Skeleton extends Trunk, Record<Side, Limbs> {
  ground: Transform;
}

/** Positions the hips by leg angles, because near lockout a centimetre is 15° of knee bend. */
function locateHipsAboveFoot(pose: Pose, side: Side, ground: Transform): Vector {
  const { shin, thigh, tilt, z } = pose.body;
  const [ankleX, ankleY, ankleZ] = getFootTarget(pose, side, ground).position;
  const shinAngle = toRadians(tilt + shin);
  const thighAngle = toRadians(tilt - thigh);
  const offsetX = DIMENSIONS.shin * Math.sin(shinAngle) + DIMENSIONS.thigh * Math.sin(thighAngle);
  const offsetY = DIMENSIONS.shin * Math.cos(shinAngle) + DIMENSIONS.thigh * Math.cos(thighAngle);

  // A wide stance uses part of the leg's length sideways.
  const offsetZ = z + SIDE_SIGNS[side] * DIMENSIONS.hipHalfWidth - ankleZ;
  const sagittalShare = Math.sqrt(Math.max(0, 1 - offsetZ ** 2 / (offsetX ** 2 + offsetY ** 2)));
  return [ankleX + offsetX * sagittalShare, ankleY + offsetY * sagittalShare, z];
}

function locateHips(pose: Pose, anchor: RigOptions['anchor'], ground: Transform): Vector {
  const { x, y, z } = pose.body;
  if (anchor === 'hips') return [x, y, z];
  if (anchor === 'shoulders')
    return subtract([x, y, z], buildTrunk(pose.body, ORIGIN).chest.position);
  return locateHipsAboveFoot(pose, anchor === 'leftFoot' ? 'left' : 'right', ground);
}

export function buildSkeleton(
  pose: Pose,
  { anchor, handSpace, freeLegs, slope }: RigOptions,
): Skeleton {
  const ground = createGround(slope);
  const trunk = buildTrunk(pose.body, locateHips(pose, anchor, ground));
  const buildLimbs = (side: Side): Limbs => ({
    ...buildArm({ pose, side, chest: trunk.chest, handSpace }),
    ...(freeLegs.includes(side)
      ? buildFreeLeg(pose, side, trunk)
      : buildPlantedLeg(pose, side, trunk, ground)),
  });
  return { ...trunk, ground, left: buildLimbs('left'), right: buildLimbs('right') };
}
