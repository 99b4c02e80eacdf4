import type { ApiClient } from '@muster/core/api/endpoint';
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

interface PageCursor {
  beforeDate: LocalDate;
  beforeId?: string;
}

interface LogPage {
  items: LogRecord[];
  nextCursor: PageCursor | undefined;
}

async function fetchLogPage(api: ApiClient, cursor: PageCursor): Promise<LogPage> {
  const { items } = await api.request(listLogSummariesEndpoint, { query: cursor });
  const lastLog = items[LOG_PAGE_SIZE - 1];
  return { items, nextCursor: lastLog && { beforeDate: lastLog.date, beforeId: lastLog.id } };
}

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
    listOlderLogs: build.infiniteQuery<LogPage, LocalDate, PageCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query:
        ({ queryArg, pageParam }) =>
        (api) =>
          fetchLogPage(api, pageParam ?? { beforeDate: queryArg }),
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
