import type { Animation } from '../animation/schema';
import { createRotation, rotateVector } from '../math/transform';
import type { Vector } from '../math/vector';
import { listRingPoints, type Solid } from '../scene/solid';
import { FRAME_SIZE, STAGE_HEIGHT } from './style';

const MARGINS = { top: 68, side: 40, bottom: 22 };
const MAX_PIXELS_PER_METRE = 350;
/** A low scene is raised by this share of the free height, toward the middle of the stage. */
const VERTICAL_ALIGNMENT = 0.3;

export interface View {
  label: 'Side' | 'Three-quarter' | 'Front';
  /** Degrees from the athlete's right side toward the front. */
  yaw: number;
  /** Degrees above the horizontal. */
  pitch: number;
}

export const SIDE_VIEW: View = { label: 'Side', yaw: 0, pitch: 0 };
const FRONT_VIEW: View = { label: 'Front', yaw: 90, pitch: 6 };

export function listViews({ hasFrontView, fixture }: Animation): View[] {
  // From the front, a wall that the athlete faces would hide the athlete.
  const isFacingWall = fixture?.type === 'wall' && fixture.x[0] > 0;
  const threeQuarterView: View = {
    label: 'Three-quarter',
    yaw: isFacingWall ? -40 : 48,
    pitch: 12,
  };
  return [SIDE_VIEW, threeQuarterView, ...(hasFrontView ? [FRONT_VIEW] : [])];
}

/** An orthographic camera. */
export interface Camera {
  view: View;
  pixelsPerMetre: number;
  /** Returns pixels: x to the right, y down, and z toward the viewer. */
  projectPoint: (point: Vector) => Vector;
}

function findExtent(values: number[]) {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { min, size: max - min };
}

/** Frames the stage so that all of `solids` are visible. */
export function fitCamera(view: View, solids: Solid[]): Camera {
  const rotation = createRotation(['x', view.pitch], ['y', -view.yaw]);
  const points = solids
    .flatMap(({ rings }) => rings.flatMap((ring) => listRingPoints(ring, 'square')))
    .map((point) => rotateVector(rotation, point));
  const horizontal = findExtent(points.map(([x]) => x));
  const vertical = findExtent(points.map(([, y]) => y));

  const width = FRAME_SIZE - 2 * MARGINS.side;
  const height = STAGE_HEIGHT - MARGINS.top - MARGINS.bottom;
  const pixelsPerMetre = Math.min(
    MAX_PIXELS_PER_METRE,
    width / horizontal.size,
    height / vertical.size,
  );
  const freeHeight = height - vertical.size * pixelsPerMetre;
  const originX = FRAME_SIZE / 2 - (horizontal.min + horizontal.size / 2) * pixelsPerMetre;
  const originY =
    STAGE_HEIGHT - MARGINS.bottom - freeHeight * VERTICAL_ALIGNMENT + vertical.min * pixelsPerMetre;

  return {
    view,
    pixelsPerMetre,
    projectPoint(point) {
      const [x, y, z] = rotateVector(rotation, point);
      return [originX + x * pixelsPerMetre, originY - y * pixelsPerMetre, z * pixelsPerMetre];
    },
  };
}
