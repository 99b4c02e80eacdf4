import { vendorAuthorizations, vendorGrants } from '@muster/db/schema/wearables';
import { createAthlete, getToday } from '@muster/test/athlete';
import { startTestServer } from '@muster/test/server';
import { createVendorTest } from '@muster/test/vendor-test';
import {
  answerConsent,
  completeLink,
  linkVendor,
  runWaitingJobs,
  waitForDueJobs,
} from '@muster/test/vendors';
import { describe, expect, onTestFinished } from 'vitest';

const test = createVendorTest('whoop');

describe('linking', () => {
  test("the vendor's callback returns to the app and links nothing by itself", async ({
    athlete,
    stored,
  }) => {
    const returnUrl = await answerConsent(athlete, 'whoop');

    expect(returnUrl.href).toMatch(/^muster:\/\/device-link\?state=.+&code=.+$/);
    expect(await stored.getLink()).toBeUndefined();
  });

  test('a refusal on the consent page returns to the app without a code', async ({ athlete }) => {
    const returnUrl = await answerConsent(athlete, 'whoop', { decision: 'deny' });

    expect([...returnUrl.searchParams.keys()]).toEqual(['state']);
  });

  test('only the athlete who began a link can complete it', async ({ server, athlete }) => {
    const returnUrl = await answerConsent(athlete, 'whoop');

    expect((await completeLink(await createAthlete(server), 'whoop', returnUrl)).status).toBe(404);
    expect((await completeLink(athlete, 'whoop', returnUrl)).status).toBe(204);
  });

  test('a state works once', async ({ athlete }) => {
    const returnUrl = await answerConsent(athlete, 'whoop');
    await completeLink(athlete, 'whoop', returnUrl);

    expect((await completeLink(athlete, 'whoop', returnUrl)).status).toBe(404);
  });

  test('an expired state is refused', async ({ server, athlete }) => {
    const returnUrl = await answerConsent(athlete, 'whoop');
    await server.db.update(vendorAuthorizations).set({ expiresAt: new Date(0) });

    const { body } = await completeLink(athlete, 'whoop', returnUrl);

    expect(body.error.message).toContain('This WHOOP sign-in has expired.');
  });

  test('a vendor outage during the code exchange is named', async ({ athlete, standIn }) => {
    const returnUrl = await answerConsent(athlete, 'whoop');
    standIn.setOutage(/token/);

    expect(await completeLink(athlete, 'whoop', returnUrl)).toMatchObject({
      status: 503,
      body: { error: { message: 'WHOOP is not answering. Try again later.' } },
    });
  });

  test('tokens are encrypted at rest', async ({ server, standIn, account }) => {
    const { accessToken, refreshToken } = standIn.oauth.findTokens(account);

    const storedText = JSON.stringify(await server.db.select().from(vendorGrants));

    expect(storedText).not.toContain(accessToken);
    expect(storedText).not.toContain(refreshToken);
  });

  test('linking a vendor account to a second athlete ends the first link', async ({
    server,
    account,
    stored,
  }) => {
    await linkVendor(server, await createAthlete(server), 'whoop', account);

    expect(await stored.getLink()).toMatchObject({ status: 'revoked' });
  });

  test('a lapsed subscriber cannot begin a link', async ({ server }) => {
    const lapsedAthlete = await createAthlete(server, { paidUntil: null });

    const path = '/device-links/whoop/authorizations';
    expect((await lapsedAthlete.request('POST', path, { platform: 'web' })).status).toBe(402);
  });

  test('a vendor without settings is reported as unavailable', async () => {
    const environment = { WHOOP_CLIENT_ID: '', WHOOP_CLIENT_SECRET: '', WHOOP_API_URL: '' };
    const server = await startTestServer({ environment });
    onTestFinished(() => server.stop());
    const athlete = await createAthlete(server);

    const { body } = await athlete.request('GET', '/device-links/whoop');

    expect(body).toEqual({ status: 'unavailable' });
  });
});

describe('disconnecting', () => {
  test('revokes the grant at the vendor', async ({ server, athlete, standIn, account }) => {
    await athlete.request('DELETE', '/device-links/whoop');
    await waitForDueJobs(server);

    expect(standIn.oauth.findTokens(account)).toBeUndefined();
  });

  test("deletes the link and keeps the source's data", async ({ server, athlete, stored }) => {
    await linkVendor(server, athlete, 'whoop');

    await athlete.request('DELETE', '/device-links/whoop');

    expect(await stored.getLink()).toBeUndefined();
    expect(await stored.getMetric()).toHaveProperty('hrvMs');
  });

  test('a delayed revocation spares a link that was made again', async ({
    server,
    athlete,
    standIn,
    account,
  }) => {
    standIn.setOutage(/user\/access/);
    await athlete.request('DELETE', '/device-links/whoop');
    await linkVendor(server, athlete, 'whoop', account);

    standIn.setOutage(null);
    await runWaitingJobs(server);

    expect(standIn.oauth.findTokens(account)).toBeDefined();
  });

  test('account deletion revokes the grant once an outage ends', async ({
    server,
    athlete,
    standIn,
    account,
  }) => {
    standIn.setOutage(/./);
    expect((await athlete.request('DELETE', '/me')).status).toBe(204);
    await waitForDueJobs(server);

    standIn.setOutage(null);
    await runWaitingJobs(server);

    expect(standIn.oauth.findTokens(account)).toBeUndefined();
  });

  test("deleting a source's data leaves other sources alone", async ({
    server,
    athlete,
    stored,
  }) => {
    await linkVendor(server, athlete, 'whoop');
    const manualMetric = { date: getToday(), source: 'manual', restingHr: 50 };
    await athlete.request('PUT', '/metrics', { items: [manualMetric] });

    await athlete.request('DELETE', '/sources/whoop/records');

    expect(await stored.listMetrics()).toMatchObject([manualMetric]);
    expect(await stored.listActivities()).toEqual([]);
  });
});
