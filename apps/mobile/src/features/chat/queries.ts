import {
  SEARCH_PAGE_SIZE,
  listMembersEndpoint,
  listTeammatesEndpoint,
  searchMessagesEndpoint,
} from '@muster/core/chat/endpoints';
import type { Message } from '@muster/core/chat/message';
import type { Person } from '@muster/core/chat/room';
import { serverApi } from '../../sync/server-api';

export const { useListMembersQuery, useListTeammatesQuery, useSearchMessagesInfiniteQuery } =
  serverApi.injectEndpoints({
    endpoints: (build) => ({
      // `memberIds` is part of the cache key, so that a change of members fetches the list again.
      listMembers: build.query<{ items: Person[] }, { id: string; memberIds?: string[] }>({
        query:
          ({ id }) =>
          (api) =>
            api.request(listMembersEndpoint, { params: { id } }),
      }),
      listTeammates: build.query<{ items: Person[] }, void>({
        query: () => (api) => api.request(listTeammatesEndpoint, {}),
      }),
      searchMessages: build.infiniteQuery<{ items: Message[] }, string, { beforeId?: string }>({
        // Cached results could show a message that has since been deleted.
        keepUnusedDataFor: 0,
        infiniteQueryOptions: {
          initialPageParam: {},
          getNextPageParam: ({ items }) =>
            items.length < SEARCH_PAGE_SIZE ? undefined : { beforeId: items.at(-1)?.id },
        },
        query:
          ({ queryArg, pageParam }) =>
          (api) =>
            api.request(searchMessagesEndpoint, { query: { q: queryArg, ...pageParam } }),
      }),
    }),
  });
