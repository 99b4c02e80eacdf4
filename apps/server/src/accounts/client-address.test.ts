import { Hono } from 'hono';
import { expect, test } from 'vitest';
import { getClientAddress } from './client-address';

const PEER_ADDRESS = '192.0.2.1';

/** Calls a Hono app in process, with the bindings that its Node adapter would supply. */
async function resolveAddress(trustedProxyCount: number, forwardedFor?: string) {
  const app = new Hono().get('/', (context) =>
    context.text(getClientAddress(context, trustedProxyCount)),
  );
  const headers = forwardedFor ? { 'X-Forwarded-For': forwardedFor } : {};
  const bindings = { incoming: { socket: { remoteAddress: PEER_ADDRESS } } };
  return (await app.request('/', { headers }, bindings)).text();
}

test('without a trusted proxy, X-Forwarded-For is ignored', async () => {
  expect(await resolveAddress(0, '198.51.100.7')).toBe(PEER_ADDRESS);
});

test.for([
  [1, '203.0.113.3'],
  [2, '203.0.113.2'],
])(
  'behind %i proxies, the entry of the outermost one counts',
  async ([proxyCount, expectedAddress]) => {
    expect(await resolveAddress(proxyCount, '203.0.113.1, 203.0.113.2, 203.0.113.3')).toBe(
      expectedAddress,
    );
  },
);

test('a request that bypassed the proxy counts as its peer', async () => {
  expect(await resolveAddress(1)).toBe(PEER_ADDRESS);
});

test.for(['2001:db8::1', '2001:db8:0:0:a:b:c:d'])('%s counts as its /64', async (address) => {
  expect(await resolveAddress(1, address)).toBe('2001:db8:0:0');
});

test('an IPv4-mapped address counts as IPv4', async () => {
  expect(await resolveAddress(1, '::ffff:198.51.100.7')).toBe('198.51.100.7');
});
