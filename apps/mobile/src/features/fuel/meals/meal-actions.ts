import type { Meal } from '@muster/core/fuel/meal-log';
import type { LocalDate } from '@muster/core/lib/dates';
import { saveRecords, type SaveThunk } from '../../../sync/writes';
import { selectProfileTarget, selectStoredTarget } from './selectors';

/** Stores the target that the profile gives now as the target of `date`. */
export function storeProfileTarget(date: LocalDate): SaveThunk {
  return (dispatch, getState) => {
    const target = selectProfileTarget(getState());
    return dispatch(saveRecords('macroTargets', target ? [{ ...target, date }] : []));
  };
}

/** The first meal of `date` also stores that day's target. */
export function logMeal(meal: Meal, date: LocalDate): SaveThunk {
  return async (dispatch, getState, { ports }) => {
    if (!selectStoredTarget(getState(), date)) await dispatch(storeProfileTarget(date));
    const loggedAt = ports.getCurrentTime().toISOString();
    return dispatch(saveRecords('mealLogs', [{ ...meal, id: ports.createUuid(), date, loggedAt }]));
  };
}
