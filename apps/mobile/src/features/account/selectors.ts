import { getAccessStatus, type AccessStatus } from '@muster/core/accounts/subscription';
import { getCompleteProfile } from '@muster/core/accounts/user';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../../store/app-slice';
import type { RootState } from '../../store/types';
import { selectUser } from '../../sync/selectors';
import { selectLastSyncAt } from '../../sync/status-slice';

export const selectAccessStatus = createSelector(
  [selectUser, selectToday, selectLastSyncAt],
  (user, today, lastSyncAt): AccessStatus => getAccessStatus(user, { today, lastSyncAt }),
);

/** Null until onboarding is complete. */
export const selectProfile = createSelector([selectUser], getCompleteProfile);

export const selectHasAccess = (state: RootState) => selectAccessStatus(state) === 'active';
export const selectIsOnboarded = (state: RootState) => selectProfile(state) !== null;
