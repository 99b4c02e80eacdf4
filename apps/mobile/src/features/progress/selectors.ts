import { assessFatigue } from '@muster/core/progress/fatigue';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../../store/app-slice';
import { selectReadinessInputs } from '../readiness/selectors';

export const selectFatigue = createSelector([selectToday, selectReadinessInputs], assessFatigue);
