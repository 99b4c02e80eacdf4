import { setTimeout as delay } from 'node:timers/promises';
import type { Vendor } from '@muster/core/wearables/device-link';
import { createGarminAccount } from '@muster/dev/server/vendors/garmin-summaries';
import { createWhoopAccount } from '@muster/dev/server/vendors/whoop-records';
import { listRecords } from '@muster/server/sync/records';
import { sql } from 'drizzle-orm';
import { getToday, type Athlete } from './athlete';
import type { TestServer } from './server';

const ACCOUNT_FACTORIES = { whoop: createWhoopAccount, garmin: createGarminAccount };
const POLL_INTERVAL_MS = 10;

export function createVendorAccount(vendor: Vendor) {
  return ACCOUNT_FACTORIES[vendor](getToday());
}

/** Resolves once no job is running or due. A failed job that awaits its retry is not due. */
export async function waitForDueJobs({ db }: TestServer) {
  const query = sql`select 1 from graphile_worker.jobs where run_at <= now() limit 1`;
  while ((await db.execute(query)).rowCount) await delay(POLL_INTERVAL_MS);
}

/** Makes every waiting job due, as the passing of time would, and waits for them. */
export async function runWaitingJobs(server: TestServer) {
  await server.db.execute(sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`);
  await waitForDueJobs(server);
}

async function getRedirectUrl(url: string, init?: RequestInit) {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  return response.headers.get('Location');
}

/** Begins a link, answers the vendor's consent page, and returns the URL that reopens the app. */
export async function answerConsent(
  athlete: Athlete,
  vendor: Vendor,
  form = { decision: 'allow' },
) {
  const path = `/device-links/${vendor}/authorizations`;
  const { body: flow } = await athlete.request('POST', path, { platform: 'native' });
  const consent = { method: 'POST', body: new URLSearchParams(form) };
  return new URL(await getRedirectUrl(await getRedirectUrl(flow.authorizationUrl, consent)));
}

export function completeLink(athlete: Athlete, vendor: Vendor, returnUrl: URL) {
  const body = Object.fromEntries(returnUrl.searchParams);
  return athlete.request('PUT', `/device-links/${vendor}`, body);
}

/** Links `account` through the whole OAuth flow, waits for its backfill, and returns it. */
export async function linkVendor(
  server: TestServer,
  athlete: Athlete,
  vendor: Vendor,
  account = createVendorAccount(vendor),
) {
  server.vendorStandIns[vendor].oauth.addAccount(account);
  const form = { decision: 'allow', accountId: String(account.id) };
  const { status } = await completeLink(
    athlete,
    vendor,
    await answerConsent(athlete, vendor, form),
  );
  if (status !== 204) throw new Error(`PUT /device-links/${vendor} answered ${status}.`);
  await waitForDueJobs(server);
  return account;
}

/** Reads what the server holds for `athlete` from one vendor. */
export function createVendorView({ db }: TestServer, athlete: Athlete, vendor: Vendor) {
  const findRecord = async (name, id: string) =>
    (await listRecords(db, athlete.id, name, { ids: [id] }))[0];
  return {
    getLink: () => findRecord('deviceLinks', vendor),
    getMetric: (date = getToday()) => findRecord('metrics', `${date}:${vendor}`),
    listMetrics: () => listRecords(db, athlete.id, 'metrics'),
    listActivities: () => listRecords(db, athlete.id, 'activities'),
  };
}
