import { z } from 'zod';
import { sortBy } from '../lib/arrays';
import { instantSchema, localDateSchema, slugSchema, uuidSchema } from '../lib/schemas';

export const maxSchema = z.object({
  id: uuidSchema,
  movementId: slugSchema,
  valueKg: z
    .number('Enter the most you can lift once.')
    .min(1)
    .max(700, 'That is too heavy. Check the number.'),
  kind: z.enum(['tested', 'estimated']),
  date: localDateSchema,
  /** Orders values that share a date. */
  savedAt: instantSchema,
});
export type Max = z.infer<typeof maxSchema>;

/** Oldest first. */
export function sortMaxes(maxes: readonly Max[]): Max[] {
  return sortBy(maxes, (max) => `${max.date} ${new Date(max.savedAt).toISOString()}`);
}

/** Maps each movement id to its max with the latest date. */
export function indexCurrentMaxes(maxes: readonly Max[]): Map<string, Max> {
  return new Map(sortMaxes(maxes).map((max) => [max.movementId, max]));
}

export function findBestMax(maxes: readonly Max[]): Max | undefined {
  return sortBy(maxes, (max) => max.valueKg).at(-1);
}
