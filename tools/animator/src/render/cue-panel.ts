import { createCanvas } from '@napi-rs/canvas';
import { COLORS, FONTS, FRAME_SIZE, STAGE_HEIGHT, TEXT_MARGIN } from './style';

const ROW_COUNT = 2;
const FIRST_BASELINE = 38;
const ROW_HEIGHT = 40;
const NUMBER_WIDTH = 22;
const COLUMN_WIDTH = 340;
const MAX_TEXT_WIDTH = COLUMN_WIDTH - NUMBER_WIDTH - 8;

/** Renders RGBA rows. All cues stay visible, because a fast phase is too short to read one. */
export function renderCuePanel(cues: readonly string[], activeIndex: number): Buffer {
  const canvas = createCanvas(FRAME_SIZE, FRAME_SIZE - STAGE_HEIGHT);
  const context = canvas.getContext('2d');
  context.fillStyle = COLORS.floor;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.font = FONTS.cue;

  for (const [index, cue] of cues.entries()) {
    if (context.measureText(cue).width > MAX_TEXT_WIDTH) {
      throw new Error(`Cue "${cue}" is wider than ${MAX_TEXT_WIDTH} pixels.`);
    }
    const x = TEXT_MARGIN + Math.floor(index / ROW_COUNT) * COLUMN_WIDTH;
    const y = FIRST_BASELINE + (index % ROW_COUNT) * ROW_HEIGHT;
    context.fillStyle = index === activeIndex ? COLORS.accent : COLORS.muted;
    context.fillText(String(index + 1), x, y);
    context.fillText(cue, x + NUMBER_WIDTH, y);
  }
  return Buffer.from(canvas.data());
}
