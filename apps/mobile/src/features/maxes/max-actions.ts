import type { Max } from '@muster/core/training/max';
import { selectToday } from '../../store/app-slice';
import { saveRecords, type SaveThunk } from '../../sync/writes';

type MaxInput = Pick<Max, 'movementId' | 'valueKg' | 'kind'> & Partial<Pick<Max, 'id' | 'date'>>;

/** Adds a max dated today, or replaces the one with `id`. */
export function saveMax({ id, date, ...values }: MaxInput): SaveThunk {
  return (dispatch, getState, { ports }) =>
    dispatch(
      saveRecords('maxes', [
        {
          ...values,
          id: id ?? ports.createUuid(),
          date: date ?? selectToday(getState()),
          savedAt: ports.getCurrentTime().toISOString(),
        },
      ]),
    );
}
