import { COLLECTION_NAMES, getCollection } from '@muster/core/sync/collections';
import { expect } from 'vitest';
import { NEW_PASSWORD } from '../support/accounts';
import { test } from '../support/api-test';
import { createAthlete, getToday } from '../support/athlete';
import { createImage } from '../support/chat';
import { sendHttpRequest } from '../support/http';
import { createLogVersion } from '../support/records';
import { listRoutes, resolveRoute } from '../support/routes';
import { createAthleteWithData, selectUserRows } from './user-rows';

const WRITABLE_COLLECTIONS = COLLECTION_NAMES.filter((name) => getCollection(name).writePath);
const getWriteRoute = (name) => `PUT ${getCollection(name).writePath}`;

const OPEN_WITHOUT_TOKEN = [
  'GET /health',
  'GET /openapi.json',
  'GET /content/:name',
  'GET /socket',
  'GET /auth/methods',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
  'POST /auth/reset/code',
  'POST /auth/reset',
  'GET /auth/apple/authorize',
  'POST /auth/apple/callback',
  'POST /auth/apple',
  'GET /device-links/:vendor/callback',
  'POST /webhooks/whoop',
  'POST /webhooks/garmin/:secret',
];

const OPEN_WITHOUT_SUBSCRIPTION = [
  ...OPEN_WITHOUT_TOKEN,
  ...WRITABLE_COLLECTIONS.map(getWriteRoute),
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'POST /me/password',
  'POST /me/verification/code',
  'POST /me/verification',
  'POST /me/purchases',
  'GET /me/export',
  'GET /me/export/logs',
  'GET /changes',
  'GET /metrics',
  'GET /logs',
  'GET /logs/:id',
  'PUT /logs/:id',
  'GET /log-summaries',
  'GET /meal-days/:date',
  'DELETE /device-links/:vendor',
  'DELETE /sources/:source/records',
];

function callRoute(server, route: string, caller, { body, ...input } = {}) {
  const { method, url } = resolveRoute(server, route, input);
  return sendHttpRequest(method, url, body, caller?.session.accessToken);
}

/** A valid input for each route that needs one, naming the owner's resources wherever it can. */
async function createInputsByRoute(owner, ownerRows) {
  const today = getToday();
  const dateRange = { query: { from: today, to: today } };
  const log = { params: { id: owner.logId } };
  const team = { params: { id: owner.team.id } };
  const vendor = { params: { vendor: 'whoop' } };
  const deletions = WRITABLE_COLLECTIONS.map((name) => {
    const records = ownerRows.records.filter(({ collection }) => collection === name);
    return [getWriteRoute(name), { body: { items: [], deletedIds: records.map(({ id }) => id) } }];
  });

  return {
    ...Object.fromEntries(deletions),
    'PATCH /me': { body: { id: owner.id, displayName: 'Other Athlete' } },
    'POST /me/password': { body: { currentPassword: owner.password, newPassword: NEW_PASSWORD } },
    'POST /me/verification': { body: { code: '00000000' } },
    'POST /me/purchases': { body: { receipt: owner.receipt } },
    'GET /changes': { query: { cursor: 0, epoch: ownerRows.users[0].epoch, today } },
    'GET /metrics': dateRange,
    'GET /readiness': dateRange,
    'GET /logs': dateRange,
    'GET /logs/:id': log,
    'PUT /logs/:id': { ...log, body: createLogVersion() },
    'GET /log-summaries': { query: { beforeDate: '2099-01-01' } },
    'GET /meal-days/:date': { params: { date: today } },
    'GET /device-links/:vendor': vendor,
    'PUT /device-links/:vendor': { ...vendor, body: { state: 'state', code: 'code' } },
    'DELETE /device-links/:vendor': vendor,
    'POST /device-links/:vendor/authorizations': { ...vendor, body: { platform: 'native' } },
    'POST /device-links/:vendor/pulls': { ...vendor, body: { since: today } },
    'DELETE /sources/:source/records': { params: { source: 'whoop' } },
    'POST /rooms': { body: { name: 'Other Team' } },
    'POST /memberships': { body: { joinCode: 'AAAAAAAA' } },
    'POST /direct-rooms': { body: { userId: owner.id } },
    'GET /rooms/:id/members': team,
    'GET /rooms/:id/messages': team,
    'GET /rooms/:id/changes': { ...team, query: { after: 0 } },
    'DELETE /rooms/:id/membership': team,
    'POST /rooms/:id/join-code': team,
    'DELETE /rooms/:id/join-code': team,
    'PUT /rooms/:id/block': { params: owner.directRoom, body: { isPeerBlocked: true } },
    'GET /search': { query: { q: 'Private' } },
    'POST /media': { query: { id: owner.photo.id }, body: await createImage().png().toBuffer() },
    'GET /media/:id': { params: owner.photo },
  };
}

const walkTest = test.extend({
  /** The replies of every signed-in route to a subscribed coach who shares no team with `owner`. */
  walk: [
    async ({ server }, provide) => {
      const owner = await createAthleteWithData(server);
      const initialRows = await selectUserRows(server, owner.id);
      const inputsByRoute = await createInputsByRoute(owner, initialRows);
      const replies = [];
      for (const route of listRoutes(server).filter((name) => !OPEN_WITHOUT_TOKEN.includes(name))) {
        const stranger = await createAthlete(server, { role: 'coach' });
        replies.push({
          route,
          ...(await callRoute(server, route, stranger, inputsByRoute[route])),
        });
      }
      await provide({ owner, initialRows, replies });
    },
    { scope: 'file' },
  ],
});

test('without a token, every route that is not listed as open answers 401', async ({ server }) => {
  for (const route of listRoutes(server).filter((name) => !OPEN_WITHOUT_TOKEN.includes(name))) {
    expect.soft((await callRoute(server, route)).status, route).toBe(401);
  }
});

test('a lapsed athlete gets 402 from exactly the routes that are not listed', async ({
  server,
}) => {
  const openRoutes = [];
  for (const route of listRoutes(server)) {
    const lapsedAthlete = await createAthlete(server, { paidUntil: new Date(0) });
    const { status } = await callRoute(server, route, lapsedAthlete);
    if (status !== 402) openRoutes.push(route);
  }

  expect(new Set(openRoutes)).toEqual(new Set(OPEN_WITHOUT_SUBSCRIPTION));
});

walkTest("another athlete's requests are valid enough to reach every handler", ({ walk }) => {
  expect(walk.replies.filter(({ status }) => status === 400 || status >= 500)).toEqual([]);
});

walkTest("another athlete's requests change none of the owner's rows", async ({ server, walk }) => {
  expect(await selectUserRows(server, walk.owner.id)).toEqual(walk.initialRows);
});

walkTest("no reply to another athlete holds the owner's data", ({ walk: { owner, replies } }) => {
  for (const { route, body } of replies) {
    for (const text of [
      owner.id,
      owner.email,
      owner.privateText,
      owner.team.id,
      String(owner.hrvMs),
    ]) {
      expect.soft(JSON.stringify(body), route).not.toContain(text);
    }
  }
});

walkTest("the owner's rooms, log and photo do not exist for another athlete", ({ walk }) => {
  const isLookupById = ({ route }) => /^(GET .*|\w+ \/rooms)\/:id/.test(route);

  for (const { route, status } of walk.replies.filter(isLookupById)) {
    expect.soft(status, route).toBe(404);
  }
});
