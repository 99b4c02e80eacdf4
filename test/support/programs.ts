import { randomUUID } from 'node:crypto';
import type { Program } from '@muster/core/catalogue/program';
import { addDays } from '@muster/core/lib/dates';
import { enrollmentSchema } from '@muster/core/training/enrollment';
import type { Athlete } from './athlete';
import { createLogVersion } from './records';

export const MONDAY = '2027-01-04';

/** An active enrollment that starts on `MONDAY` and trains on the program's own weekdays. */
export function createEnrollment(program: Pick<Program, 'id' | 'suggestedWeekdays'>, fields = {}) {
  return enrollmentSchema.parse({
    id: randomUUID(),
    programId: program.id,
    status: 'active',
    startDate: MONDAY,
    trainingWeekdays: program.suggestedWeekdays,
    ...fields,
  });
}

/** Enrolls the athlete, and logs the first `doneCount` workouts on their weekdays. */
export async function seedProgress(
  athlete: Athlete,
  programId: string,
  { doneCount = 0, ...fields } = {},
) {
  const { body: program } = await athlete.request('GET', `/programs/${programId}`);
  const enrollment = createEnrollment(program, fields);
  await athlete.request('PUT', '/enrollments', { items: [enrollment] });

  for (const { id, title, week, day } of program.workouts.slice(0, doneCount)) {
    const dayOffset =
      (week - 1) * 7 + program.suggestedWeekdays[day - 1] - program.suggestedWeekdays[0];
    const date = addDays(enrollment.startDate, dayOffset);
    const log = createLogVersion({
      date,
      title,
      enrollmentId: enrollment.id,
      plannedWorkoutId: id,
    });
    await athlete.request('PUT', `/logs/${randomUUID()}`, log);
  }
  return { program, enrollment };
}

/**
 * Schedule inputs for four weeks of Monday, Wednesday and Friday, with ids such as `w2d3`. Each
 * third day is a key workout, and week 4 is the taper.
 */
export function createPlanInputs(enrollmentFields = {}, today = MONDAY) {
  const workouts = [1, 2, 3, 4].flatMap((week) =>
    [1, 2, 3].map((day) => ({
      id: `w${week}d${day}`,
      week,
      day,
      phase: week === 4 ? 'taper' : 'base',
      isKey: day === 3,
      isTest: false,
    })),
  );
  const enrollment = createEnrollment(
    { id: 'sample', suggestedWeekdays: [1, 3, 5] },
    enrollmentFields,
  );
  return { workouts, enrollment, logs: [], today };
}

/** Returns `inputs` with a log for each of `workoutIds`. */
export function logWorkouts(inputs, workoutIds, fields = {}) {
  const common = {
    date: MONDAY,
    adjustment: 'none',
    enrollmentId: inputs.enrollment.id,
    ...fields,
  };
  const logs = workoutIds.map((plannedWorkoutId) => ({ ...common, plannedWorkoutId }));
  return { ...inputs, logs: [...inputs.logs, ...logs] };
}

export function createBenchmark(fields = {}) {
  return {
    id: randomUUID(),
    name: '5 km run',
    kind: 'run',
    valueSec: 1500,
    date: MONDAY,
    distanceM: 5000,
    packKg: null,
    ...fields,
  };
}
