import { z } from 'zod';
import { createTextSchema, slugSchema } from '../lib/schemas';

/** `implement` is any external load other than a barbell: dumbbell, kettlebell or sandbag. */
export const movementKindSchema = z.enum([
  'barbell',
  'implement',
  'bodyweight',
  'mobility',
  'run',
  'ruck',
  'climb',
  'cardio',
]);
export type MovementKind = z.infer<typeof movementKindSchema>;

export const movementSchema = z.object({
  id: slugSchema,
  name: createTextSchema(60).min(1),
  kind: movementKindSchema,
  cues: z.array(createTextSchema(120).min(1)).min(1).max(8),
  isMaxTracked: z.boolean(),
  /** Both URLs are relative to the API's base URL. */
  videoUrl: z.string(),
  posterUrl: z.string().nullable(),
  /** False for filmed footage. */
  isAnimated: z.boolean(),
});
export type Movement = z.infer<typeof movementSchema>;

export function isExternallyLoaded(kind: MovementKind): boolean {
  return kind === 'barbell' || kind === 'implement';
}
