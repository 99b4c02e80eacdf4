import { clamp } from '@muster/core/lib/math';
import { vec3 } from 'gl-matrix';
import {
  createChildTransform,
  createRotationFromAxes,
  transformPoint,
  type Transform,
} from '../math/transform';
import { addScaled, cross, normalize, scale, subtract, type Vector } from '../math/vector';

export interface LimbShape {
  upperLength: number;
  lowerLength: number;
  /** The sign of flexion about the bones' z axis: 1 for an elbow, -1 for a knee. */
  flexionSign: 1 | -1;
}

/** Each bone starts at its transform's position and runs along the local -y axis. */
export interface Limb {
  upper: Transform;
  lower: Transform;
  end: Vector;
}

/** Forward kinematics. */
export function bendLimb(shape: LimbShape, upper: Transform, flexion: number): Limb {
  const lower = createChildTransform(
    upper,
    [0, -shape.upperLength, 0],
    ['z', shape.flexionSign * flexion],
  );
  return { upper, lower, end: transformPoint(lower, [0, -shape.lowerLength, 0]) };
}

/**
 * Two-bone inverse kinematics, with the middle joint displaced in the direction of `pole`. A limb
 * that cannot reach `target` points straight at it.
 */
export function solveLimb(shape: LimbShape, root: Vector, target: Vector, pole: Vector): Limb {
  const { upperLength, lowerLength, flexionSign } = shape;
  const direction = normalize(subtract(target, root));
  const distance = clamp(
    vec3.distance(root, target),
    Math.abs(upperLength - lowerLength),
    upperLength + lowerLength,
  );
  const planeNormal = normalize(cross(pole, direction));

  const axialOffset = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const radialOffset = Math.sqrt(Math.max(0, upperLength ** 2 - axialOffset ** 2));
  const joint = addScaled(
    addScaled(root, direction, axialOffset),
    cross(direction, planeNormal),
    radialOffset,
  );
  const end = addScaled(root, direction, distance);

  const hingeAxis = scale(planeNormal, flexionSign);
  const createBone = (from: Vector, to: Vector): Transform => ({
    position: from,
    rotation: createRotationFromAxes(normalize(subtract(from, to)), hingeAxis),
  });
  return { upper: createBone(root, joint), lower: createBone(joint, end), end };
}
