import { randomUUID } from 'node:crypto';
import { hashSha256 } from '@muster/server/lib/crypto';
import { postAuth } from './accounts';
import type { TestServer } from './server';

export function requestAuthorization(server: { url: string }, query: Record<string, string> = {}) {
  const parameters = new URLSearchParams({
    redirect_uri: 'muster://sign-in-return',
    state: 'app-state',
    nonce: hashSha256(randomUUID()),
    ...query,
  });
  return fetch(`${server.url}/auth/apple/authorize?${parameters.toString()}`, {
    redirect: 'manual',
  });
}

export function postCallback(server: TestServer, fields: Record<string, string>) {
  const body = new URLSearchParams(fields);
  return fetch(`${server.url}/auth/apple/callback`, { method: 'POST', body, redirect: 'manual' });
}

/** The parameters in the fragment or query of a redirect. */
export function getRedirectParameters(response: Response) {
  const { hash, search } = new URL(response.headers.get('Location'));
  return Object.fromEntries(new URLSearchParams((hash || search).slice(1)));
}

/** Goes through the relay as a browser would, and returns what the app then holds. */
export async function authorizeWithApple(
  server: TestServer,
  email: string,
  nonceSecret = randomUUID(),
) {
  const redirect = await requestAuthorization(server, { nonce: hashSha256(nonceSecret) });
  const { state, nonce } = getRedirectParameters(redirect);
  const grant = await server.accountStandIns.apple.grantConsent(email, nonce);
  const callback = await postCallback(server, { ...grant, state });
  return { identityToken: getRedirectParameters(callback).id_token, nonceSecret };
}

export async function signInWithApple(server: TestServer, email: string) {
  return postAuth(server, 'apple', await authorizeWithApple(server, email));
}
