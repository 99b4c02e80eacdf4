import { sortBy } from '@muster/core/lib/arrays';
import type { Feature, RootState } from '../../store/types';
import { changesPulled } from '../../sync/actions';
import { ignoreRequestError } from '../../sync/request-error';
import {
  catalogueSliceDefinition,
  fetchCatalogue,
  selectProgramSummaries,
} from './catalogue-slice';
import { selectActiveEnrollment, selectActivePlan, selectEnrollments } from './selectors';

const REFRESH_INTERVAL_MS = 60 * 60 * 1000;

/** The active program first. */
function listEnrolledProgramIds(state: RootState): string[] {
  const unfinished = selectEnrollments(state).filter(({ status }) => status !== 'completed');
  return sortBy(unfinished, ({ status }) => (status === 'active' ? 0 : 1)).map(
    ({ programId }) => programId,
  );
}

function isContentMissing(state: RootState): boolean {
  if (selectProgramSummaries(state).length === 0) return true;
  return selectActiveEnrollment(state) !== undefined && selectActivePlan(state) === null;
}

export const programsFeature: Feature = {
  slices: [catalogueSliceDefinition],
  start({ startListening, dispatch, getState, services: { ports } }) {
    let refreshedAtMs = Number.NEGATIVE_INFINITY;

    async function refreshCatalogue() {
      const state = getState();
      const nowMs = ports.getCurrentTime().getTime();
      const isFresh = Math.abs(nowMs - refreshedAtMs) < REFRESH_INTERVAL_MS;
      if (isFresh && !isContentMissing(state)) return;
      await dispatch(fetchCatalogue(listEnrolledProgramIds(state)));
      refreshedAtMs = nowMs;
    }

    startListening({
      actionCreator: changesPulled,
      async effect({ payload: { user } }) {
        if (user.subscriptionActive) await refreshCatalogue().catch(ignoreRequestError);
      },
    });
  },
};
