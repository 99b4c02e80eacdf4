import { groupBy } from '@muster/core/lib/arrays';
import { getWeekStart, type LocalDate } from '@muster/core/lib/dates';
import type { ScheduledWorkout } from '@muster/core/training/schedule';
import { createSelector } from '@reduxjs/toolkit';
import { selectLogs, type LocalLog } from '../../sync/selectors';
import { selectActivePlan } from '../programs/selectors';

export interface CalendarWeek {
  weekStart: LocalDate;
  logs: LocalLog[];
  upcoming: ScheduledWorkout[];
}

/** The active plan from this Monday on. Weeks with neither a log nor a workout are left out. */
export const selectCalendarWeeks = createSelector(
  [selectActivePlan, selectLogs],
  (plan, allLogs): CalendarWeek[] => {
    if (!plan) return [];
    const currentWeekStart = getWeekStart(plan.inputs.today);
    const currentLogs = allLogs.filter(
      ({ date, enrollmentId }) => date >= currentWeekStart && enrollmentId === plan.enrollment.id,
    );
    const upcomingByWeek = groupBy(plan.schedule.upcoming, ({ date }) => getWeekStart(date));

    return [...new Set([currentWeekStart, ...upcomingByWeek.keys()])]
      .map((weekStart) => ({
        weekStart,
        logs: weekStart === currentWeekStart ? currentLogs : [],
        upcoming: upcomingByWeek.get(weekStart) ?? [],
      }))
      .filter(({ logs, upcoming }) => logs.length + upcoming.length > 0);
  },
);
