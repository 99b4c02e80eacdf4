import { listUnloggedOutings } from '@muster/core/wearables/outings';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../../store/app-slice';
import { createRecordsSelector, selectLogs } from '../../sync/selectors';

export const selectActivities = createRecordsSelector('activities');

export const selectUnloggedOutings = createSelector(
  [selectActivities, selectLogs, createRecordsSelector('activityDismissals'), selectToday],
  (activities, logs, dismissals, today) =>
    listUnloggedOutings({ activities, logs, dismissedIds: dismissals.map(({ id }) => id), today }),
);
