import { indexCurrentMaxes } from '@muster/core/training/max';
import { createSelector } from '@reduxjs/toolkit';
import { createRecordsSelector } from '../../sync/selectors';

export const selectMaxes = createRecordsSelector('maxes');

/** Maps each movement id to its current max. */
export const selectCurrentMaxes = createSelector([selectMaxes], indexCurrentMaxes);
