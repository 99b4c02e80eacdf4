import { addDays, type LocalDate } from '@muster/core/lib/dates';
import { z } from 'zod';
import { httpUrlSchema, parseOptionalGroup } from '../../lib/environment';
import type { Dependencies } from '../../lib/module';
import type { Connector } from '../connector';
import { createOAuthClient } from '../oauth';
import { getDateAtOffset } from '../vendor-dates';
import { createWhoopClient } from './client';
import { eventSchema } from './schemas';
import { fetchDays, fetchEventRecord } from './updates';
import { createWhoopWebhookRoute } from './webhook';

const BACKFILL_DAYS = 90;
/** Without `offline`, WHOOP issues no refresh token. */
const SCOPES = 'offline read:profile read:cycles read:recovery read:sleep read:workout';

const whoopSettingsSchema = z.object({
  WHOOP_CLIENT_ID: z.string(),
  WHOOP_CLIENT_SECRET: z.string(),
  WHOOP_API_URL: httpUrlSchema.default('https://api.prod.whoop.com'),
});

function getBackfillStart(): LocalDate {
  return addDays(getDateAtOffset(Date.now(), 0), -BACKFILL_DAYS);
}

export function createWhoopConnector({ environment }: Dependencies): Connector | null {
  const settings = parseOptionalGroup(whoopSettingsSchema, environment);
  if (!settings) return null;
  const client = createWhoopClient(settings.WHOOP_API_URL);

  return {
    vendor: 'whoop',
    oauth: createOAuthClient({
      authorizationUrl: `${settings.WHOOP_API_URL}/oauth/oauth2/auth`,
      tokenUrl: `${settings.WHOOP_API_URL}/oauth/oauth2/token`,
      clientId: settings.WHOOP_CLIENT_ID,
      clientSecret: settings.WHOOP_CLIENT_SECRET,
      usesPkce: false,
      authorizationParams: { scope: SCOPES },
      refreshParams: { scope: 'offline' },
    }),
    fetchVendorUserId: client.fetchUserId,
    revokeGrant: client.revokeAccess,
    async backfill(accessToken) {
      return { update: await fetchDays(client, accessToken, getBackfillStart()) };
    },
    async catchUp(accessToken, since) {
      const earliestDate = getBackfillStart();
      const startDate = since > earliestDate ? since : earliestDate;
      return { update: await fetchDays(client, accessToken, startDate) };
    },
    async handleEvent(accessToken, event) {
      return { update: await fetchEventRecord(client, accessToken, eventSchema.parse(event)) };
    },
    createWebhookRoute: (enqueue) => createWhoopWebhookRoute(settings.WHOOP_CLIENT_SECRET, enqueue),
  };
}
