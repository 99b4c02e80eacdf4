import { createHmac, randomUUID } from 'node:crypto';
import { LOCAL_DATE_FORMAT } from '@muster/core/lib/dates';
import dayjs from 'dayjs';
import { Hono } from 'hono';
import { startLoopbackServer } from './loopback-server';
import { createOAuthProvider } from './oauth-provider';
import { createWhoopApi } from './whoop-api';
import { createWhoopRateLimiter } from './whoop-rate-limit';
import { createWhoopAccount, type WhoopAccount } from './whoop-records';

const MIN_STATE_LENGTH = 8;
/** WHOOP checks each scope when its data is read. The stand-in checks them all at consent. */
const READ_SCOPES = ['read:profile', 'read:cycles', 'read:recovery', 'read:sleep', 'read:workout'];

function hasScope({ scope = '' }: { scope?: string }, name: string): boolean {
  return scope.split(' ').includes(name);
}

export async function startWhoopStandIn(publicUrl: string) {
  const rateLimiter = createWhoopRateLimiter();
  const oauth = createOAuthProvider<WhoopAccount>({
    vendorName: 'WHOOP',
    authorizationPath: '/oauth/oauth2/auth',
    tokenPath: '/oauth/oauth2/token',
    redirectUri: `${publicUrl}/device-links/whoop/callback`,
    accessTokenLifetimeSec: 3600,
    isValidRequest: (query) =>
      (query.state ?? '').length >= MIN_STATE_LENGTH &&
      READ_SCOPES.every((name) => hasScope(query, name)),
    issuesRefreshToken: (params) => hasScope(params, 'offline'),
    createSampleAccount: () => createWhoopAccount(dayjs().format(LOCAL_DATE_FORMAT)),
  });
  const server = await startLoopbackServer(
    new Hono()
      .route('/', oauth.routes)
      .use('/developer/*', rateLimiter.middleware)
      .route('/developer/v2', createWhoopApi(oauth)),
  );

  function buildWebhookRequest(account: WhoopAccount, type: string, id: string) {
    const body = JSON.stringify({ user_id: account.id, id, type, trace_id: randomUUID() });
    const timestamp = String(Date.now());
    const hmac = createHmac('sha256', oauth.client.secret).update(timestamp + body);
    const headers = {
      'Content-Type': 'application/json',
      'X-WHOOP-Signature': hmac.digest('base64'),
      'X-WHOOP-Signature-Timestamp': timestamp,
    };
    return { method: 'POST', headers, body };
  }

  return {
    ...server,
    oauth,
    rateLimiter,
    buildWebhookRequest,
    sendWebhook: (account: WhoopAccount, type: string, id: string) =>
      fetch(`${publicUrl}/webhooks/whoop`, buildWebhookRequest(account, type, id)),
    environment: {
      WHOOP_CLIENT_ID: oauth.client.id,
      WHOOP_CLIENT_SECRET: oauth.client.secret,
      WHOOP_API_URL: server.url,
    },
  };
}
