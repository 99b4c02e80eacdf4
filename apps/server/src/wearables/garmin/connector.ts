import { z } from 'zod';
import { httpUrlSchema, parseOptionalGroup } from '../../lib/environment';
import type { Dependencies } from '../../lib/module';
import type { Connector } from '../connector';
import { createOAuthClient } from '../oauth';
import { createGarminClient } from './client';
import { eventSchema } from './schemas';
import { createGarminSync } from './updates';
import { createGarminWebhookRoute } from './webhook';

const garminSettingsSchema = z.object({
  GARMIN_CLIENT_ID: z.string(),
  GARMIN_CLIENT_SECRET: z.string(),
  GARMIN_WEBHOOK_SECRET: z
    .string()
    .regex(/^[\w-]{32,}$/, 'must have 32 or more letters, digits, hyphens or underscores'),
  GARMIN_API_URL: httpUrlSchema.default('https://apis.garmin.com/wellness-api/rest'),
  GARMIN_AUTHORIZATION_URL: httpUrlSchema.default('https://connect.garmin.com/oauth2Confirm'),
  GARMIN_TOKEN_URL: httpUrlSchema.default(
    'https://diauth.garmin.com/di-oauth2-service/oauth/token',
  ),
});

export function createGarminConnector({ environment, logger }: Dependencies): Connector | null {
  const settings = parseOptionalGroup(garminSettingsSchema, environment);
  if (!settings) return null;
  const client = createGarminClient(settings.GARMIN_API_URL);
  const sync = createGarminSync(client, logger);
  const webhook = { apiUrl: settings.GARMIN_API_URL, secret: settings.GARMIN_WEBHOOK_SECRET };

  return {
    vendor: 'garmin',
    oauth: createOAuthClient({
      authorizationUrl: settings.GARMIN_AUTHORIZATION_URL,
      tokenUrl: settings.GARMIN_TOKEN_URL,
      clientId: settings.GARMIN_CLIENT_ID,
      clientSecret: settings.GARMIN_CLIENT_SECRET,
      usesPkce: true,
    }),
    fetchVendorUserId: client.fetchUserId,
    revokeGrant: client.deleteRegistration,
    backfill: sync.backfill,
    catchUp: sync.checkPermissions,
    handleEvent: (accessToken, event) => sync.handleEvent(accessToken, eventSchema.parse(event)),
    createWebhookRoute: (enqueue) => createGarminWebhookRoute(webhook, enqueue),
  };
}
