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

test('a preflight from another origin allows a write with a bearer token', async ({ server }) => {
  const { headers } = await fetch(`${server.url}/maxes`, {
    method: 'OPTIONS',
    headers: {
      Origin: 'http://localhost:8081',
      'Access-Control-Request-Method': 'PUT',
      'Access-Control-Request-Headers': 'authorization',
    },
  });

  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringContaining('PUT'),
    'access-control-allow-headers': 'authorization',
  });
});

test('another origin can read a refusal and its Retry-After header', async ({ server }) => {
  const { status, headers } = await fetch(`${server.url}/me`);

  expect(status).toBe(401);
  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'Retry-After',
  });
});
