import type { MealPlanEntry } from '@muster/core/fuel/meal-plan';
import { saveRecords, type SaveThunk } from '../../../sync/writes';

export function addPlanEntry(entry: Omit<MealPlanEntry, 'id'>): SaveThunk {
  return (dispatch, _getState, { ports }) =>
    dispatch(saveRecords('mealPlanEntries', [{ ...entry, id: ports.createUuid() }]));
}
