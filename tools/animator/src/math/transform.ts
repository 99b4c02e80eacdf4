import { quat, vec3, type ReadonlyQuat } from 'gl-matrix';
import {
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  add,
  cross,
  interpolateVectors,
  toRadians,
  type Vector,
} from './vector';

export type Rotation = ReadonlyQuat;

/** A local coordinate system. */
export interface Transform {
  position: Vector;
  rotation: Rotation;
}

export const IDENTITY_ROTATION: Rotation = [0, 0, 0, 1];

const AXES = { x: X_AXIS, y: Y_AXIS, z: Z_AXIS };
type AxisName = keyof typeof AXES;
type AxisAngle = readonly [axis: AxisName, degrees: number];

/** Applies each right-handed rotation in turn, about the local axis that it names. */
export function rotateLocally(rotation: Rotation, ...steps: AxisAngle[]): Rotation {
  return steps.reduce<Rotation>((result, [axis, degrees]) => {
    const step = quat.setAxisAngle([0, 0, 0, 1], AXES[axis], toRadians(degrees));
    return quat.multiply(step, result, step);
  }, rotation);
}

export function createRotation(...steps: AxisAngle[]): Rotation {
  return rotateLocally(IDENTITY_ROTATION, ...steps);
}

/** `yAxis` and `zAxis` must be perpendicular unit vectors. */
export function createRotationFromAxes(yAxis: Vector, zAxis: Vector): Rotation {
  return quat.fromMat3([0, 0, 0, 1], [...cross(yAxis, zAxis), ...yAxis, ...zAxis]);
}

export function rotateVector(rotation: Rotation, vector: Vector): Vector {
  return vec3.transformQuat([0, 0, 0], vector, rotation) as Vector;
}

/** The world direction of a local axis. */
export function getAxis({ rotation }: Transform, axis: AxisName): Vector {
  return rotateVector(rotation, AXES[axis]);
}

export function transformPoint({ position, rotation }: Transform, point: Vector): Vector {
  return add(position, rotateVector(rotation, point));
}

export function createTransform(position: Vector, ...steps: AxisAngle[]): Transform {
  return { position, rotation: createRotation(...steps) };
}

export function createChildTransform(
  parent: Transform,
  offset: Vector,
  ...steps: AxisAngle[]
): Transform {
  return {
    position: transformPoint(parent, offset),
    rotation: rotateLocally(parent.rotation, ...steps),
  };
}

export function interpolateTransforms(from: Transform, to: Transform, fraction: number): Transform {
  return {
    position: interpolateVectors(from.position, to.position, fraction),
    rotation: quat.slerp([0, 0, 0, 1], from.rotation, to.rotation, fraction),
  };
}
