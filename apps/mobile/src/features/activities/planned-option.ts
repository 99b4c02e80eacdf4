import type { Activity } from '@muster/core/wearables/activity';
import {
  findEnduranceStep,
  isEnduranceKind,
  matchesPrescription,
  type PlannedWorkoutFields,
} from '@muster/core/wearables/activity-log';
import type { DailyWorkout } from '../daily-workout/selectors';

/** Today's score and adjustment say nothing about an activity of an earlier day. */
function buildPlannedFields(daily: DailyWorkout, isToday: boolean): PlannedWorkoutFields {
  const adjustment = isToday ? daily.adjustment : 'none';
  return {
    enrollmentId: daily.enrollment.id,
    plannedWorkoutId: daily.workout.id,
    prescription: daily.prescriptions[adjustment],
    adjustment,
    score: isToday ? daily.readiness.score : null,
    suggestedAdjustment: isToday ? daily.suggestedAdjustment : null,
  };
}

/** How `activity` could complete the next planned workout. Null if it cannot. */
export function getPlannedOption(activity: Activity, daily: DailyWorkout | null) {
  if (!daily || !isEnduranceKind(activity.kind)) return null;
  const { startDate, restartPoint } = daily.enrollment;
  if (activity.date < (restartPoint?.date ?? startDate)) return null;

  const fields = buildPlannedFields(daily, activity.date === daily.readiness.date);
  const step = findEnduranceStep(fields.prescription);
  if (!step) return null;
  const isLikely =
    activity.date === daily.scheduledDate && matchesPrescription(activity, fields.prescription);
  return { fields, step, isLikely };
}
