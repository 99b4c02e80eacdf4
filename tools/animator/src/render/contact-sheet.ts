import { createCanvas } from '@napi-rs/canvas';
import { sampleCycle } from '../animation/cycle';
import type { AnimatedMovement } from '../movement-files';
import { listViews } from './camera';
import { convertToCanvas, createStageRenderer } from './stage';
import { FRAME_SIZE, STAGE_HEIGHT } from './style';

const CELL_WIDTH = FRAME_SIZE / 2;
const CELL_HEIGHT = STAGE_HEIGHT / 2;
const COLUMN_COUNT = 8;

/** A PNG with a row for each view, of frames at equal intervals through the cycle. */
export function renderContactSheet(movement: AnimatedMovement): Buffer {
  const frames = sampleCycle(movement.animation);
  const views = listViews(movement.animation);
  const shownFrames = Array.from({ length: COLUMN_COUNT }).flatMap(
    (_, column) => frames[Math.floor((column * frames.length) / COLUMN_COUNT)] ?? [],
  );
  const sheet = createCanvas(COLUMN_COUNT * CELL_WIDTH, views.length * CELL_HEIGHT);
  const context = sheet.getContext('2d');
  context.imageSmoothingQuality = 'high';

  for (const [row, view] of views.entries()) {
    const renderStage = createStageRenderer(movement, frames, view);
    for (const [column, frame] of shownFrames.entries()) {
      const cell = convertToCanvas(renderStage(frame));
      context.drawImage(cell, column * CELL_WIDTH, row * CELL_HEIGHT, CELL_WIDTH, CELL_HEIGHT);
    }
  }
  return sheet.encodeSync('png');
}
