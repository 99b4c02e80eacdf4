import { z } from 'zod';
import {
  createChildTransform,
  createTransform,
  interpolateTransforms,
  type Rotation,
  type Transform,
} from '../math/transform';
import { ORIGIN } from '../math/vector';
import { SIDES, SIDE_SIGNS } from '../rig/dimensions';
import { locateGrip, locateGripCenter } from '../rig/landmarks';
import type { Limbs, Skeleton } from '../rig/skeleton';
import {
  addCaps,
  createLoop,
  createPrismProfile,
  createSolid,
  type Profile,
  type Solid,
} from './solid';

export const BAR_RADIUS = 0.014;
const PLATE_RADIUS = 0.225;

// Half of a barbell, from its centre outward.
const BAR_SHAFT = createPrismProfile(0, 0.66, BAR_RADIUS);
const BAR_SLEEVE = createPrismProfile(0.64, 0.95, 0.024);
const PLATE = createPrismProfile(0.68, 0.75, PLATE_RADIUS - 0.004);
const PLATE_RIM: Profile = [
  [0.676, PLATE_RADIUS - 0.009, PLATE_RADIUS - 0.009],
  [0.678, PLATE_RADIUS, PLATE_RADIUS],
  [0.752, PLATE_RADIUS, PLATE_RADIUS],
  [0.754, PLATE_RADIUS - 0.009, PLATE_RADIUS - 0.009],
];

const DUMBBELL_HANDLE = createPrismProfile(-0.08, 0.08, 0.015);
const DUMBBELL_HEADS = [
  createPrismProfile(-0.155, -0.07, 0.06),
  createPrismProfile(0.07, 0.155, 0.06),
];
const KETTLEBELL_BODY = addCaps([[-0.175, 0.1, 0.1]]);
const SANDBAG = addCaps(
  [
    [-0.2, 0.115, 0.16],
    [-0.08, 0.125, 0.17],
    [0.06, 0.12, 0.165],
    [0.16, 0.11, 0.16],
  ],
  0.6,
);
const RUCKSACK = addCaps(
  [
    [-0.33, 0.095, 0.155],
    [-0.15, 0.105, 0.165],
    [0.04, 0.095, 0.15, 0.012],
  ],
  0.6,
);
const RUCKSACK_POCKET = addCaps([
  [-0.28, 0.04, 0.11, -0.105],
  [-0.1, 0.04, 0.11, -0.108],
]);
const DAYPACK = addCaps([
  [-0.3, 0.07, 0.13, 0.04],
  [-0.16, 0.07, 0.135, 0.03],
  [-0.04, 0.05, 0.11, 0.052],
]);

/** What the athlete holds or wears. */
export const equipmentSchema = z.enum([
  'barbell',
  'dumbbells',
  'rightDumbbell',
  'swungKettlebell',
  'gobletKettlebell',
  'sandbag',
  'rucksack',
  'daypack',
]);
export type Equipment = z.infer<typeof equipmentSchema>;

function createBarbell(skeleton: Skeleton): Solid[] {
  return SIDES.flatMap((side) => {
    const half = createTransform(locateGripCenter(skeleton), ['x', SIDE_SIGNS[side] * 90]);
    return [
      createSolid('steel', half, BAR_SHAFT),
      createSolid('accent', half, BAR_SLEEVE),
      createSolid('accent', half, PLATE_RIM, 'largeEllipse'),
      { ...createSolid('darkAccent', half, PLATE, 'largeEllipse'), isCutAway: side === 'right' },
    ];
  });
}

function createDumbbell(limbs: Limbs): Solid[] {
  const grip = { position: locateGrip(limbs), rotation: limbs.hand.rotation };
  const handle = createChildTransform(grip, ORIGIN, ['z', 90]);
  return [
    createSolid('steel', handle, DUMBBELL_HANDLE),
    ...DUMBBELL_HEADS.map((head) => createSolid('accent', handle, head)),
  ];
}

/** `handleTop` has the bell below it, along -y. */
function createKettlebell(handleTop: Transform): Solid[] {
  const handle = createChildTransform(handleTop, [0, -0.07, 0], ['y', 90]);
  return [
    createSolid('accent', handleTop, KETTLEBELL_BODY),
    createLoop('accent', handle, { xRadius: 0.08, yRadius: 0.07, thickness: 0.03, width: 0.03 }),
  ];
}

function createPack({ chest }: Skeleton, compartments: Profile[]): Solid[] {
  const pack = createChildTransform(chest, [-0.205, 0, 0]);
  const straps = SIDES.map((side) => {
    const sign = SIDE_SIGNS[side];
    const strap = createChildTransform(chest, [-0.012, -0.085, sign * 0.135], ['x', -sign * 11]);
    return createLoop('accent', strap, {
      xRadius: 0.118,
      yRadius: 0.15,
      thickness: 0.016,
      width: 0.05,
    });
  });
  return [
    ...straps,
    ...compartments.map((profile) => createSolid('accent', pack, profile, 'roundedSquare')),
  ];
}

function createGripTransform(skeleton: Skeleton, rotation: Rotation): Transform {
  return { position: locateGripCenter(skeleton), rotation };
}

export function createEquipmentSolids(equipment: Equipment, skeleton: Skeleton): Solid[] {
  const { left, right, chest } = skeleton;
  switch (equipment) {
    case 'barbell':
      return createBarbell(skeleton);
    case 'dumbbells':
      return [left, right].flatMap(createDumbbell);
    case 'rightDumbbell':
      return createDumbbell(right);
    case 'swungKettlebell': {
      const { rotation } = interpolateTransforms(left.hand, right.hand, 0.5);
      return createKettlebell(createGripTransform(skeleton, rotation));
    }
    case 'gobletKettlebell': {
      const grip = createGripTransform(skeleton, chest.rotation);
      return createKettlebell(createChildTransform(grip, [0, 0.06, 0], ['z', 10]));
    }
    case 'sandbag':
      return [createSolid('accent', createChildTransform(chest, [0.24, -0.17, 0]), SANDBAG)];
    case 'rucksack':
      return createPack(skeleton, [RUCKSACK, RUCKSACK_POCKET]);
    case 'daypack':
      return createPack(skeleton, [DAYPACK]);
  }
}
