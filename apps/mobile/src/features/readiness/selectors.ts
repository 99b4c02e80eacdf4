import type { LocalDate } from '@muster/core/lib/dates';
import { omitExcludedMetrics } from '@muster/core/readiness/metric';
import { calculateReadiness, type ReadinessInputs } from '@muster/core/readiness/score';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../../store/app-slice';
import type { RootState } from '../../store/types';
import { createRecordsSelector, selectLogs, selectUser } from '../../sync/selectors';

/** Includes the records that were set aside. */
export const selectMetrics = createRecordsSelector('metrics');
export const selectMetricExclusions = createRecordsSelector('metricExclusions');

export function selectHasExclusion(state: RootState, date: LocalDate): boolean {
  return selectMetricExclusions(state).some((exclusion) => exclusion.date === date);
}

/** The server knows of older logs than the cache holds, and the queue may hold an older one still. */
function selectFirstLogDate(state: RootState): LocalDate | null {
  const serverDate = selectUser(state).firstLogDate;
  const localDate = selectLogs(state)[0]?.date ?? null;
  if (serverDate === null || localDate === null) return serverDate ?? localDate;
  return serverDate < localDate ? serverDate : localDate;
}

export const selectReadinessInputs = createSelector(
  [selectMetrics, selectMetricExclusions, selectLogs, selectFirstLogDate],
  (metrics, exclusions, logs, firstLogDate): ReadinessInputs => ({
    metrics: omitExcludedMetrics(metrics, exclusions),
    logs,
    firstLogDate,
  }),
);

export const selectTodayReadiness = createSelector(
  [selectToday, selectReadinessInputs],
  calculateReadiness,
);
