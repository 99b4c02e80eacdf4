import type { Clock } from '@muster/core/player/clock';
import { indexPreviousSets } from '@muster/core/player/previous-sets';
import type { WorkoutDraft } from '@muster/core/training/draft';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../../store/types';
import { selectDraft } from '../../sync/queue-slice';
import { selectLogs } from '../../sync/selectors';

export function selectHasDraft(state: RootState): boolean {
  return selectDraft(state) !== null;
}

/** For components that are mounted only while a workout is open. */
export function selectOpenDraft(state: RootState): WorkoutDraft {
  const draft = selectDraft(state);
  if (!draft) throw new Error('selectOpenDraft was called without a draft.');
  return draft;
}

export function selectClocks(state: RootState): Clock[] {
  const draft = selectDraft(state);
  return [draft?.restClock, draft?.timer?.clock].flatMap((clock) => clock ?? []);
}

export function haveClocksChanged(state: RootState, previousState: RootState): boolean {
  return !shallowEqual(selectClocks(state), selectClocks(previousState));
}

const selectPreviousSetIndex = createSelector([selectLogs], indexPreviousSets);

export function selectPreviousSets(state: RootState, movementId: string) {
  return selectPreviousSetIndex(state).get(movementId);
}
