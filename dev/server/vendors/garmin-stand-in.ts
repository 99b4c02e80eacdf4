import { randomUUID } from 'node:crypto';
import { groupBy } from '@muster/core/lib/arrays';
import { LOCAL_DATE_FORMAT } from '@muster/core/lib/dates';
import dayjs from 'dayjs';
import { Hono } from 'hono';
import { createGarminApi, type Upload } from './garmin-api';
import { createGarminAccount, type GarminAccount } from './garmin-summaries';
import { startLoopbackServer } from './loopback-server';
import { createOAuthProvider } from './oauth-provider';

const API_PATH = '/wellness-api/rest';
const AUTHORIZATION_PATH = '/oauth2Confirm';
const TOKEN_PATH = '/di-oauth2-service/oauth/token';

export async function startGarminStandIn(publicUrl: string) {
  const webhookSecret = randomUUID();
  const enabledTypes = new Set(['dailies', 'sleeps', 'hrv', 'activities']);
  const uploadsByPullToken = new Map<string, Upload>();
  const oauth = createOAuthProvider<GarminAccount>({
    vendorName: 'Garmin',
    authorizationPath: AUTHORIZATION_PATH,
    tokenPath: TOKEN_PATH,
    redirectUri: `${publicUrl}/device-links/garmin/callback`,
    accessTokenLifetimeSec: 86_400,
    isValidRequest: (query) =>
      query.code_challenge !== undefined && query.code_challenge_method === 'S256',
    issuesRefreshToken: () => true,
    createSampleAccount: () => createGarminAccount(dayjs().format(LOCAL_DATE_FORMAT)),
  });
  const api = createGarminApi({
    oauth,
    enabledTypes,
    uploadsByPullToken,
    deliverBackfill: sendPing,
  });
  const server = await startLoopbackServer(
    new Hono().route('/', oauth.routes).route(API_PATH, api),
  );

  function sendNotification(body: object): Promise<Response> {
    return fetch(`${publicUrl}/webhooks/garmin/${webhookSecret}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  function createPingItem(upload: Upload) {
    const { account, type, uploadedAtSec = dayjs().unix() } = upload;
    const token = randomUUID();
    uploadsByPullToken.set(token, upload);
    const query = new URLSearchParams({
      uploadStartTimeInSeconds: String(uploadedAtSec - 60),
      uploadEndTimeInSeconds: String(uploadedAtSec),
      token,
    });
    const callbackURL = `${server.url}${API_PATH}/${type}?${query.toString()}`;
    return { userId: account.id, callbackURL };
  }

  /** Sends one notification that announces all of `uploads`. */
  function sendPing(...uploads: Upload[]): Promise<Response> {
    const entries = [...groupBy(uploads, (upload) => upload.type)].map(([type, typeUploads]) => [
      type,
      typeUploads.map(createPingItem),
    ]);
    return sendNotification(Object.fromEntries(entries));
  }

  return {
    ...server,
    oauth,
    enabledTypes,
    sendNotification,
    sendPing,
    environment: {
      GARMIN_CLIENT_ID: oauth.client.id,
      GARMIN_CLIENT_SECRET: oauth.client.secret,
      GARMIN_WEBHOOK_SECRET: webhookSecret,
      GARMIN_API_URL: server.url + API_PATH,
      GARMIN_AUTHORIZATION_URL: server.url + AUTHORIZATION_PATH,
      GARMIN_TOKEN_URL: server.url + TOKEN_PATH,
    },
  };
}
