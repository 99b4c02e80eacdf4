import { getCompleteProfile } from '@muster/core/accounts/user';
import { calculateMacroTarget, describeMacroTarget, type Macros } from '@muster/core/fuel/macros';
import { sortMeals } from '@muster/core/fuel/meal-log';
import type { LocalDate } from '@muster/core/lib/dates';
import { createSelector } from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import { selectToday } from '../../../store/app-slice';
import type { RootState } from '../../../store/types';
import { createRecordsSelector, selectUser } from '../../../sync/selectors';

const selectMealLogs = createRecordsSelector('mealLogs');
const selectStoredTargets = createRecordsSelector('macroTargets');
const selectProfile = createSelector([selectUser], getCompleteProfile);
const selectYear = createSelector([selectToday], (today) => dayjs(today).year());

/** The target that the profile gives now. Null while the profile is incomplete. */
export const selectProfileTarget = createSelector(
  [selectProfile, selectYear],
  (profile, year) => profile && calculateMacroTarget(profile, year),
);

export const selectProfileTargetDescription = createSelector(
  [selectProfile, selectYear],
  (profile, year) => profile && describeMacroTarget(profile, year),
);

export function selectStoredTarget(state: RootState, date: LocalDate): Macros | undefined {
  return selectStoredTargets(state).find((target) => target.date === date);
}

export function selectTarget(state: RootState, date: LocalDate): Macros | null {
  return selectStoredTarget(state, date) ?? selectProfileTarget(state);
}

export const selectMeals = createSelector(
  [selectMealLogs, (_state: RootState, date: LocalDate) => date],
  (meals, date) => sortMeals(meals.filter((meal) => meal.date === date)),
);
