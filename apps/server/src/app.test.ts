import { test } from '@muster/test/api-test';
import { expect } from 'vitest';

test('a reply with personal data may not be cached', async ({ athlete }) => {
  const { headers } = await athlete.request('GET', '/me');

  expect(headers.get('Cache-Control')).toBe('no-store');
});

test('the API description lists every route', async ({ server, athlete }) => {
  const { paths } = (await athlete.request('GET', '/openapi.json')).body;

  // The description does not list itself.
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(server.routes.length - 1);
});
