import type { Program } from '@muster/core/catalogue/program';
import type { PlannedWorkout } from '@muster/core/catalogue/workout';
import type { LocalDate } from '@muster/core/lib/dates';
import type { ReadinessReport } from '@muster/core/readiness/score';
import { suggestAdjustment, type Adjustment } from '@muster/core/training/adjustment';
import type { Enrollment } from '@muster/core/training/enrollment';
import {
  prescribeWorkout,
  type AthleteContext,
  type Prescription,
} from '@muster/core/training/prescription';
import { createSelector } from '@reduxjs/toolkit';
import { selectUnits } from '../../sync/selectors';
import { selectBenchmarks } from '../benchmarks/selectors';
import { selectCurrentMaxes } from '../maxes/selectors';
import { selectActivePlan, selectMovementsById } from '../programs/selectors';
import { selectTodayReadiness } from '../readiness/selectors';
import { selectAdjustmentChoice } from './choice-slice';

/** The next workout of the active program, adjusted to today's readiness. */
export interface DailyWorkout {
  enrollment: Enrollment;
  program: Program;
  workout: PlannedWorkout;
  scheduledDate: LocalDate;
  isDueToday: boolean;
  readiness: ReadinessReport;
  suggestedAdjustment: Adjustment;
  /** The athlete's choice, or else the suggestion. */
  adjustment: Adjustment;
  prescriptions: Record<Adjustment, Prescription>;
}

export const selectAthleteContext = createSelector(
  [selectUnits, selectMovementsById, selectCurrentMaxes, selectBenchmarks],
  (units, movementsById, maxesByMovementId, benchmarks): AthleteContext => ({
    units,
    movementsById,
    maxesByMovementId,
    benchmarks,
  }),
);

export const selectDailyWorkout = createSelector(
  [selectActivePlan, selectTodayReadiness, selectAthleteContext, selectAdjustmentChoice],
  (plan, readiness, athlete, choice): DailyWorkout | null => {
    const next = plan?.schedule.upcoming[0];
    if (!plan || !next) return null;

    const { enrollment, program } = plan;
    const { workout, date: scheduledDate } = next;
    const suggestedAdjustment = suggestAdjustment(readiness.band, workout);
    const isChoiceCurrent = choice?.date === readiness.date && choice.workoutId === workout.id;
    const prescribe = (adjustment: Adjustment) =>
      prescribeWorkout({ workout, recoveryWorkout: program.recoveryWorkout }, adjustment, athlete);

    return {
      enrollment,
      program,
      workout,
      scheduledDate,
      isDueToday: scheduledDate === readiness.date,
      readiness,
      suggestedAdjustment,
      adjustment: isChoiceCurrent ? choice.adjustment : suggestedAdjustment,
      prescriptions: {
        none: prescribe('none'),
        reduced: prescribe('reduced'),
        recovery: prescribe('recovery'),
      },
    };
  },
);
