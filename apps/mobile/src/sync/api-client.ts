import { refreshEndpoint } from '@muster/core/accounts/endpoints';
import type { ApiClient, Endpoint, EndpointInput } from '@muster/core/api/endpoint';
import type { PlatformPorts } from '../ports/platform';
import { sendRequest } from './http';
import { RequestError, hasErrorCode } from './request-error';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SessionApiClient extends ApiClient {
  getTokens(): Tokens;
  /** Concurrent callers share one attempt. Does nothing if `staleAccessToken` was already replaced. */
  refreshTokens(staleAccessToken: string): Promise<void>;
}

interface ApiClientOptions {
  ports: Pick<PlatformPorts, 'apiUrl' | 'fetch'>;
  tokens: Tokens;
  signal: AbortSignal;
  saveTokens: (tokens: Tokens) => Promise<void>;
  onSessionRefused: (reason: 'expired' | 'account_deleted') => void;
  onSubscriptionRequired: () => void;
}

export function createApiClient(options: ApiClientOptions): SessionApiClient {
  const { ports, signal } = options;
  let { tokens } = options;
  let pendingRefresh: Promise<void> | null = null;

  async function send<E extends Endpoint>(endpoint: E, input: EndpointInput<E>) {
    try {
      const output = await sendRequest(ports, endpoint, input, { ...tokens, signal });
      // A reply that arrives after sign-out must not reach storage.
      if (signal.aborted) throw new RequestError();
      return output;
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted')) options.onSessionRefused('account_deleted');
      if (hasErrorCode(error, 'subscription_required')) options.onSubscriptionRequired();
      throw error;
    }
  }

  async function rotateTokens() {
    try {
      const body = { refreshToken: tokens.refreshToken };
      const { accessToken, refreshToken } = await send(refreshEndpoint, { body });
      // Saved first, because using the new refresh token retires the stored one.
      await options.saveTokens({ accessToken, refreshToken });
      tokens = { accessToken, refreshToken };
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) options.onSessionRefused('expired');
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function refreshTokens(staleAccessToken: string) {
    if (staleAccessToken !== tokens.accessToken) return;
    pendingRefresh ??= rotateTokens();
    await pendingRefresh;
  }

  return {
    getTokens: () => tokens,
    refreshTokens,
    async request(endpoint, input) {
      const { accessToken } = tokens;
      try {
        return await send(endpoint, input);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthenticated')) throw error;
        await refreshTokens(accessToken);
        return send(endpoint, input);
      }
    },
  };
}
