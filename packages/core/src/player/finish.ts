import { z } from 'zod';
import { buildLogBenchmark } from '../history/log-benchmark';
import { clamp, roundHalfUp, sumBy } from '../lib/math';
import type { DraftSet, Exercise, WorkoutDraft } from '../training/draft';
import {
  MAX_DURATION_MIN,
  MAX_SETS_PER_LOG,
  logContentSchema,
  type LogContent,
  type LoggedSet,
} from '../training/log';
import type { Prescription } from '../training/prescription';
import { isFixedTimeBlock } from '../training/reduction';
import { calculateWorkoutTotals, estimateStepDuration } from '../training/totals';
import {
  countCompletedSets,
  countPendingSets,
  getExerciseBlock,
  isSetCompleted,
} from './draft-queries';
import { stopTimer } from './stop-timer';

/** A duration is queried above this many minutes and above twice the plan's estimate. */
const MIN_UNUSUAL_DURATION_MIN = 240;
/** Sets completed in less than this fraction of their estimate were ticked after the workout. */
const MIN_MEASURED_FRACTION = 0.5;

export const finishFormSchema = logContentSchema
  .pick({ sessionRpe: true, durationMin: true, notes: true })
  .extend({ includesPendingSets: z.boolean() });
export type FinishForm = z.infer<typeof finishFormSchema>;

/**
 * The time from Start to the last set, so that a forgotten Finish adds nothing. It is at least the
 * sets' own time, for an outing that is typed in afterwards.
 */
function measureDurationSec(draft: WorkoutDraft): number {
  const startMs = Date.parse(draft.snapshot.startedAt);
  const completedSets = draft.exercises.flatMap(({ sets }) => sets).filter(isSetCompleted);
  const lastSetMs = Math.max(startMs, ...completedSets.map((set) => set.completedAtMs ?? startMs));
  const loggedSec = sumBy(completedSets, ({ values }) => values.durationSec ?? 0);
  return Math.max((lastSetMs - startMs) / 1000, loggedSec);
}

/** The planned time of one of the exercise's sets, with its rest. */
function estimateSetSec(draft: WorkoutDraft, exercise: Exercise): number {
  const { step, sets } = exercise;
  const block = getExerciseBlock(draft, exercise);
  if (isFixedTimeBlock(block)) return block.clock.durationSec / block.steps.length / sets.length;
  if (step.kind === 'steady') return sets[0]?.values.durationSec ?? estimateStepDuration(step);
  return estimateStepDuration(step) / sets.length;
}

function suggestDuration(draft: WorkoutDraft, includesPendingSets: boolean) {
  const estimateDurationSec = (countSets: (exercise: Exercise) => number) =>
    sumBy(draft.exercises, (exercise) => countSets(exercise) * estimateSetSec(draft, exercise));

  const measuredSec = measureDurationSec(draft);
  const estimatedSec = estimateDurationSec(countCompletedSets);
  const completedSec =
    measuredSec < MIN_MEASURED_FRACTION * estimatedSec ? estimatedSec : measuredSec;
  const totalSec = completedSec + (includesPendingSets ? estimateDurationSec(countPendingSets) : 0);
  return {
    durationMin: clamp(roundHalfUp(totalSec / 60), 1, MAX_DURATION_MIN),
    isDurationEstimated: totalSec > measuredSec,
  };
}

/** What a Finish at `nowMs` would log, with an open clock's measurements counted. */
export function previewFinish(
  draft: WorkoutDraft,
  nowMs: number,
  { includesPendingSets = false } = {},
) {
  const stopped = stopTimer(draft, nowMs);
  return {
    ...suggestDuration(stopped, includesPendingSets),
    completedSetCount: sumBy(stopped.exercises, countCompletedSets),
    pendingSetCount: sumBy(stopped.exercises, countPendingSets),
  };
}

/** Such a duration is confirmed, never capped: long rucks are real. */
export function isUnusualDuration(
  durationMin: number,
  prescription?: Prescription | null,
): boolean {
  const plannedMin = prescription ? calculateWorkoutTotals(prescription).durationSec / 60 : 0;
  return durationMin > Math.max(MIN_UNUSUAL_DURATION_MIN, 2 * plannedMin);
}

/** A clock that was left running must not give a set more time than the confirmed session. */
function limitSetDuration(set: DraftSet, durationMin: number, prescription: Prescription) {
  const setDurationMin = roundHalfUp((set.values.durationSec ?? 0) / 60);
  const wasLeftRunning =
    !set.typedFields.includes('durationSec') &&
    setDurationMin > durationMin &&
    isUnusualDuration(setDurationMin, prescription);
  return wasLeftRunning ? { ...set.values, durationSec: durationMin * 60 } : set.values;
}

function buildLoggedSets(
  draft: WorkoutDraft,
  exercise: Exercise,
  { durationMin, includesPendingSets }: FinishForm,
): LoggedSet[] {
  const { step, sets, isSkipped } = exercise;
  const { role } = getExerciseBlock(draft, exercise);
  const includedSets = includesPendingSets && !isSkipped ? sets : sets.filter(isSetCompleted);
  return includedSets.map((set) => ({
    movementId: step.movementId,
    movementName: step.movementName,
    isEndurance: step.kind === 'sets' ? undefined : true,
    isPreparatory: role === 'main' ? undefined : true,
    ...limitSetDuration(set, durationMin, draft.snapshot.prescription),
  }));
}

export function buildLogContent(draft: WorkoutDraft, form: FinishForm, nowMs: number): LogContent {
  const stopped = stopTimer(draft, nowMs);
  const sets = stopped.exercises.flatMap((exercise) => buildLoggedSets(stopped, exercise, form));
  return {
    ...draft.snapshot,
    title: draft.snapshot.prescription.title,
    durationMin: form.durationMin,
    sessionRpe: form.sessionRpe,
    notes: form.notes || undefined,
    sets: sets.slice(0, MAX_SETS_PER_LOG),
    clockResults: stopped.clockResults,
  };
}

/** True for a test that names a benchmark but, finished now, would not produce one. */
export function isTestResultMissing(
  draft: WorkoutDraft,
  includesPendingSets: boolean,
  nowMs: number,
): boolean {
  if (!draft.snapshot.prescription.benchmarkName) return false;
  const form = { durationMin: MAX_DURATION_MIN, sessionRpe: 1, includesPendingSets };
  return buildLogBenchmark(draft.logId, buildLogContent(draft, form, nowMs)) === null;
}
