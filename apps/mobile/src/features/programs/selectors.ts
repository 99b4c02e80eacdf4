import { buildSchedule } from '@muster/core/training/schedule';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../../store/app-slice';
import { createRecordsSelector, selectLogs } from '../../sync/selectors';
import { selectMovements, selectStoredPrograms } from './catalogue-slice';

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
    const schedule = buildSchedule({ workouts: program.workouts, enrollment, logs, today });
    return { enrollment, program, schedule };
  },
);
