import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { createAthlete, getToday } from '../support/athlete';
import { createInputArbitrary } from '../support/schema-arbitrary';

const REQUESTS_PER_ROUTE = 60;

const formatParameter = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value ?? null);

function createRequestArbitrary({ params, query, body }) {
  const createPart = (schema) => (schema ? createInputArbitrary(schema) : fc.constant(undefined));
  return fc.record({
    params: createPart(params),
    query: createPart(query),
    body:
      body === 'binary' ? fc.uint8Array() : createPart(body).map((value) => JSON.stringify(value)),
  });
}

async function sendGeneratedRequest(server, athlete, endpoint, { params, query, body }) {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(formatParameter(params?.[name])),
  );
  const search = new URLSearchParams(
    Object.entries(query ?? {}).map(([name, value]) => [name, formatParameter(value)]),
  );
  const response = await fetch(`${server.url}${path}?${search.toString()}`, {
    method: endpoint.method.toUpperCase(),
    headers: { Authorization: `Bearer ${athlete.session.accessToken}` },
    redirect: 'manual',
    body,
  });
  await response.arrayBuffer();
  return response.status;
}

test(
  'no route answers generated input with a server error',
  { timeout: 300_000 },
  async ({ server }) => {
    const endpoints = server.routes
      .map((route) => route.endpoint)
      .filter(({ params, query, body }) => params || query || body);

    for (const endpoint of endpoints) {
      const athlete = await createAthlete(server, { role: 'coach' });
      for (const request of fc.sample(createRequestArbitrary(endpoint), REQUESTS_PER_ROUTE)) {
        const description = `${endpoint.method} ${endpoint.path} ${JSON.stringify(request).slice(0, 400)}`;
        expect
          .soft(await sendGeneratedRequest(server, athlete, endpoint, request), description)
          .toBeLessThan(500);
      }
    }
  },
);

test('one bad item refuses a batch whole, and is named', async ({ athlete }) => {
  const date = getToday();
  const items = [
    { date, source: 'whoop', hrvMs: 60 },
    { date, source: 'manual', hrvMs: 900 },
  ];

  const reply = await athlete.request('PUT', '/metrics', { items });

  expect(reply.body.error.message).toBe('items[1].hrvMs: HRV must be from 1 to 400 ms.');
  expect((await athlete.request('GET', `/metrics?from=${date}&to=${date}`)).body.items).toEqual([]);
});

test('a body over the limit draws 413', async ({ athlete }) => {
  const reply = await athlete.request('PATCH', '/me', { displayName: 'x'.repeat(1024 * 1024) });

  expect(reply).toMatchObject({ status: 413, body: { error: { code: 'payload_too_large' } } });
});
