import { programSummarySchema, type GoalEvent, type Program } from '@muster/core/catalogue/program';
import { CHECK_NAMES, type Waiver } from '@muster/core/catalogue/progression/review';
import { findTimedStep, phaseSchema, type PlannedWorkout } from '@muster/core/catalogue/workout';
import { createTextSchema } from '@muster/core/lib/schemas';
import { z } from 'zod';
import type { ContentFile } from '../../content/content-file';
import { createDaySchema, idSchema } from './day';
import type { Library } from './library';
import { durationSchema, lengthSchema, weightSchema } from './quantities';
import { addProblem } from './schema-helpers';
import { createTemplateMapSchema, type WorkoutTemplate } from './workout-template';

const WEEKDAY_NAMES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
const MAX_WEEK_COUNT = 52;

const positiveSchema = z.number().positive();

const weekdayNamesSchema = z
  .array(z.enum(WEEKDAY_NAMES).transform((name) => WEEKDAY_NAMES.indexOf(name) + 1))
  .min(1)
  .refine(
    (weekdays) => weekdays.every((weekday, index) => weekday > (weekdays[index - 1] ?? 0)),
    'List each weekday once, in order from mon to sun.',
  );

const entrySchema = z
  .strictObject({
    weeklyTime: durationSchema.pipe(positiveSchema),
    longestRun: durationSchema.pipe(positiveSchema).optional(),
    longestWalk: lengthSchema.pipe(positiveSchema).optional(),
    pack: weightSchema.pipe(positiveSchema).optional(),
    weeklyGain: lengthSchema.pipe(positiveSchema).optional(),
  })
  .transform((entry): Program['entry'] => ({
    weeklyDurationSec: entry.weeklyTime,
    longestRunSec: entry.longestRun,
    longestWalkM: entry.longestWalk,
    packKg: entry.pack,
    weeklyGainM: entry.weeklyGain,
  }));

const waiverSchema = z.strictObject({
  check: z.enum(CHECK_NAMES),
  weeks: z.array(z.int().min(1)).min(1).optional(),
  reason: createTextSchema(400).min(1),
});

function createHeaderSchema(library: Library) {
  const { shape } = programSummarySchema;
  return z.strictObject({
    id: idSchema,
    title: shape.title,
    category: shape.category,
    level: shape.level,
    summary: shape.summary,
    goals: shape.goals,
    audience: shape.audience,
    requirements: shape.requirements,
    equipment: shape.equipment,
    weekdays: weekdayNamesSchema,
    entry: entrySchema,
    goalEvent: z
      .strictObject({
        name: createTextSchema(80).min(1),
        standard: durationSchema.pipe(positiveSchema).optional(),
      })
      .optional(),
    waivers: z.array(waiverSchema).default([]),
    workouts: createTemplateMapSchema(library.workoutTemplateSchema)
      .prefault({})
      .transform((templates, context) => {
        for (const id of templates.keys()) {
          if (!library.workoutTemplates.has(id)) continue;
          addProblem(context, [id], `Duplicate id: the library also has a workout "${id}".`);
        }
        return new Map([...library.workoutTemplates, ...templates]);
      }),
    // Parsed by `createWeeksSchema`, which needs the workouts above.
    weeks: z.unknown(),
  });
}

function createWeeksSchema(templates: ReadonlyMap<string, WorkoutTemplate>, daysPerWeek: number) {
  const weekSchema = z.strictObject({
    phase: phaseSchema,
    deload: z.boolean().default(false),
    days: z
      .array(createDaySchema(templates))
      .length(daysPerWeek, `Expected ${daysPerWeek} days, one for each of the weekdays.`),
  });
  return z
    .array(weekSchema)
    .min(1)
    .max(MAX_WEEK_COUNT)
    .transform((weeks, context) => {
      const seenIds = new Set<string>();
      for (const [weekIndex, { days }] of weeks.entries()) {
        for (const [dayIndex, { id }] of days.entries()) {
          if (seenIds.has(id)) {
            addProblem(context, [weekIndex, 'days', dayIndex, 'id'], `Duplicate id "${id}".`);
          }
          seenIds.add(id);
        }
      }
      return weeks;
    });
}

type Header = z.output<ReturnType<typeof createHeaderSchema>>;
type Weeks = z.output<ReturnType<typeof createWeeksSchema>>;

function listPlannedWorkouts(programId: string, weeks: Weeks): PlannedWorkout[] {
  return weeks.flatMap(({ phase, days }, weekIndex) =>
    days.map((workout, dayIndex) => ({
      ...workout,
      id: `${programId}-${workout.id}`,
      programId,
      week: weekIndex + 1,
      day: dayIndex + 1,
      phase,
    })),
  );
}

function listPhases(weeks: Weeks): Program['phases'] {
  const phases: Program['phases'] = [];
  for (const [index, { phase: name }] of weeks.entries()) {
    const current = phases.at(-1);
    if (current?.name === name) current.lastWeek += 1;
    else phases.push({ name, firstWeek: index + 1, lastWeek: index + 1 });
  }
  return phases;
}

/** The event's distance, gain and pack are those of the last workout. */
function buildGoalEvent(
  event: Header['goalEvent'],
  lastWorkout: PlannedWorkout | undefined,
): GoalEvent | undefined {
  if (!event || !lastWorkout) return undefined;
  const { distanceM, gainM, packKg } = findTimedStep(lastWorkout) ?? {};
  return { name: event.name, standardSec: event.standard, distanceM, gainM, packKg };
}

export function parseProgramFile(
  file: ContentFile,
  library: Library,
): { program: Program; waivers: Waiver[] } {
  const { weekdays, waivers, ...header } = file.parse(createHeaderSchema(library));
  const { weeks } = file.parse(
    z.object({ weeks: createWeeksSchema(header.workouts, weekdays.length) }),
  );
  const workouts = listPlannedWorkouts(header.id, weeks);

  const program = {
    ...header,
    weeks: weeks.length,
    daysPerWeek: weekdays.length,
    suggestedWeekdays: weekdays,
    phases: listPhases(weeks),
    deloadWeeks: weeks.flatMap(({ deload }, index) => (deload ? index + 1 : [])),
    goalEvent: buildGoalEvent(header.goalEvent, workouts.at(-1)),
    workouts,
    recoveryWorkout: library.recoveryWorkout,
  };
  return { program, waivers };
}
