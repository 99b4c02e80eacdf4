import { z } from 'zod';
import { weekdaysSchema, type ProgramSummary } from '../catalogue/program';
import { localDateSchema, slugSchema, uuidSchema } from '../lib/schemas';
import { formatCount } from '../lib/text';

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
  /** When the athlete last chose to carry on rather than step back. */
  stepBackDeclinedDate: localDateSchema.nullable().default(null),
  /** Set when the status becomes `completed`. */
  endDate: localDateSchema.nullable().default(null),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

/** The choices that lay a program on the calendar. */
export function createScheduleChoicesSchema({ daysPerWeek }: Pick<ProgramSummary, 'daysPerWeek'>) {
  return z.object({
    startDate: localDateSchema,
    trainingWeekdays: weekdaysSchema.max(
      daysPerWeek,
      `Choose at most ${formatCount(daysPerWeek, 'day')}. The rest days are part of the program.`,
    ),
    eventDate: localDateSchema.nullable(),
  });
}
export type ScheduleChoices = z.infer<ReturnType<typeof createScheduleChoicesSchema>>;
