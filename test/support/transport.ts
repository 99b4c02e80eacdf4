/**
 * Routes the phone's requests whose "METHOD /path" starts with `prefix` through `handler`, which
 * receives a function that sends the real request. Returns a function that ends the interception.
 */
export function interceptRequests(phone, prefix: string, handler) {
  const originalFetch = phone.ports.fetch;
  phone.ports.fetch = (url, init) => {
    const isMatch = `${init.method} ${new URL(url).pathname}`.startsWith(prefix);
    const send = (overrides = {}) => originalFetch(url, { ...init, ...overrides });
    return isMatch ? handler(send, init) : send();
  };
  return () => {
    phone.ports.fetch = originalFetch;
  };
}

export async function dropReply(send) {
  await (await send()).text();
  throw new TypeError('Network request failed');
}

export function createErrorResponse(status: number, code: string, message = 'Refused') {
  return Response.json({ error: { code, message } }, { status });
}

/** Makes the server refuse the phone's current access token, as it does once the token expires. */
export function expireAccessToken(phone) {
  const authorization = `Bearer ${phone.session.services.api.getTokens().accessToken}`;
  interceptRequests(phone, '', (send, { headers }) =>
    headers.Authorization === authorization
      ? send({ headers: { ...headers, Authorization: 'Bearer expired' } })
      : send(),
  );
}
