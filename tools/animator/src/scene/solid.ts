import {
  createChildTransform,
  rotateVector,
  transformPoint,
  type Transform,
} from '../math/transform';
import { addScaled, toRadians, type Vector } from '../math/vector';

/** A ring of zero radius would have no surface normal. */
const MIN_RADIUS = 0.0001;
const LOOP_SEGMENT_COUNT = 20;
const CAP_ANGLES = [18, 36, 54, 72, 90].map(toRadians);

export type Material =
  | 'skin'
  | 'hair'
  | 'shirt'
  | 'shorts'
  | 'shoe'
  | 'accent'
  | 'darkAccent'
  | 'steel'
  | 'structure';

/** A cross-section. Each axis is as long as the radius in its direction. */
export interface Ring {
  center: Vector;
  xAxis: Vector;
  zAxis: Vector;
}

/** A surface lofted through rings. */
export interface Solid {
  material: Material;
  section: keyof typeof SECTIONS;
  rings: Ring[];
  /** Omitted from the side view, where it would hide the athlete. */
  isCutAway?: boolean;
}

/** A ring at height `y` of a local coordinate system. */
export type ProfileRow = readonly [y: number, xRadius: number, zRadius: number, xOffset?: number];
/** Rows in ascending order of y. A repeated row makes a sharp edge. */
export type Profile = readonly ProfileRow[];

type SectionPoint = readonly [x: number, z: number];

function createSuperellipse(exponent: number, pointCount: number): SectionPoint[] {
  const applyExponent = (value: number) => Math.sign(value) * Math.abs(value) ** (2 / exponent);
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    return [applyExponent(Math.cos(angle)), applyExponent(Math.sin(angle))];
  });
}

const SQUARE_CORNERS: SectionPoint[] = [
  [1, 1],
  [-1, 1],
  [-1, -1],
  [1, -1],
];

const SECTIONS = {
  ellipse: createSuperellipse(2, 20),
  largeEllipse: createSuperellipse(2, 48),
  roundedSquare: createSuperellipse(3.2, 24),
  square: SQUARE_CORNERS.flatMap((corner) => [corner, corner]),
};

export function listRingPoints(
  { center, xAxis, zAxis }: Ring,
  section: Solid['section'],
): Vector[] {
  return SECTIONS[section].map(([x, z]) => addScaled(addScaled(center, xAxis, x), zAxis, z));
}

export function createRing(
  transform: Transform,
  [y, xRadius, zRadius, xOffset = 0]: ProfileRow,
): Ring {
  return {
    center: transformPoint(transform, [xOffset, y, 0]),
    xAxis: rotateVector(transform.rotation, [Math.max(xRadius, MIN_RADIUS), 0, 0]),
    zAxis: rotateVector(transform.rotation, [0, 0, Math.max(zRadius, MIN_RADIUS)]),
  };
}

export function createSolid(
  material: Material,
  transform: Transform,
  profile: Profile,
  section: Solid['section'] = 'ellipse',
): Solid {
  return { material, section, rings: profile.map((row) => createRing(transform, row)) };
}

function createCap([y, xRadius, zRadius, xOffset]: ProfileRow, heightRatio: number): Profile {
  const height = heightRatio * Math.min(xRadius, zRadius);
  return CAP_ANGLES.map((angle) => [
    y + height * Math.sin(angle),
    xRadius * Math.cos(angle),
    zRadius * Math.cos(angle),
    xOffset,
  ]);
}

/** Closes both ends with domes, whose height is `heightRatio` times the end's smaller radius. */
export function addCaps(profile: Profile, heightRatio = 1): Profile {
  return [
    ...profile.slice(0, 1).flatMap((row) => createCap(row, -heightRatio).toReversed()),
    ...profile,
    ...profile.slice(-1).flatMap((row) => createCap(row, heightRatio)),
  ];
}

/** A cylinder or a box, according to the section that it is lofted with. */
export function createPrismProfile(
  minY: number,
  maxY: number,
  xRadius: number,
  zRadius = xRadius,
): Profile {
  const bottom: ProfileRow = [minY, xRadius, zRadius];
  const top: ProfileRow = [maxY, xRadius, zRadius];
  return [[minY, 0, 0], bottom, bottom, top, top, [maxY, 0, 0]];
}

interface LoopSize {
  xRadius: number;
  yRadius: number;
  /** Radial size of the band. */
  thickness: number;
  /** Size of the band along z. */
  width: number;
}

/** A closed band, such as a strap or a handle, around an ellipse in the local xy plane. */
export function createLoop(material: Material, transform: Transform, size: LoopSize): Solid {
  const rings = Array.from({ length: LOOP_SEGMENT_COUNT + 1 }, (_, index) => {
    const degrees = (360 * index) / LOOP_SEGMENT_COUNT;
    const angle = toRadians(degrees);
    const center: Vector = [size.xRadius * Math.cos(angle), size.yRadius * Math.sin(angle), 0];
    return createRing(createChildTransform(transform, center, ['z', degrees]), [
      0,
      size.thickness / 2,
      size.width / 2,
    ]);
  });
  return { material, section: 'ellipse', rings };
}
