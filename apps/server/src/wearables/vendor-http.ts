import type { z } from 'zod';

const REQUEST_TIMEOUT_MS = 8000;
const DEFAULT_RETRY_AFTER_SEC = 60;

/** A failed exchange with a vendor. `code` is logged, and never holds a URL or a token. */
export class VendorError extends Error {
  constructor(
    readonly code: 'unreachable' | 'invalid_response' | 'invalid_grant' | `http_${number}`,
  ) {
    super(`Vendor request failed: ${code}.`);
  }
}

export class VendorRateLimitError extends VendorError {
  constructor(readonly retryAfterSec: number) {
    super('http_429');
  }
}

export function hasVendorErrorCode(error: unknown, ...codes: VendorError['code'][]): boolean {
  return error instanceof VendorError && codes.includes(error.code);
}

export function getRetryAfterSec({ headers }: Response): number {
  const header = headers.get('X-RateLimit-Reset') ?? headers.get('Retry-After');
  return Number(header) || DEFAULT_RETRY_AFTER_SEC;
}

/** Refuses redirects, which could carry a token to another origin. */
export async function fetchFromVendor(url: string, init: RequestInit): Promise<Response> {
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    return await fetch(url, { ...init, redirect: 'error', signal });
  } catch {
    throw new VendorError('unreachable');
  }
}

export function createBearerInit(accessToken: string, method = 'GET'): RequestInit {
  return { method, headers: { Authorization: `Bearer ${accessToken}` } };
}

export async function assertSuccess(response: Response): Promise<void> {
  if (response.ok) return;
  await response.body?.cancel();
  if (response.status === 429) throw new VendorRateLimitError(getRetryAfterSec(response));
  throw new VendorError(`http_${response.status}`);
}

export async function parseResponse<Output>(
  response: Response,
  schema: z.ZodType<Output>,
): Promise<Output> {
  await assertSuccess(response);
  const result = schema.safeParse(await response.json().catch(() => undefined));
  if (!result.success) throw new VendorError('invalid_response');
  return result.data;
}
