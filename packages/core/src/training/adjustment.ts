import { z } from 'zod';
import type { Workout } from '../catalogue/workout';
import type { Band } from '../readiness/score';

export const adjustmentSchema = z.enum(['none', 'reduced', 'recovery']);
export type Adjustment = z.infer<typeof adjustmentSchema>;

/** A scaled test measures nothing, so a test has no reduced version. */
export function listAvailableAdjustments({ isTest }: Pick<Workout, 'isTest'>): Adjustment[] {
  return isTest ? ['none', 'recovery'] : adjustmentSchema.options;
}

export function suggestAdjustment(band: Band, { isTest }: Pick<Workout, 'isTest'>): Adjustment {
  if (band === 'red') return 'recovery';
  return band === 'amber' && !isTest ? 'reduced' : 'none';
}
