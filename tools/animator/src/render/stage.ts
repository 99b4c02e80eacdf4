import { ImageData, createCanvas, type Canvas } from '@napi-rs/canvas';
import type { Frame } from '../animation/cycle';
import type { AnimatedMovement } from '../movement-files';
import { createScene } from '../scene/scene';
import { drawBackdrop } from './backdrop';
import { SIDE_VIEW, fitCamera, type View } from './camera';
import { drawSolids } from './rasterizer';
import { FRAME_SIZE, STAGE_HEIGHT } from './style';

/** The camera is fitted to one frame in this many. */
const CAMERA_FIT_INTERVAL = 4;

/** Returns a function that renders one of `frames` from `view`, as RGBA rows. */
export function createStageRenderer(movement: AnimatedMovement, frames: Frame[], view: View) {
  const createVisibleSolids = ({ skeleton }: Frame) =>
    createScene(movement.animation, skeleton).filter(
      (solid) => !(solid.isCutAway && view === SIDE_VIEW),
    );
  const fittedFrames = frames.filter((_, index) => index % CAMERA_FIT_INTERVAL === 0);
  const camera = fitCamera(view, fittedFrames.flatMap(createVisibleSolids));
  const canvas = createCanvas(FRAME_SIZE, STAGE_HEIGHT);

  return (frame: Frame): Buffer => {
    drawBackdrop(canvas.getContext('2d'), camera, movement, frame);
    const pixels = Buffer.from(canvas.data());
    drawSolids(pixels, createVisibleSolids(frame), camera);
    return pixels;
  };
}

/** `pixels` holds RGBA rows of the frame's width. */
export function convertToCanvas(pixels: Buffer): Canvas {
  const image = new ImageData(new Uint8ClampedArray(pixels), FRAME_SIZE);
  const canvas = createCanvas(image.width, image.height);
  canvas.getContext('2d').putImageData(image, 0, 0);
  return canvas;
}
