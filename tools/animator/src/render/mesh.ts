import { vec3 } from 'gl-matrix';
import { cross, normalize, subtract, type Vector } from '../math/vector';
import { listRingPoints, type Solid } from '../scene/solid';
import type { Camera } from './camera';

// Light directions are in screen space, where y points down.
const KEY_LIGHT = { direction: normalize([0.45, -0.65, 0.62]), intensity: 0.72 };
const RIM_LIGHT = { direction: normalize([-0.85, -0.35, -0.4]), intensity: 0.4 };
const AMBIENT_INTENSITY = 0.34;

interface Vertex {
  /** In the camera's pixels. */
  position: Vector;
  brightness: number;
}

export type Triangle = readonly [Vertex, Vertex, Vertex];

function calculateBrightness(normal: Vector): number {
  // Half-Lambert shading keeps the form readable on the side that faces away from the light.
  const key = ((1 + vec3.dot(normal, KEY_LIGHT.direction)) / 2) ** 3;
  const rim = Math.max(0, vec3.dot(normal, RIM_LIGHT.direction));
  return AMBIENT_INTENSITY + KEY_LIGHT.intensity * key + RIM_LIGHT.intensity * rim;
}

/** Takes each vertex's normal from its neighbours around the ring and along the solid. */
function shadeVertices(rows: Vector[][]): Vertex[][] {
  return rows.map((row, rowIndex) =>
    row.map((position, column) => {
      const ringTangent = subtract(
        row[(column + 1) % row.length] ?? position,
        row.at(column - 1) ?? position,
      );
      const loftTangent = subtract(
        rows[rowIndex + 1]?.[column] ?? position,
        rows[rowIndex - 1]?.[column] ?? position,
      );
      return {
        position,
        brightness: calculateBrightness(normalize(cross(ringTangent, loftTangent))),
      };
    }),
  );
}

export function triangulateSolid({ rings, section }: Solid, camera: Camera): Triangle[] {
  const rows = shadeVertices(
    rings.map((ring) => listRingPoints(ring, section).map(camera.projectPoint)),
  );
  const triangles: Triangle[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    for (const [column, vertex] of row.entries()) {
      const nextColumn = (column + 1) % row.length;
      const beside = row[nextColumn];
      const above = rows[rowIndex + 1]?.[column];
      const diagonal = rows[rowIndex + 1]?.[nextColumn];
      if (beside && above && diagonal)
        triangles.push([vertex, beside, diagonal], [vertex, diagonal, above]);
    }
  }
  return triangles;
}
