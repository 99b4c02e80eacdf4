import { FRAMES_PER_SECOND, sampleCycle } from '../animation/cycle';
import type { AnimatedMovement } from '../movement-files';
import { listViews } from './camera';
import { renderCuePanel } from './cue-panel';
import { convertToCanvas, createStageRenderer } from './stage';

const POSTER_QUALITY = 75;

/** Follows the keyframes' cues. Without any, the cues share the whole clip equally. */
function getActiveCueIndex(
  { animation, cues }: AnimatedMovement,
  frameIndex: number,
  frameCount: number,
): number {
  const cueKeyframes = animation.keyframes.filter(({ cue }) => cue !== undefined);
  const timeSec =
    (frameIndex % Math.round(animation.durationSec * FRAMES_PER_SECOND)) / FRAMES_PER_SECOND;
  const cue = cueKeyframes.findLast((keyframe) => keyframe.timeSec <= timeSec)?.cue;
  return cue ? cue - 1 : Math.floor((cues.length * frameIndex) / frameCount);
}

/** Yields each frame of the clip in RGBA. A repeated cycle is rendered once. */
export function* renderClipFrames(movement: AnimatedMovement): Generator<Buffer, void> {
  const { animation, cues } = movement;
  const frames = sampleCycle(animation);
  const views = listViews(animation);
  const frameCount = views.length * animation.repeatCount * frames.length;
  const panels: Buffer[] = [];

  let frameIndex = 0;
  for (const view of views) {
    const renderStage = createStageRenderer(movement, frames, view);
    const stages: Buffer[] = [];
    for (let repeatIndex = 0; repeatIndex < animation.repeatCount; repeatIndex++) {
      for (const [cycleIndex, frame] of frames.entries()) {
        const stage = stages[cycleIndex] ?? renderStage(frame);
        if (animation.repeatCount > 1) stages[cycleIndex] = stage;
        const cueIndex = getActiveCueIndex(movement, frameIndex++, frameCount);
        const panel = (panels[cueIndex] ??= renderCuePanel(cues, cueIndex));
        yield Buffer.concat([stage, panel]);
      }
    }
  }
}

/** The clip's first frame in WebP, so that playback starts without a visible change. */
export function renderPoster(movement: AnimatedMovement): Buffer {
  const [firstFrame] = renderClipFrames(movement);
  if (!firstFrame) throw new Error(`The clip of ${movement.id} has no frames.`);
  return convertToCanvas(firstFrame).encodeSync('webp', POSTER_QUALITY);
}
