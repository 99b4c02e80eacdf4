import { clamp } from '@muster/core/lib/math';
import { createChildTransform, interpolateTransforms } from '../math/transform';
import { ORIGIN } from '../math/vector';
import { DIMENSIONS, SIDES, SIDE_SIGNS } from '../rig/dimensions';
import type { Limbs, Skeleton } from '../rig/skeleton';
import { SPINE_SEGMENT_LENGTH } from '../rig/trunk';
import * as profiles from './body-profiles';
import { createRing, createSolid, type Material, type Profile, type Solid } from './solid';

type HandShape = keyof typeof profiles.HANDS;

/** Lofts `profile` along the curve of the spine, and straight on beyond its ends. */
function createTrunkSolid(material: Material, { spine, chest }: Skeleton, profile: Profile): Solid {
  const rings = profile.map(([y, ...radii]) => {
    const spineY = clamp(y, 0, DIMENSIONS.spine);
    const segmentPosition = spineY / SPINE_SEGMENT_LENGTH;
    const [from = chest, to = chest] = spine.slice(Math.floor(segmentPosition));
    return createRing(interpolateTransforms(from, to, segmentPosition % 1), [y - spineY, ...radii]);
  });
  return { material, section: 'ellipse', rings };
}

function createHeadSolids({ neck, head }: Skeleton): Solid[] {
  return [
    createSolid('skin', neck, profiles.NECK),
    createSolid('skin', head, profiles.HEAD),
    createSolid('skin', head, profiles.NOSE),
    createSolid('hair', createChildTransform(head, [0.006, 0.094, 0], ['z', 27]), profiles.HAIR),
    ...SIDES.map((side) =>
      createSolid(
        'skin',
        createChildTransform(head, [0.002, 0.066, SIDE_SIGNS[side] * 0.076]),
        profiles.EAR,
      ),
    ),
  ];
}

function createLimbSolids(limbs: Limbs, handShape: HandShape): Solid[] {
  const shoe = createChildTransform(limbs.foot, ORIGIN, ['z', -90]);
  const shoeToe = createChildTransform(limbs.toes, ORIGIN, ['z', -90]);
  return [
    createSolid('shorts', limbs.thigh, profiles.SHORTS_LEG),
    createSolid('skin', limbs.thigh, profiles.THIGH),
    createSolid('skin', limbs.shin, profiles.SHIN),
    createSolid('shoe', shoe, profiles.SHOE, 'roundedSquare'),
    createSolid('shoe', shoeToe, profiles.SHOE_TOE, 'roundedSquare'),
    createSolid('shirt', limbs.upperArm, profiles.SLEEVE),
    createSolid('skin', limbs.upperArm, profiles.UPPER_ARM),
    createSolid('skin', limbs.forearm, profiles.FOREARM),
    createSolid('skin', limbs.hand, profiles.HANDS[handShape]),
  ];
}

export function createAthleteSolids(skeleton: Skeleton, handShape: HandShape): Solid[] {
  return [
    createTrunkSolid('shorts', skeleton, profiles.PELVIS),
    createTrunkSolid('shirt', skeleton, profiles.TORSO),
    ...createHeadSolids(skeleton),
    ...SIDES.flatMap((side) => createLimbSolids(skeleton[side], handShape)),
  ];
}
