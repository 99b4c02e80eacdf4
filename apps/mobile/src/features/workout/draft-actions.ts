import { createDraft } from '@muster/core/player/create-draft';
import { buildLogContent, type FinishForm } from '@muster/core/player/finish';
import type { WorkoutDraft } from '@muster/core/training/draft';
import { selectToday } from '../../store/app-slice';
import { draftChanged, selectDraft } from '../../sync/queue-slice';
import type { SaveThunk } from '../../sync/writes';
import type { DailyWorkout } from '../daily-workout/selectors';
import { saveLogWithBenchmark } from '../history/log-actions';

export type DraftChange = (draft: WorkoutDraft, nowMs: number) => WorkoutDraft;

function saveDraft(draft: WorkoutDraft | null): SaveThunk {
  return (dispatch, _getState, { persistState }) => {
    dispatch(draftChanged(draft));
    return persistState();
  };
}

/** Freezes `daily` into a draft. An open draft is left as it is. */
export function startWorkout(daily: DailyWorkout): SaveThunk {
  return (dispatch, getState, { ports, persistState }) => {
    if (selectDraft(getState())) return persistState();
    const snapshot = {
      date: selectToday(getState()),
      startedAt: ports.getCurrentTime().toISOString(),
      enrollmentId: daily.enrollment.id,
      plannedWorkoutId: daily.workout.id,
      score: daily.readiness.score,
      suggestedAdjustment: daily.suggestedAdjustment,
      adjustment: daily.adjustment,
      prescription: daily.prescriptions[daily.adjustment],
    };
    const planLabel = `${daily.program.title}, week ${daily.workout.week}`;
    return dispatch(saveDraft(createDraft({ logId: ports.createUuid(), planLabel, snapshot })));
  };
}

/** Applies `change` to the open draft and writes the result to disk. */
export function updateDraft(change: DraftChange): SaveThunk {
  return (dispatch, getState, { ports }) => {
    const draft = selectDraft(getState());
    return dispatch(saveDraft(draft && change(draft, ports.getCurrentTime().getTime())));
  };
}

/** Queueing the log clears the draft in the same write, so a second call finds nothing to finish. */
export function finishWorkout(form: FinishForm): SaveThunk {
  return (dispatch, getState, { ports, persistState }) => {
    const draft = selectDraft(getState());
    if (!draft) return persistState();
    const content = buildLogContent(draft, form, ports.getCurrentTime().getTime());
    return dispatch(saveLogWithBenchmark(draft.logId, content));
  };
}

export function discardWorkout(): SaveThunk {
  return saveDraft(null);
}
