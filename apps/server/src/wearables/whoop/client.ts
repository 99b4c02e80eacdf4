import { z } from 'zod';
import {
  VendorError,
  VendorRateLimitError,
  assertSuccess,
  createBearerInit,
  fetchFromVendor,
  getRetryAfterSec,
  hasVendorErrorCode,
  parseResponse,
} from '../vendor-http';
import { profileSchema } from './schemas';

const PAGE_SIZE = 25;
/** Far more than 90 days need. It ends a list whose `next_token` never does. */
const MAX_PAGE_COUNT = 40;
/** Kept for athletes who are completing a link, which unlike a job cannot be postponed. */
const RESERVED_REQUEST_COUNT = 20;

interface TimeWindow {
  startMs: number;
  /** Defaults to now. */
  endMs?: number;
}

function buildListQuery({ startMs, endMs }: TimeWindow): URLSearchParams {
  return new URLSearchParams({
    limit: String(PAGE_SIZE),
    start: new Date(startMs).toISOString(),
    ...(endMs !== undefined && { end: new Date(endMs).toISOString() }),
  });
}

/** WHOOP counts the requests of all athletes and instances together, and reports what is left. */
function isQuotaLow({ status, headers }: Response): boolean {
  const remainingCount = Number(headers.get('X-RateLimit-Remaining') ?? Number.POSITIVE_INFINITY);
  return status === 429 || remainingCount <= RESERVED_REQUEST_COUNT;
}

export function createWhoopClient(baseUrl: string) {
  let pausedUntilMs = 0;

  async function sendUnthrottledRequest(accessToken: string, path: string, method?: string) {
    const url = `${baseUrl}/developer/v2${path}`;
    const response = await fetchFromVendor(url, createBearerInit(accessToken, method));
    if (isQuotaLow(response)) pausedUntilMs = Date.now() + getRetryAfterSec(response) * 1000;
    return response;
  }

  async function sendRequest(accessToken: string, path: string, method?: string) {
    const pauseMs = pausedUntilMs - Date.now();
    if (pauseMs > 0) throw new VendorRateLimitError(pauseMs / 1000);
    return sendUnthrottledRequest(accessToken, path, method);
  }

  async function fetchUserId(accessToken: string): Promise<string> {
    const response = await sendUnthrottledRequest(accessToken, '/user/profile/basic');
    const profile = await parseResponse(response, profileSchema);
    return String(profile.user_id);
  }

  async function getRecord<Item>(accessToken: string, path: string, schema: z.ZodType<Item>) {
    return parseResponse(await sendRequest(accessToken, path), schema);
  }

  /** Resolves to null if WHOOP has no such record. */
  function findRecord<Item>(accessToken: string, path: string, schema: z.ZodType<Item>) {
    return getRecord(accessToken, path, schema).catch((error: unknown) => {
      if (hasVendorErrorCode(error, 'http_404')) return null;
      throw error;
    });
  }

  async function listRecords<Item>(
    accessToken: string,
    path: string,
    schema: z.ZodType<Item>,
    window: TimeWindow,
  ): Promise<Item[]> {
    const pageSchema = z.object({ records: z.array(schema), next_token: z.string().nullish() });
    const query = buildListQuery(window);
    const records: Item[] = [];

    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
      const page = await getRecord(accessToken, `${path}?${query.toString()}`, pageSchema);
      records.push(...page.records);
      if (!page.next_token) return records;
      query.set('nextToken', page.next_token);
    }
    throw new VendorError('invalid_response');
  }

  async function revokeAccess(accessToken: string) {
    await assertSuccess(await sendRequest(accessToken, '/user/access', 'DELETE'));
  }

  return { fetchUserId, findRecord, listRecords, revokeAccess };
}

export type WhoopClient = ReturnType<typeof createWhoopClient>;
