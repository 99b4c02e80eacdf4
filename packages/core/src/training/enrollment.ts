import { z } from 'zod';
import { weekdaysSchema } from '../catalogue/program';
import { localDateSchema, slugSchema, uuidSchema } from '../lib/schemas';

/** The current week and day are not stored: `buildSchedule` derives them from the logs. */
export const enrollmentSchema = z.object({
  id: uuidSchema,
  programId: slugSchema,
  startDate: localDateSchema,
  status: z.enum(['active', 'paused', 'completed']),
  trainingWeekdays: weekdaysSchema,
  eventDate: localDateSchema.nullable().default(null),
  skippedWorkoutIds: z.array(slugSchema).max(400).default([]),
  /** The plan resumes at `week`. From that week on, only logs dated `date` or later count. */
  restartPoint: z
    .object({ week: z.int().min(1).max(104), date: localDateSchema })
    .nullable()
    .default(null),
  /** The athlete's choice for one date: another workout, or with a null id a day off. */
  dayOverride: z
    .object({ date: localDateSchema, workoutId: slugSchema.nullable() })
    .nullable()
    .default(null),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;
