import { getSignInMethodsEndpoint } from '@muster/core/accounts/apple-endpoints';
import { afterEach, expect, test, vi } from 'vitest';
import { sendRequest } from './http';
import { RequestError } from './request-error';

afterEach(() => vi.useRealTimers());

test('a response body that ignores the abort signal still times out', async () => {
  vi.useFakeTimers();
  const transport = { apiUrl: '', fetch: async () => new Response(new ReadableStream()) };

  const result = sendRequest(transport, getSignInMethodsEndpoint, {}).catch((error) => error);
  await vi.runAllTimersAsync();

  expect(await result).toBeInstanceOf(RequestError);
});
