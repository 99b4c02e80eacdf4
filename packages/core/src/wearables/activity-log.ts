import { z } from 'zod';
import { listMainSteps } from '../catalogue/workout';
import { sortBy } from '../lib/arrays';
import { roundHalfUp } from '../lib/math';
import {
  logContentSchema,
  loggedSetSchema,
  type LogContent,
  type LoggedSet,
} from '../training/log';
import type { Prescription } from '../training/prescription';
import { estimateSetDuration, getSetCount } from '../training/totals';
import type { Activity, ActivityKind } from './activity';

export const ACTIVITY_KIND_LABELS: Record<ActivityKind, string> = {
  run: 'Run',
  ruck: 'Ruck',
  hike: 'Hike',
  walk: 'Walk',
  strength: 'Strength',
  other: 'Workout',
};

/** What a wearable cannot know about an activity. */
export const activityEntrySchema = z.object({
  isPlannedWorkout: z.boolean(),
  sessionRpe: logContentSchema.shape.sessionRpe,
  packKg: loggedSetSchema.shape.packKg,
});
export type ActivityEntry = z.infer<typeof activityEntrySchema>;
type Effort = Omit<ActivityEntry, 'isPlannedWorkout'>;

/** Each of these kinds is also the id of a movement. */
export function isEnduranceKind(kind: ActivityKind): boolean {
  return kind !== 'strength' && kind !== 'other';
}

function buildSession({ id, date, startedAt, durationSec }: Activity, { sessionRpe }: Effort) {
  return {
    activityId: id,
    date,
    startedAt,
    durationMin: roundHalfUp(durationSec / 60),
    sessionRpe,
  };
}

function buildEnduranceSet(
  { durationSec, distanceM, gainM, averageHr }: Activity,
  { packKg }: Effort,
  { movementId, movementName }: Pick<LoggedSet, 'movementId' | 'movementName'>,
): LoggedSet {
  const figures = { durationSec, distanceM, gainM, averageHr, packKg };
  return { movementId, movementName, isEndurance: true, ...figures };
}

/** A log outside any program. A walk or a hike with a pack is logged as a ruck. */
export function buildActivityLog(activity: Activity, effort: Effort): LogContent {
  const isRuck = effort.packKg && (activity.kind === 'walk' || activity.kind === 'hike');
  const kind = isRuck ? 'ruck' : activity.kind;
  const title = ACTIVITY_KIND_LABELS[kind];
  const movement = { movementId: kind, movementName: title };
  return {
    ...buildSession(activity, effort),
    title,
    kind: kind === 'walk' ? 'other' : kind,
    adjustment: 'none',
    sets: isEnduranceKind(kind) ? [buildEnduranceSet(activity, effort, movement)] : [],
  };
}

/** The step that an activity's figures fill in: the longest run, ruck or climb of the main blocks. */
export function findEnduranceStep(prescription: Prescription) {
  const steps = listMainSteps(prescription).filter((step) => step.kind !== 'sets');
  return sortBy(steps, (step) => estimateSetDuration(step) * getSetCount(step)).at(-1);
}

/** True when `prescription` is nothing but running, or nothing but walking, and so is `activity`. */
export function matchesPrescription({ kind }: Activity, prescription: Prescription): boolean {
  return listMainSteps(prescription).every(
    (step) => step.kind !== 'sets' && (step.movementKind === 'run') === (kind === 'run'),
  );
}

export interface PlannedWorkoutFields extends Pick<
  LogContent,
  'adjustment' | 'score' | 'suggestedAdjustment'
> {
  enrollmentId: string;
  plannedWorkoutId: string;
  prescription: Prescription;
}

/** A log that completes a planned workout with the figures of `activity`. */
export function buildPlannedActivityLog(
  activity: Activity,
  effort: Effort,
  planned: PlannedWorkoutFields,
): LogContent {
  const step = findEnduranceStep(planned.prescription);
  return {
    ...buildSession(activity, effort),
    ...planned,
    title: planned.prescription.title,
    sets: step ? [buildEnduranceSet(activity, effort, step)] : [],
  };
}
