import { vendorSchema } from '@muster/core/wearables/device-link';
import { getToday } from '@muster/test/athlete';
import { sendHttpRequest } from '@muster/test/http';
import { getFreePort } from '@muster/test/server';
import { createVendorTest } from '@muster/test/vendor-test';
import { waitForDueJobs } from '@muster/test/vendors';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { startServer } from '../server';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;
/** Keeps the first refresh in flight until the second instance needs a token too. */
const OVERLAP_LATENCY_MS = 150;

/** Starts a second instance on the same database and vendor stand-ins. */
async function startSecondInstance(server, overrides = {}) {
  const PORT = String(await getFreePort());
  const environment = { ...server.dependencies.environment, PORT, ...overrides };
  const instance = await startServer({ environment });
  onTestFinished(() => instance.stop());
  return { url: `http://127.0.0.1:${PORT}` };
}

function advanceClock(durationMs: number) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + durationMs });
  onTestFinished(() => vi.useRealTimers());
}

describe.each(vendorSchema.options)('%s tokens', (vendor) => {
  const test = createVendorTest(vendor);

  async function sendLinkRequest(method: string, url: string, athlete, body?: unknown) {
    const { accessToken } = await athlete.startSession();
    return sendHttpRequest(method, url, body, accessToken);
  }

  function pullToday({ url }, athlete) {
    const body = { since: getToday() };
    return sendLinkRequest('POST', `${url}/device-links/${vendor}/pulls`, athlete, body);
  }

  test('a link outlives several access tokens', async ({ server, athlete, standIn, account }) => {
    const accessTokens = new Set();

    for (let index = 0; index < 3; index += 1) {
      standIn.oauth.expireAccessToken(account);
      expect((await pullToday(server, athlete)).status).toBe(200);
      accessTokens.add(standIn.oauth.findTokens(account).accessToken);
    }

    expect(accessTokens.size).toBe(3);
  });

  test('two instances never use one refresh token twice', async ({
    server,
    athlete,
    standIn,
    account,
  }) => {
    const instances = [server, await startSecondInstance(server)];
    const expectedInvalidGrantCount = standIn.oauth.getInvalidGrantCount();
    standIn.oauth.expireAccessToken(account);
    standIn.setLatency(OVERLAP_LATENCY_MS);

    const replies = await Promise.all(instances.map((instance) => pullToday(instance, athlete)));

    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    expect(standIn.oauth.getInvalidGrantCount()).toBe(expectedInvalidGrantCount);
  });

  test('a refused refresh marks the link as revoked', async ({
    server,
    athlete,
    standIn,
    account,
    stored,
  }) => {
    standIn.oauth.revokeTokens(account);

    await pullToday(server, athlete);

    expect(await stored.getLink()).toMatchObject({ status: 'revoked' });
  });

  test('an outage during a refresh is an error, from which the link recovers', async ({
    server,
    athlete,
    standIn,
    account,
    stored,
  }) => {
    standIn.oauth.expireAccessToken(account);
    standIn.setOutage(/token/);
    await pullToday(server, athlete);
    expect(await stored.getLink()).toMatchObject({ status: 'error' });

    standIn.setOutage(null);
    await pullToday(server, athlete);

    expect(await stored.getLink()).toMatchObject({ status: 'connected' });
  });

  test('a wrong client secret does not revoke the link', async ({
    server,
    athlete,
    standIn,
    account,
    stored,
  }) => {
    const secretName = `${vendor.toUpperCase()}_CLIENT_SECRET`;
    const misconfiguredInstance = await startSecondInstance(server, { [secretName]: 'mistyped' });
    standIn.oauth.expireAccessToken(account);

    await pullToday(misconfiguredInstance, athlete);

    expect(await stored.getLink()).toMatchObject({ status: 'error' });
  });

  test('a grant whose access token has expired can still be revoked', async ({
    server,
    athlete,
    standIn,
    account,
  }) => {
    advanceClock(TWO_DAYS_MS);

    await sendLinkRequest('DELETE', `${server.url}/device-links/${vendor}`, athlete);
    await waitForDueJobs(server);

    expect(standIn.oauth.findTokens(account)).toBeUndefined();
  });
});
