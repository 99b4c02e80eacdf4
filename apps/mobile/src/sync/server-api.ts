import type { ApiClient } from '@muster/core/api/endpoint';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Services } from '../store/types';
import { getErrorMessage } from './request-error';

type Request = (api: ApiClient) => Promise<unknown>;

const baseQuery: BaseQueryFn<Request, unknown, { message: string }> = async (
  request,
  { extra },
) => {
  try {
    return { data: await request((extra as Services).api) };
  } catch (error) {
    return { error: { message: getErrorMessage(error) } };
  }
};

/** For reads that need a connection and are not stored. Features add to it with `injectEndpoints`. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

declare module '../store/types' {
  interface RootState {
    serverApi: ReturnType<typeof serverApi.reducer>;
  }
}
