import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Frame } from '../animation/cycle';
import { createChildTransform, transformPoint } from '../math/transform';
import { ORIGIN, toRadians, type Vector } from '../math/vector';
import type { AnimatedMovement } from '../movement-files';
import { locateHeel, locateMidFoot } from '../rig/landmarks';
import type { Skeleton } from '../rig/skeleton';
import { SIDE_VIEW, type Camera } from './camera';
import { COLORS, FONTS, FRAME_SIZE, STAGE_HEIGHT, TEXT_MARGIN } from './style';

// Lengths are in metres.
const FLOOR = { halfWidth: 4, depthBehind: 1.5 };
const FLOOR_MARKS = { countPerStride: 3, halfWidth: 0.45, tickLength: 0.04, range: 1.25 };
const SHADOW = { radius: 0.16, spreadPerMetre: 0.35, opacity: 0.5, fadePerMetre: 2 };
const TITLE_BASELINE = 50;

type Context = SKRSContext2D;

function strokeLine(context: Context, [fromX, fromY]: Vector, [toX, toY]: Vector): void {
  context.beginPath();
  context.moveTo(fromX, fromY);
  context.lineTo(toX, toY);
  context.stroke();
}

function drawFloor(context: Context, camera: Camera, { ground }: Skeleton): void {
  const floor = createChildTransform(ground, ORIGIN, ['y', camera.view.yaw]);
  const projectFarEdge = (x: number) =>
    camera.projectPoint(transformPoint(floor, [x, 0, -FLOOR.depthBehind]));
  const [leftX, leftY] = projectFarEdge(-FLOOR.halfWidth);
  const [rightX, rightY] = projectFarEdge(FLOOR.halfWidth);

  context.fillStyle = COLORS.background;
  context.fillRect(0, 0, FRAME_SIZE, STAGE_HEIGHT);
  context.fillStyle = COLORS.floor;
  context.beginPath();
  context.moveTo(leftX, leftY);
  context.lineTo(rightX, rightY);
  context.lineTo(rightX, 2 * STAGE_HEIGHT);
  context.lineTo(leftX, 2 * STAGE_HEIGHT);
  context.fill();
}

/** Marks that move with the ground. Their spacing divides the stride, so the loop has no seam. */
function drawFloorMarks(
  context: Context,
  camera: Camera,
  frame: Frame,
  strideLength: number,
): void {
  const { countPerStride, halfWidth, tickLength, range } = FLOOR_MARKS;
  const spacing = strideLength / countPerStride;
  const nearEndY = camera.view === SIDE_VIEW ? -tickLength : 0;
  const projectGround = (point: Vector) =>
    camera.projectPoint(transformPoint(frame.skeleton.ground, point));

  context.save();
  context.strokeStyle = COLORS.floorMark;
  context.lineWidth = 3;
  for (let x = range - (frame.groundOffset % spacing); x > -range; x -= spacing) {
    context.globalAlpha = 1 - (x / range) ** 2;
    strokeLine(context, projectGround([x, 0, -halfWidth]), projectGround([x, nearEndY, halfWidth]));
  }
  context.restore();
}

/** A soft spot on the floor under `point`, wider and fainter the higher the point is. */
function drawShadow(context: Context, camera: Camera, [x, y, z]: Vector, slope: number): void {
  const groundY = x * Math.tan(toRadians(slope));
  const height = Math.max(0, y - groundY);
  const radius = (SHADOW.radius + height * SHADOW.spreadPerMetre) * camera.pixelsPerMetre;
  const [screenX, screenY] = camera.projectPoint([x, groundY, z]);
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, radius);
  gradient.addColorStop(0, 'black');
  gradient.addColorStop(1, 'transparent');

  context.save();
  context.translate(screenX, screenY);
  context.scale(1, 1.5 * Math.sin(toRadians(camera.view.pitch)));
  context.globalAlpha = SHADOW.opacity / (1 + height * SHADOW.fadePerMetre);
  context.fillStyle = gradient;
  context.fillRect(-radius, -radius, 2 * radius, 2 * radius);
  context.restore();
}

function listShadowCasters({ pelvis, chest, head, left, right }: Skeleton): Vector[] {
  const bones = [
    pelvis,
    chest,
    head,
    ...[left, right].flatMap(({ toes, shin, hand }) => [toes, shin, hand]),
  ];
  return [locateHeel(left), locateHeel(right), ...bones.map(({ position }) => position)];
}

function drawMidFootLine(context: Context, camera: Camera, skeleton: Skeleton): void {
  const midFoot = camera.projectPoint(locateMidFoot(skeleton.right));
  context.save();
  context.strokeStyle = COLORS.accent;
  context.globalAlpha = 0.6;
  context.lineWidth = 2;
  context.setLineDash([8, 8]);
  strokeLine(context, midFoot, [midFoot[0], TITLE_BASELINE, 0]);
  context.restore();
}

function drawHeading(context: Context, title: string, viewLabel: string): void {
  context.font = FONTS.title;
  context.fillStyle = COLORS.text;
  context.textAlign = 'left';
  context.fillText(title.toUpperCase(), TEXT_MARGIN, TITLE_BASELINE);
  context.font = FONTS.label;
  context.fillStyle = COLORS.muted;
  context.textAlign = 'right';
  context.fillText(viewLabel.toUpperCase(), FRAME_SIZE - TEXT_MARGIN, TITLE_BASELINE);
}

/** Draws everything on the stage that is behind the solids. */
export function drawBackdrop(
  context: Context,
  camera: Camera,
  { name, animation }: AnimatedMovement,
  frame: Frame,
): void {
  const { skeleton } = frame;
  drawFloor(context, camera, skeleton);
  if (animation.gait) drawFloorMarks(context, camera, frame, animation.gait.strideLength);
  if (camera.view !== SIDE_VIEW) {
    for (const point of listShadowCasters(skeleton))
      drawShadow(context, camera, point, animation.slope);
  } else if (animation.hasMidFootLine) {
    drawMidFootLine(context, camera, skeleton);
  }
  drawHeading(context, name, camera.view.label);
}
