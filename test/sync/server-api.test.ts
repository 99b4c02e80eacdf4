import { getMeEndpoint } from '@muster/core/accounts/endpoints';
import { serverApi } from '@muster/mobile/sync/server-api';
import { expect } from 'vitest';
import { test } from '../support/phone-test';

const { getMe } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query<unknown, void>({ query: () => (api) => api.request(getMeEndpoint, {}) }),
  }),
}).endpoints;

test('a query that failed offline is fetched again on reconnection', async ({ phone }) => {
  phone.emit('offline');
  expect(await phone.dispatch(getMe.initiate())).toMatchObject({ isError: true });

  phone.emit('online');

  await expect.poll(() => phone.select(getMe.select()).isSuccess, { timeout: 10_000 }).toBe(true);
});
