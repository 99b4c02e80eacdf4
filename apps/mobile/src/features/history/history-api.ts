import type { LocalDate } from '@muster/core/lib/dates';
import {
  LOG_PAGE_SIZE,
  getLogEndpoint,
  listLogSummariesEndpoint,
} from '@muster/core/training/endpoints';
import type { DetailedLogRecord, LogRecord } from '@muster/core/training/log-record';
import type { AppThunk } from '../../store/types';
import { hasErrorCode } from '../../sync/request-error';
import { serverApi } from '../../sync/server-api';

type PageCursor = { beforeDate: LocalDate; beforeId: string } | null;

const historyApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** Null when the log does not exist. */
    getLog: build.query<DetailedLogRecord | null, string>({
      // A stale copy would be edited into a conflict with its own successor.
      keepUnusedDataFor: 0,
      query: (id) => (api) =>
        api.request(getLogEndpoint, { params: { id } }).catch((error: unknown) => {
          if (hasErrorCode(error, 'not_found')) return null;
          throw error;
        }),
    }),
    /** The logs dated before the argument, newest first. */
    listOlderLogs: build.infiniteQuery<{ items: LogRecord[] }, LocalDate, PageCursor>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam({ items }) {
          const lastLog = items[LOG_PAGE_SIZE - 1];
          return lastLog && { beforeDate: lastLog.date, beforeId: lastLog.id };
        },
      },
      query:
        ({ queryArg, pageParam }) =>
        (api) =>
          api.request(listLogSummariesEndpoint, { query: pageParam ?? { beforeDate: queryArg } }),
    }),
  }),
});

export const { useGetLogQuery, useListOlderLogsInfiniteQuery } = historyApi;

/** Takes a deleted log out of the pages that were fetched before its deletion. */
export function removeOlderLog(logId: string): AppThunk {
  return (dispatch, getState) => {
    for (const date of historyApi.util.selectCachedArgsForQuery(getState(), 'listOlderLogs')) {
      dispatch(
        historyApi.util.updateQueryData('listOlderLogs', date, ({ pages }) => {
          for (const page of pages) page.items = page.items.filter(({ id }) => id !== logId);
        }),
      );
    }
  };
}
