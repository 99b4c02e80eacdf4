import type { Animation } from '../animation/schema';
import type { Skeleton } from '../rig/skeleton';
import { createAthleteSolids } from './athlete';
import { createEquipmentSolids } from './equipment';
import { createFixtureSolids } from './fixture';
import type { Solid } from './solid';

export function createMovingSolids(
  { handShape, equipment }: Animation,
  skeleton: Skeleton,
): Solid[] {
  return [
    ...createAthleteSolids(skeleton, handShape),
    ...(equipment ? createEquipmentSolids(equipment, skeleton) : []),
  ];
}

export function createScene(animation: Animation, skeleton: Skeleton): Solid[] {
  return [
    ...createMovingSolids(animation, skeleton),
    ...(animation.fixture ? createFixtureSolids(animation.fixture) : []),
  ];
}
