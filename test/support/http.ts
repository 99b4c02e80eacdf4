/** Sends JSON, or raw bytes for a `Uint8Array`, and returns the parsed reply. */
export async function sendHttpRequest(
  method: string,
  url: string,
  body?: unknown,
  accessToken?: string,
) {
  const isBinary = body instanceof Uint8Array;
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    ...(body !== undefined && { body: isBinary ? body : JSON.stringify(body) }),
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: JSON.parse(text || 'null') };
}
