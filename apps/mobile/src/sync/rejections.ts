import type { AppThunk } from '../store/types';
import { entryRemoved, rejectionChanged } from './queue-slice';

export function retryEntry(entryId: string): AppThunk {
  return (dispatch, _getState, { synchronize }) => {
    dispatch(rejectionChanged({ id: entryId, rejection: null }));
    void synchronize();
  };
}

/** Only the user discards an entry. Doing so releases the entries that waited behind it. */
export function discardEntry(entryId: string): AppThunk {
  return (dispatch, _getState, { synchronize }) => {
    dispatch(entryRemoved(entryId));
    void synchronize();
  };
}
