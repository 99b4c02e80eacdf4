import type { Logger } from 'pino';
import { z } from 'zod';
import type { SyncResult } from '../connector';
import { hasVendorErrorCode } from '../vendor-http';
import type { GarminClient } from './client';
import { mapSummaries } from './mapping';
import { summaryTypeSchema, type GarminEvent, type SummaryType } from './schemas';

/** Type not enabled in the portal, range too old, no permission, duplicate, type not granted. */
const BACKFILL_REFUSALS = ['http_400', 'http_401', 'http_403', 'http_409', 'http_412'] as const;

const uploadTimeSchema = z.coerce.number().pipe(z.uint32().positive());

function getPermissionStatus(permissions: readonly string[]) {
  return permissions.includes('HEALTH_EXPORT') ? 'connected' : 'denied';
}

function getUploadEndMs(query: string): number {
  const parameter = new URLSearchParams(query).get('uploadEndTimeInSeconds');
  const uploadEndSec = uploadTimeSchema.safeParse(parameter).data;
  return uploadEndSec ? uploadEndSec * 1000 : Date.now();
}

export function createGarminSync(client: GarminClient, logger: Logger) {
  /** Garmin refuses polling. The check still notices a revocation and keeps the tokens fresh. */
  async function checkPermissions(accessToken: string): Promise<SyncResult> {
    return { status: getPermissionStatus(await client.fetchPermissions(accessToken)) };
  }

  /** A refusal of one type neither stops the other types nor says that the grant has ended. */
  async function requestBackfill(accessToken: string, summaryType: SummaryType) {
    try {
      await client.requestBackfill(accessToken, summaryType);
    } catch (err) {
      if (!hasVendorErrorCode(err, ...BACKFILL_REFUSALS)) throw err;
      logger.warn({ err, summaryType }, 'Garmin refused a backfill');
    }
  }

  async function backfill(accessToken: string): Promise<SyncResult> {
    const permissions = await client.fetchPermissions(accessToken);
    if (permissions.includes('HISTORICAL_DATA_EXPORT')) {
      for (const type of summaryTypeSchema.options) await requestBackfill(accessToken, type);
    }
    return { status: getPermissionStatus(permissions) };
  }

  /** Asks Garmin, because a delayed deregistration can arrive after the athlete has linked again. */
  function confirmDeregistration(accessToken: string): Promise<SyncResult> {
    return checkPermissions(accessToken).catch((error: unknown) => {
      if (hasVendorErrorCode(error, 'http_401', 'http_403')) return { status: 'revoked' };
      throw error;
    });
  }

  async function handleEvent(accessToken: string, event: GarminEvent): Promise<SyncResult> {
    switch (event.type) {
      case 'push':
        return { update: mapSummaries(event.summaries, event.receivedAtMs) };
      case 'ping': {
        const summaries = await client.fetchSummaries(accessToken, event.summaryType, event.query);
        return { update: mapSummaries(summaries, getUploadEndMs(event.query)) };
      }
      case 'permission_change':
        return backfill(accessToken);
      case 'deregistration':
        return confirmDeregistration(accessToken);
    }
  }

  return { checkPermissions, backfill, handleEvent };
}
