import type { Endpoint, EndpointInput, EndpointOutput } from '@muster/core/api/endpoint';
import { errorBodySchema } from '@muster/core/api/errors';
import type { PlatformPorts } from '../ports/platform';
import { RequestError } from './request-error';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 120_000;

type Transport = Pick<PlatformPorts, 'apiUrl' | 'fetch'>;

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

interface RequestOptions {
  accessToken?: string;
  signal?: AbortSignal;
}

function buildPath({ path }: Endpoint, { params = {}, query = {} }: RequestParts): string {
  const pathname = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return pairs.length > 0 ? `${pathname}?${new URLSearchParams(pairs).toString()}` : pathname;
}

function buildInit(endpoint: Endpoint, { body }: RequestParts, accessToken?: string): RequestInit {
  const isBinary = endpoint.body === 'binary';
  return {
    method: endpoint.method.toUpperCase(),
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(endpoint.body && {
        'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
      }),
    },
    body: isBinary ? (body as BodyInit) : JSON.stringify(body),
  };
}

/** Throws unless the reply matches the contract: a captive portal also answers 200. */
async function parseResponse({ response: schema, statuses = [200] }: Endpoint, response: Response) {
  if (schema === undefined && response.status === 204) return undefined;

  const json: unknown = await response.json();
  if (typeof schema === 'object' && statuses.includes(response.status)) return schema.parse(json);
  const { error } = errorBodySchema.parse(json);
  throw new RequestError(response.status, error.code, error.message);
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new RequestError()));
  });
}

/** Sends one request with a deadline. Every failure is a `RequestError`. */
export async function sendRequest<E extends Endpoint>(
  transport: Transport,
  endpoint: E,
  input: EndpointInput<E>,
  { accessToken, signal }: RequestOptions = {},
): Promise<EndpointOutput<E>> {
  if (signal?.aborted) throw new RequestError();
  const parts = input as RequestParts;
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timeoutId = setTimeout(
    abort,
    endpoint.body === 'binary' ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  );
  signal?.addEventListener('abort', abort);

  let response: Response | undefined;
  async function fetchOutput() {
    response = await transport.fetch(transport.apiUrl + buildPath(endpoint, parts), {
      ...buildInit(endpoint, parts, accessToken),
      signal: controller.signal,
    });
    return (await parseResponse(endpoint, response)) as EndpointOutput<E>;
  }

  try {
    // On Android, `response.json()` never settles after a dropped connection, even when aborted.
    return await Promise.race([rejectOnAbort(controller.signal), fetchOutput()]);
  } catch (error) {
    throw error instanceof RequestError ? error : new RequestError(response?.status);
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', abort);
  }
}
