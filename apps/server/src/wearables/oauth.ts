import { createHash } from 'node:crypto';
import { z } from 'zod';
import { VendorError, fetchFromVendor, parseResponse } from './vendor-http';

const REFRESH_MARGIN_SEC = 600;

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Shortly before `accessToken` expires. */
  refreshAtMs: z.number(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number().positive(),
});

const invalidGrantSchema = z.object({ error: z.literal('invalid_grant') });

interface OAuthOptions {
  authorizationUrl: string;
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
  usesPkce: boolean;
  authorizationParams?: Record<string, string>;
  refreshParams?: Record<string, string>;
}

interface FlowParams {
  redirectUri: string;
  codeVerifier: string;
}

export interface OAuthClient {
  buildAuthorizationUrl(state: string, flow: FlowParams): string;
  exchangeCode(code: string, flow: FlowParams): Promise<Tokens>;
  /** Invalidates `refreshToken`, so the result must be stored before it is used. */
  refreshTokens(refreshToken: string): Promise<Tokens>;
}

async function requestTokens(options: OAuthOptions, params: Record<string, string>) {
  const credentials = { client_id: options.clientId, client_secret: options.clientSecret };
  const body = new URLSearchParams({ ...params, ...credentials });
  const response = await fetchFromVendor(options.tokenUrl, { method: 'POST', body });

  if (response.status === 400 || response.status === 401) {
    // Any other refusal, such as a wrong client secret, says nothing about the athlete's grant.
    const refusal = invalidGrantSchema.safeParse(await response.json().catch(() => undefined));
    throw new VendorError(refusal.success ? 'invalid_grant' : `http_${response.status}`);
  }

  const reply = await parseResponse(response, tokenResponseSchema);
  const refreshInSec = Math.max(reply.expires_in - REFRESH_MARGIN_SEC, reply.expires_in / 2);
  return {
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token,
    refreshAtMs: Date.now() + refreshInSec * 1000,
  };
}

export function createOAuthClient(options: OAuthOptions): OAuthClient {
  return {
    buildAuthorizationUrl(state, { redirectUri, codeVerifier }) {
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: options.clientId,
        redirect_uri: redirectUri,
        state,
        ...options.authorizationParams,
        ...(options.usesPkce && {
          code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
          code_challenge_method: 'S256',
        }),
      });
      return `${options.authorizationUrl}?${query.toString()}`;
    },
    exchangeCode: (code, { redirectUri, codeVerifier }) =>
      requestTokens(options, {
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
        ...(options.usesPkce && { code_verifier: codeVerifier }),
      }),
    refreshTokens: (refreshToken) =>
      requestTokens(options, {
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
        ...options.refreshParams,
      }),
  };
}
