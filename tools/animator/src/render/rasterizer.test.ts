import { expect, test } from 'vitest';
import { createTransform } from '../math/transform';
import { createPrismProfile, createSolid, type Material, type Solid } from '../scene/solid';
import { SIDE_VIEW, fitCamera } from './camera';
import { drawSolids } from './rasterizer';
import { FRAME_SIZE, STAGE_HEIGHT } from './style';

const BACKGROUND_LEVEL = 7;

function createCube(material: Material, z: number): Solid {
  return createSolid(material, createTransform([0, 0, z]), createPrismProfile(0, 1, 0.5), 'square');
}

function renderPixel(solids: Solid[], x: number, y: number): number[] {
  const pixels = Buffer.alloc(FRAME_SIZE * STAGE_HEIGHT * 4, BACKGROUND_LEVEL);
  drawSolids(pixels, solids, fitCamera(SIDE_VIEW, solids));
  const offset = (y * FRAME_SIZE + x) * 4;
  return [...pixels.subarray(offset, offset + 3)];
}

const renderCenterPixel = (solids: Solid[]) =>
  renderPixel(solids, FRAME_SIZE / 2, STAGE_HEIGHT / 2);

test('a solid is drawn in its material’s colour', () => {
  const [red, , blue] = renderCenterPixel([createCube('accent', 0)]);

  expect(red).toBeGreaterThan(3 * blue);
});

test('the nearer solid is visible in either drawing order', () => {
  const near = createCube('accent', 2);
  const far = createCube('steel', 0);

  expect(renderCenterPixel([near, far])).toEqual(renderCenterPixel([near]));
  expect(renderCenterPixel([far, near])).toEqual(renderCenterPixel([near]));
});

test('an uncovered pixel keeps the background', () => {
  expect(renderPixel([createCube('accent', 0)], 0, 0)).toEqual(Array(3).fill(BACKGROUND_LEVEL));
});
