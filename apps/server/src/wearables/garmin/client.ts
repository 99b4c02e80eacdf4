import { z } from 'zod';
import { assertSuccess, createBearerInit, fetchFromVendor, parseResponse } from '../vendor-http';
import { summariesSchema, type Summaries, type SummaryType } from './schemas';

/** Garmin may refuse a backfill that reaches back more than 30 days. */
const BACKFILL_SEC = 29 * 24 * 3600;

const userSchema = z.object({ userId: z.string() });
const permissionListSchema = z.array(z.string());
const permissionsSchema = z.union([
  permissionListSchema,
  z.object({ permissions: permissionListSchema }).transform(({ permissions }) => permissions),
]);

export function createGarminClient(baseUrl: string) {
  function sendRequest(accessToken: string, path: string, method?: string) {
    return fetchFromVendor(baseUrl + path, createBearerInit(accessToken, method));
  }

  async function fetchUserId(accessToken: string): Promise<string> {
    const { userId } = await parseResponse(await sendRequest(accessToken, '/user/id'), userSchema);
    return userId;
  }

  async function fetchPermissions(accessToken: string): Promise<string[]> {
    return parseResponse(await sendRequest(accessToken, '/user/permissions'), permissionsSchema);
  }

  /** `query` comes from a ping's callback URL. Without its pull token Garmin refuses the read. */
  async function fetchSummaries(
    accessToken: string,
    type: SummaryType,
    query: string,
  ): Promise<Summaries> {
    const response = await sendRequest(accessToken, `/${type}?${query}`);
    return summariesSchema.parse({ [type]: await parseResponse(response, z.array(z.unknown())) });
  }

  /** The records arrive later, through the webhook. */
  async function requestBackfill(accessToken: string, type: SummaryType): Promise<void> {
    const nowSec = Math.floor(Date.now() / 1000);
    const query = new URLSearchParams({
      summaryStartTimeInSeconds: String(nowSec - BACKFILL_SEC),
      summaryEndTimeInSeconds: String(nowSec),
    });
    await assertSuccess(await sendRequest(accessToken, `/backfill/${type}?${query.toString()}`));
  }

  async function deleteRegistration(accessToken: string): Promise<void> {
    await assertSuccess(await sendRequest(accessToken, '/user/registration', 'DELETE'));
  }

  return { fetchUserId, fetchPermissions, fetchSummaries, requestBackfill, deleteRegistration };
}

export type GarminClient = ReturnType<typeof createGarminClient>;
