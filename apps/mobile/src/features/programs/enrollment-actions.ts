import type { Enrollment, ScheduleChoices } from '@muster/core/training/enrollment';
import { selectToday } from '../../store/app-slice';
import type { RootState } from '../../store/types';
import { saveRecords, type SaveThunk } from '../../sync/writes';
import { selectActiveEnrollment, selectActivePlan, selectEnrollments } from './selectors';

/** `startDate` defaults to today. */
type ProgramSetup = Pick<Enrollment, 'programId' | 'trainingWeekdays' | 'eventDate'> &
  Partial<ScheduleChoices>;

function markCompleted(enrollment: Enrollment, state: RootState): Enrollment {
  return { ...enrollment, status: 'completed', endDate: selectToday(state) };
}

/** The active enrollment, paused to make way for another, or completed if no workout is left. */
function deactivateCurrent(state: RootState): Enrollment[] {
  const active = selectActiveEnrollment(state);
  if (!active) return [];
  const isComplete = selectActivePlan(state)?.schedule.upcoming.length === 0;
  return [isComplete ? markCompleted(active, state) : { ...active, status: 'paused' }];
}

export function saveEnrollment(enrollment: Enrollment): SaveThunk {
  return saveRecords('enrollments', [enrollment]);
}

/**
 * Starts a program from week 1, which ends a paused attempt at the same program. Choosing the active
 * program changes nothing.
 */
export function startProgram(setup: ProgramSetup): SaveThunk {
  return async (dispatch, getState, { ports }) => {
    const state = getState();
    if (selectActiveEnrollment(state)?.programId === setup.programId) return true;

    const abandoned = selectEnrollments(state)
      .filter(({ programId, status }) => programId === setup.programId && status === 'paused')
      .map((enrollment) => markCompleted(enrollment, state));
    return dispatch(
      saveRecords('enrollments', [
        ...abandoned,
        ...deactivateCurrent(state),
        { id: ports.createUuid(), status: 'active', startDate: selectToday(state), ...setup },
      ]),
    );
  };
}

export function pauseProgram(enrollment: Enrollment): SaveThunk {
  return saveEnrollment({ ...enrollment, status: 'paused' });
}

export function resumeProgram(enrollment: Enrollment): SaveThunk {
  return (dispatch, getState) =>
    dispatch(
      saveRecords('enrollments', [
        ...deactivateCurrent(getState()),
        { ...enrollment, status: 'active' },
      ]),
    );
}

export function finishProgram(enrollment: Enrollment): SaveThunk {
  return (dispatch, getState) => dispatch(saveEnrollment(markCompleted(enrollment, getState())));
}
