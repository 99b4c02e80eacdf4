import type { Enrollment } from '@muster/core/training/enrollment';
import { selectToday } from '../../store/app-slice';
import { saveRecords, type SaveThunk } from '../../sync/writes';
import { selectActiveEnrollment } from './selectors';

export type ProgramSetup = Pick<Enrollment, 'programId' | 'trainingWeekdays' | 'eventDate'>;

/** Starts a program today and pauses the active one. Choosing the active program changes nothing. */
export function startProgram(setup: ProgramSetup): SaveThunk {
  return async (dispatch, getState, { ports }) => {
    const active = selectActiveEnrollment(getState());
    if (active?.programId === setup.programId) return true;

    const startDate = selectToday(getState());
    const started = { ...setup, id: ports.createUuid(), startDate, status: 'active' } as const;
    return dispatch(
      saveRecords('enrollments', active ? [{ ...active, status: 'paused' }, started] : [started]),
    );
  };
}
