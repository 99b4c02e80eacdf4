import { sortBy } from '@muster/core/lib/arrays';
import { getRetentionStart } from '@muster/core/sync/collections';
import { useState } from 'react';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { selectLogs, selectUser } from '../../sync/selectors';
import { useListOlderLogsInfiniteQuery } from './history-api';
import { mapFetchedLog, selectDeletedLogIds } from './selectors';

/** Every log, newest first: those on the phone, then older pages from the server on request. */
export function useHistory() {
  const localLogs = useAppSelector(selectLogs);
  const deletedIds = useAppSelector(selectDeletedLogIds);
  const today = useAppSelector(selectToday);
  const firstLogDate = useAppSelector((state) => selectUser(state).firstLogDate);
  const [isRequested, setIsRequested] = useState(false);

  const cacheStart = getRetentionStart('logs', today) ?? today;
  const hasOlderLogs = firstLogDate !== null && firstLogDate < cacheStart;
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListOlderLogsInfiniteQuery(cacheStart, {
      skip: !hasOlderLogs || (!isRequested && localLogs.length > 0),
    });

  const localIds = new Set(localLogs.map(({ id }) => id));
  const olderLogs = (data?.pages ?? [])
    .flatMap(({ items }) => items)
    .filter(({ id }) => !localIds.has(id) && !deletedIds.has(id))
    .map(mapFetchedLog);
  const hasMore = hasOlderLogs && (!data || hasNextPage);

  function loadMore() {
    if (!hasMore || isFetching) return;
    if (data) void fetchNextPage();
    else if (error) void refetch();
    else setIsRequested(true);
  }

  return {
    // An edited older log is on the phone, so the two lists can interleave.
    logs: sortBy([...olderLogs.toReversed(), ...localLogs], (log) => log.date).reverse(),
    hasMore,
    isFetching,
    errorMessage: isFetching ? undefined : error?.message,
    loadMore,
  };
}
