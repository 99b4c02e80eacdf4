import { rankPrograms } from '@muster/core/catalogue/recommendation';
import { buildSchedule } from '@muster/core/training/schedule';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../../store/app-slice';
import type { RootState } from '../../store/types';
import { createRecordsSelector, selectLogs, selectUser } from '../../sync/selectors';
import { selectMovements, selectProgramSummaries, selectStoredPrograms } from './catalogue-slice';

export const selectEnrollments = createRecordsSelector('enrollments');

/** A queued enrollment comes last and wins, as it will when it reaches the server. */
export const selectActiveEnrollment = createSelector([selectEnrollments], (enrollments) =>
  enrollments.findLast((enrollment) => enrollment.status === 'active'),
);

export const selectMovementsById = createSelector(
  [selectMovements],
  (movements) => new Map(movements.map((movement) => [movement.id, movement])),
);

/** Null without an active enrollment, and until its program is on the phone. */
export const selectActivePlan = createSelector(
  [selectActiveEnrollment, selectStoredPrograms, selectLogs, selectToday],
  (enrollment, programs, logs, today) => {
    const program = programs.find(({ id }) => id === enrollment?.programId);
    if (!enrollment || !program) return null;
    const inputs = { workouts: program.workouts, enrollment, logs, today };
    return { enrollment, program, inputs, schedule: buildSchedule(inputs) };
  },
);
export type ActivePlan = NonNullable<ReturnType<typeof selectActivePlan>>;

/** The catalogue with the recommended program first. */
export const selectRankedPrograms = createSelector(
  [selectProgramSummaries, selectUser],
  (programs, { goal, daysPerWeek }) =>
    goal && daysPerWeek ? rankPrograms(programs, { goal, daysPerWeek }) : programs,
);

/** The program's active enrollment, or else a paused one. */
export function selectOpenEnrollment(state: RootState, programId: string) {
  const active = selectActiveEnrollment(state);
  if (active?.programId === programId) return active;
  return selectEnrollments(state).findLast(
    (enrollment) => enrollment.programId === programId && enrollment.status === 'paused',
  );
}

/** An archived program has no summary, so its title is known only while it is stored. */
export function selectProgramTitle(state: RootState, programId: string): string {
  const programs = [...selectProgramSummaries(state), ...selectStoredPrograms(state)];
  return programs.find(({ id }) => id === programId)?.title ?? 'Program';
}
