import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { APPLE_CANCELLED_ERROR } from '@muster/core/accounts/apple-endpoints';
import { Hono, type MiddlewareHandler } from 'hono';
import { z } from 'zod';
import { CLIENT_ID, createAppleIssuer, type AppleIssuer } from './issuer';
import { renderConsentPage, renderFormPostPage } from './pages';

const consentSchema = z.object({ email: z.email(), decision: z.enum(['continue', 'cancel']) });
const clientSchema = z.object({ client_id: z.literal(CLIENT_ID), client_secret: z.string() });
const revocationSchema = z.object({ token: z.string() });

function createAppleApp(issuer: AppleIssuer, callbackUrl: string): Hono {
  const authorizationSchema = z.object({
    client_id: z.literal(CLIENT_ID),
    redirect_uri: z.literal(callbackUrl),
    response_type: z.literal('code id_token'),
    response_mode: z.literal('form_post'),
    state: z.string(),
    nonce: z.string(),
  });
  const tokenRequestSchema = z.object({
    grant_type: z.literal('authorization_code'),
    redirect_uri: z.literal(callbackUrl),
    code: z.string(),
  });

  const requireClient: MiddlewareHandler = async (context, next) => {
    const { client_secret } = clientSchema.parse(await context.req.parseBody());
    if (await issuer.isClientSecretValid(client_secret)) return next();
    return context.json({ error: 'invalid_client' }, 400);
  };

  return new Hono()
    .onError((_error, context) => context.json({ error: 'invalid_request' }, 400))
    .get('/auth/keys', async (context) => context.json(await issuer.getKeySet()))
    .get('/auth/authorize', (context) => context.html(renderConsentPage()))
    .post('/auth/authorize', async (context) => {
      const { state, nonce } = authorizationSchema.parse(context.req.query());
      const { email, decision } = consentSchema.parse(await context.req.parseBody());
      const result =
        decision === 'continue'
          ? await issuer.grantConsent(email, nonce)
          : { error: APPLE_CANCELLED_ERROR };
      return context.html(renderFormPostPage(callbackUrl, { ...result, state }));
    })
    .post('/auth/token', requireClient, async (context) => {
      const { code } = tokenRequestSchema.parse(await context.req.parseBody());
      const refreshToken = issuer.redeemCode(code);
      if (refreshToken === null) return context.json({ error: 'invalid_grant' }, 400);
      return context.json({ refresh_token: refreshToken });
    })
    .post('/auth/revoke', requireClient, async (context) => {
      issuer.revokeToken(revocationSchema.parse(await context.req.parseBody()).token);
      return context.body(null);
    });
}

/** Sign in with Apple on loopback. `callbackUrl` is its one registered return address. */
export async function startAppleStandIn(callbackUrl: string) {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const issuer = createAppleIssuer(
    `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
  );
  const handleRequest = getRequestListener(createAppleApp(issuer, callbackUrl).fetch);
  httpServer.on('request', (request, response) => void handleRequest(request, response));

  return {
    ...issuer,
    async stop() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
