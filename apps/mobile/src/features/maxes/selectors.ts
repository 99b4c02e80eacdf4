import { groupBy } from '@muster/core/lib/arrays';
import { indexCurrentMaxes, sortMaxes, type Max } from '@muster/core/training/max';
import { createSelector } from '@reduxjs/toolkit';
import { createRecordsSelector } from '../../sync/selectors';
import { selectMovements } from '../programs/catalogue-slice';

export const selectMaxes = createRecordsSelector('maxes');

/** Maps each movement id to its current max. */
export const selectCurrentMaxes = createSelector([selectMaxes], indexCurrentMaxes);

export interface Lift {
  movementId: string;
  name: string;
  /** Oldest first, so the last is the current max. */
  maxes: Max[];
}

/** Every max-tracked movement, and any other movement that has a max. */
export const selectLifts = createSelector(
  [selectMovements, selectMaxes],
  (movements, maxes): Lift[] => {
    const maxesByMovementId = groupBy(sortMaxes(maxes), (max) => max.movementId);
    return movements
      .filter(({ id, isMaxTracked }) => isMaxTracked || maxesByMovementId.has(id))
      .map(({ id, name }) => ({ movementId: id, name, maxes: maxesByMovementId.get(id) ?? [] }));
  },
);
