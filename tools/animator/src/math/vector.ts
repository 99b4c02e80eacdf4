import { glMatrix, vec3 } from 'gl-matrix';

/** Metres. The athlete faces +x, +y is up, and +z is to the athlete's right. */
export type Vector = readonly [x: number, y: number, z: number];

export const ORIGIN: Vector = [0, 0, 0];
export const X_AXIS: Vector = [1, 0, 0];
export const Y_AXIS: Vector = [0, 1, 0];
export const Z_AXIS: Vector = [0, 0, 1];

// gl-matrix writes to an output argument. These wrappers return a new vector instead.
export const add = (a: Vector, b: Vector) => vec3.add([0, 0, 0], a, b) as Vector;
export const subtract = (a: Vector, b: Vector) => vec3.subtract([0, 0, 0], a, b) as Vector;
export const cross = (a: Vector, b: Vector) => vec3.cross([0, 0, 0], a, b) as Vector;
export const normalize = (a: Vector) => vec3.normalize([0, 0, 0], a) as Vector;
export const scale = (a: Vector, factor: number) => vec3.scale([0, 0, 0], a, factor) as Vector;

export function addScaled(a: Vector, b: Vector, factor: number): Vector {
  return vec3.scaleAndAdd([0, 0, 0], a, b, factor) as Vector;
}

export function interpolateVectors(from: Vector, to: Vector, fraction: number): Vector {
  return vec3.lerp([0, 0, 0], from, to, fraction) as Vector;
}

export const toRadians = (degrees: number) => glMatrix.toRadian(degrees);
export const toDegrees = (radians: number) => glMatrix.toDegree(radians);

/** The unsigned angle between two directions, in degrees. */
export function measureAngle(a: Vector, b: Vector): number {
  return toDegrees(vec3.angle(a, b));
}
