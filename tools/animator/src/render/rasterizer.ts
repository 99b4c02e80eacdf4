import type { Vector } from '../math/vector';
import type { Solid } from '../scene/solid';
import type { Camera } from './camera';
import { triangulateSolid, type Triangle } from './mesh';
import { FRAME_SIZE, MATERIAL_COLORS, STAGE_HEIGHT, type Rgb } from './style';

/** Samples along each side of a pixel. */
const SUPERSAMPLING = 2;
const WIDTH = FRAME_SIZE * SUPERSAMPLING;
const HEIGHT = STAGE_HEIGHT * SUPERSAMPLING;
/** Index offsets of one pixel's samples. */
const SAMPLE_OFFSETS = [0, 1, WIDTH, WIDTH + 1];
const BYTES_PER_PIXEL = 4;
const COLOR_CHANNEL_COUNT = 3;
const EMPTY_DEPTH = -Infinity;

/** A sample is darkened if a sample at one of these offsets is `minDepthGap` metres nearer. */
const OUTLINE = { offsets: [-2, 2, -2 * WIDTH, 2 * WIDTH], minDepthGap: 0.035, brightness: 0.45 };

// Shared between frames, because allocating them takes longer than drawing a frame.
const depths = new Float32Array(WIDTH * HEIGHT);
const colors = new Uint8ClampedArray(WIDTH * HEIGHT * COLOR_CHANNEL_COUNT);
const pixelCoverage = new Uint8Array(FRAME_SIZE * STAGE_HEIGHT);

const getDepth = (index: number) => depths[index] ?? EMPTY_DEPTH;

/** Twice the signed area of the triangle that the edge forms with the point (`x`, `y`). */
function evaluateEdge(from: Vector, to: Vector, x: number, y: number): number {
  return (from[0] - x) * (to[1] - y) - (from[1] - y) * (to[0] - x);
}

function findSampleRange(a: number, b: number, c: number, sampleCount: number) {
  return {
    first: Math.max(0, Math.ceil(Math.min(a, b, c) * SUPERSAMPLING)),
    last: Math.min(sampleCount - 1, Math.floor(Math.max(a, b, c) * SUPERSAMPLING)),
  };
}

function drawTriangle([vertexA, vertexB, vertexC]: Triangle, color: Rgb): void {
  const a = vertexA.position;
  const b = vertexB.position;
  const c = vertexC.position;
  const area = evaluateEdge(a, b, c[0], c[1]);
  const isBackFace = area <= 0;
  if (isBackFace) return;

  const columns = findSampleRange(a[0], b[0], c[0], WIDTH);
  const rows = findSampleRange(a[1], b[1], c[1], HEIGHT);
  for (let row = rows.first; row <= rows.last; row++) {
    for (let column = columns.first; column <= columns.last; column++) {
      const x = column / SUPERSAMPLING;
      const y = row / SUPERSAMPLING;
      const weightA = evaluateEdge(b, c, x, y);
      const weightB = evaluateEdge(c, a, x, y);
      const weightC = evaluateEdge(a, b, x, y);
      if (weightA < 0 || weightB < 0 || weightC < 0) continue;

      const index = row * WIDTH + column;
      const depth = (weightA * a[2] + weightB * b[2] + weightC * c[2]) / area;
      if (depth <= getDepth(index)) continue;

      const brightness =
        (weightA * vertexA.brightness +
          weightB * vertexB.brightness +
          weightC * vertexC.brightness) /
        area;
      depths[index] = depth;
      colors[index * COLOR_CHANNEL_COUNT] = color[0] * brightness;
      colors[index * COLOR_CHANNEL_COUNT + 1] = color[1] * brightness;
      colors[index * COLOR_CHANNEL_COUNT + 2] = color[2] * brightness;
      pixelCoverage[Math.floor(y) * FRAME_SIZE + Math.floor(x)] = 1;
    }
  }
}

/** Replaces a pixel with the mean of its samples. An empty sample keeps the pixel's colour. */
function resolvePixel(pixels: Buffer, pixelIndex: number, minDepthGap: number): void {
  const row = Math.floor(pixelIndex / FRAME_SIZE);
  const firstIndex = (row * WIDTH + (pixelIndex % FRAME_SIZE)) * SUPERSAMPLING;
  const sums = [0, 0, 0];

  for (const sampleOffset of SAMPLE_OFFSETS) {
    const index = firstIndex + sampleOffset;
    const depth = getDepth(index);
    const isOutline = OUTLINE.offsets.some(
      (offset) => getDepth(index + offset) > depth + minDepthGap,
    );
    const brightness = isOutline ? OUTLINE.brightness : 1;
    for (let channel = 0; channel < COLOR_CHANNEL_COUNT; channel++) {
      const background = pixels[pixelIndex * BYTES_PER_PIXEL + channel] ?? 0;
      const foreground = (colors[index * COLOR_CHANNEL_COUNT + channel] ?? 0) * brightness;
      sums[channel] = (sums[channel] ?? 0) + (depth === EMPTY_DEPTH ? background : foreground);
    }
  }

  sums.forEach((sum, channel) => {
    pixels[pixelIndex * BYTES_PER_PIXEL + channel] = sum / SAMPLE_OFFSETS.length;
  });
}

/** Draws `solids` over `pixels`, which holds the stage in RGBA. */
export function drawSolids(pixels: Buffer, solids: Solid[], camera: Camera): void {
  depths.fill(EMPTY_DEPTH);
  pixelCoverage.fill(0);
  for (const solid of solids) {
    const color = MATERIAL_COLORS[solid.material];
    for (const triangle of triangulateSolid(solid, camera)) drawTriangle(triangle, color);
  }

  const minDepthGap = OUTLINE.minDepthGap * camera.pixelsPerMetre;
  for (let pixelIndex = 0; pixelIndex < pixelCoverage.length; pixelIndex++) {
    if (pixelCoverage[pixelIndex]) resolvePixel(pixels, pixelIndex, minDepthGap);
  }
}
