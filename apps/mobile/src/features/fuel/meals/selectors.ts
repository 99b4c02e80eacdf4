import { getCompleteProfile } from '@muster/core/accounts/user';
import { calculateMacroTarget, type Macros } from '@muster/core/fuel/macros';
import { sortBy } from '@muster/core/lib/arrays';
import { formatDate, type LocalDate } from '@muster/core/lib/dates';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../../../store/app-slice';
import type { RootState } from '../../../store/types';
import { createRecordsSelector, selectUser } from '../../../sync/selectors';

const selectMealLogs = createRecordsSelector('mealLogs');
const selectStoredTargets = createRecordsSelector('macroTargets');

export const selectProfile = createSelector([selectUser], getCompleteProfile);

/** The target that the profile gives now. Null while the profile is incomplete. */
export const selectProfileTarget = createSelector(
  [selectProfile, selectToday],
  (profile, today) => profile && calculateMacroTarget(profile, Number(formatDate(today, 'YYYY'))),
);

export function selectStoredTarget(state: RootState, date: LocalDate): Macros | undefined {
  return selectStoredTargets(state).find((target) => target.date === date);
}

export function selectTarget(state: RootState, date: LocalDate): Macros | null {
  return selectStoredTarget(state, date) ?? selectProfileTarget(state);
}

/** In the order in which they were logged. */
export const selectMeals = createSelector(
  [selectMealLogs, (_state: RootState, date: LocalDate) => date],
  (meals, date) =>
    sortBy(
      meals.filter((meal) => meal.date === date),
      (meal) => meal.loggedAt,
    ),
);
