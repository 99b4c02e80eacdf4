import { z } from 'zod';
import { createTransform } from '../math/transform';
import type { Vector } from '../math/vector';
import { SIDES, SIDE_SIGNS } from '../rig/dimensions';
import { createPrismProfile, createSolid, type Material, type Solid } from './solid';

const RAIL_RADIUS = 0.017;
const POST_RADIUS = 0.022;
const BAR_HALF_LENGTH = 0.8;
const DIP_BAR_HALF_LENGTH = 0.38;
const BENCH_PAD_THICKNESS = 0.07;
const BENCH_LEG = { inset: 0.12, thickness: 0.05 };

const intervalSchema = z.tuple([z.number(), z.number()]);

const blockSchema = z.strictObject({
  type: z.enum(['box', 'bench', 'wall']),
  x: intervalSchema,
  z: intervalSchema,
  height: z.number().positive(),
});
export type Block = z.infer<typeof blockSchema>;

/** What stands on the floor. */
export const fixtureSchema = z.discriminatedUnion('type', [
  blockSchema,
  z.strictObject({ type: z.literal('bar'), x: z.number(), height: z.number().positive() }),
  z.strictObject({ type: z.literal('dipBars'), z: z.number(), height: z.number().positive() }),
]);
export type Fixture = z.infer<typeof fixtureSchema>;

function createBlock(material: Material, block: Block, minY = 0): Solid {
  const [minX, maxX] = block.x;
  const [minZ, maxZ] = block.z;
  const base = createTransform([(minX + maxX) / 2, 0, (minZ + maxZ) / 2]);
  const profile = createPrismProfile(minY, block.height, (maxX - minX) / 2, (maxZ - minZ) / 2);
  return createSolid(material, base, profile, 'square');
}

function createBench(bench: Block): Solid[] {
  const { inset, thickness } = BENCH_LEG;
  const legHeight = bench.height - BENCH_PAD_THICKNESS;
  const legs = [bench.x[0] + inset, bench.x[1] - inset - thickness].map((x) =>
    createBlock('structure', { ...bench, x: [x, x + thickness], height: legHeight }),
  );
  return [createBlock('structure', bench, legHeight), ...legs];
}

function createPost(top: Vector): Solid {
  const post = createSolid(
    'structure',
    createTransform(top),
    createPrismProfile(-top[1], POST_RADIUS, POST_RADIUS),
  );
  return { ...post, isCutAway: top[2] > 0 };
}

function createRail(center: Vector, direction: 'x' | 'z', halfLength: number): Solid {
  const transform = createTransform(center, [direction === 'x' ? 'z' : 'x', 90]);
  return createSolid('accent', transform, createPrismProfile(-halfLength, halfLength, RAIL_RADIUS));
}

export function createFixtureSolids(fixture: Fixture): Solid[] {
  const { height } = fixture;
  const signs = SIDES.map((side) => SIDE_SIGNS[side]);
  switch (fixture.type) {
    case 'box':
      return [createBlock('darkAccent', fixture)];
    case 'wall':
      return [createBlock('structure', fixture)];
    case 'bench':
      return createBench(fixture);
    case 'bar':
      return [
        createRail([fixture.x, height, 0], 'z', BAR_HALF_LENGTH),
        ...signs.map((sign) => createPost([fixture.x, height, sign * BAR_HALF_LENGTH])),
      ];
    case 'dipBars':
      return signs.flatMap((sign) => [
        createRail([0, height, sign * fixture.z], 'x', DIP_BAR_HALF_LENGTH),
        createPost([-DIP_BAR_HALF_LENGTH, height, sign * fixture.z]),
        createPost([DIP_BAR_HALF_LENGTH, height, sign * fixture.z]),
      ]);
  }
}
