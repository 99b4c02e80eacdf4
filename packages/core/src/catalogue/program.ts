import { z } from 'zod';
import { goalSchema } from '../accounts/user';
import { createTextSchema, slugSchema } from '../lib/schemas';
import { phaseSchema, plannedWorkoutSchema, workoutSchema } from './workout';

export const programCategorySchema = z.enum([
  'strength',
  'conditioning',
  'endurance',
  'mountain',
  'selection',
  'hybrid',
]);
export type ProgramCategory = z.infer<typeof programCategorySchema>;

const goalEventSchema = z.object({
  name: createTextSchema(80),
  distanceM: z.number().positive().optional(),
  gainM: z.number().positive().optional(),
  packKg: z.number().positive().optional(),
  /** The time to beat, where the event has a standard. */
  standardSec: z.number().positive().optional(),
});
export type GoalEvent = z.infer<typeof goalEventSchema>;

export const weekdaysSchema = z
  .array(z.int().min(1).max(7))
  .min(1, 'Choose at least one day.')
  .max(7)
  .refine((weekdays) => new Set(weekdays).size === weekdays.length, 'Choose each day once.');

export const programSummarySchema = z.object({
  id: slugSchema,
  title: createTextSchema(60).min(1),
  category: programCategorySchema,
  level: z.enum(['beginner', 'intermediate', 'advanced']),
  summary: createTextSchema(400).min(1),
  /** Profile goals that the program serves, best match first. */
  goals: z.array(goalSchema).min(1),
  audience: z.array(createTextSchema(40)).min(1),
  requirements: z.array(createTextSchema(200)).min(1),
  equipment: z.array(createTextSchema(80)),
  weeks: z.int().min(1),
  daysPerWeek: z.int().min(1).max(7),
  /** ISO weekdays that space the hard days as the author intended. */
  suggestedWeekdays: weekdaysSchema,
  phases: z.array(z.object({ name: phaseSchema, firstWeek: z.int(), lastWeek: z.int() })),
  deloadWeeks: z.array(z.int()),
  goalEvent: goalEventSchema.optional(),
});
export type ProgramSummary = z.infer<typeof programSummarySchema>;

/** What the athlete is assumed to have done in the month before week 1. */
const entrySchema = z.object({
  weeklyDurationSec: z.number().positive(),
  longestRunSec: z.number().positive().optional(),
  longestWalkM: z.number().positive().optional(),
  packKg: z.number().positive().optional(),
  weeklyGainM: z.number().positive().optional(),
});

export const programSchema = programSummarySchema.extend({
  entry: entrySchema,
  /** In week and day order. */
  workouts: z.array(plannedWorkoutSchema),
  recoveryWorkout: workoutSchema,
});
export type Program = z.infer<typeof programSchema>;

/** The movements whose loads the program sets from a max, in order of first use. */
export function listPercentageLiftIds({ workouts }: Program): string[] {
  const movementIds = workouts
    .flatMap(({ blocks }) => blocks)
    .flatMap(({ steps }) => steps)
    .filter((step) => step.kind === 'sets' && step.pctOfMax !== undefined)
    .map(({ movementId }) => movementId);
  return [...new Set(movementIds)];
}

/** How long the program takes on `dayCount` training days a week. */
export function countWeeksNeeded({ weeks, daysPerWeek }: ProgramSummary, dayCount: number): number {
  return Math.ceil((weeks * daysPerWeek) / dayCount);
}
