import { groupBy } from '@muster/core/lib/arrays';
import { createTextSchema } from '@muster/core/lib/schemas';
import { garminWebhookEndpoint } from '@muster/core/wearables/webhook-endpoints';
import { z } from 'zod';
import { defineRoute, type Route } from '../../lib/route';
import type { EnqueueNotifications, Notification } from '../connector';
import { isSecretEqual, parseWebhookBody } from '../webhook-input';
import {
  createBatchSchema,
  identifierSchema,
  summariesSchema,
  summaryTypeSchema,
  type GarminEvent,
  type SummaryType,
} from './schemas';

const itemSchema = z.looseObject({
  userId: identifierSchema,
  callbackURL: createTextSchema(2000).optional(),
});
type Item = z.infer<typeof itemSchema>;

const itemsSchema = createBatchSchema(itemSchema);
const webhookBodySchema = z.object({
  dailies: itemsSchema,
  sleeps: itemsSchema,
  hrv: itemsSchema,
  activities: itemsSchema,
  deregistrations: itemsSchema,
  userPermissionsChange: itemsSchema,
});

/** Only the query of a callback is kept, so a bearer token can never be sent to another address. */
function listPingEvents(apiUrl: string, summaryType: SummaryType, items: Item[]): GarminEvent[] {
  const expectedPrefix = `${apiUrl}/${summaryType}?`;
  return items.flatMap(({ callbackURL }) =>
    callbackURL?.startsWith(expectedPrefix)
      ? { type: 'ping', summaryType, query: callbackURL.slice(expectedPrefix.length) }
      : [],
  );
}

function listPushEvents(summaryType: SummaryType, items: Item[]): GarminEvent[] {
  const pushedItems = items.filter((item) => item.callbackURL === undefined);
  const summaries = summariesSchema.parse({ [summaryType]: pushedItems });
  if (summaries[summaryType].length === 0) return [];
  return [{ type: 'push', summaries, receivedAtMs: Date.now() }];
}

/** One body can mix users, so every item is routed by its own `userId`. */
function routeItems(items: Item[], listEvents: (userItems: Item[]) => GarminEvent[]) {
  return [...groupBy(items, (item) => item.userId)].flatMap(([vendorUserId, userItems]) =>
    listEvents(userItems).map((event): Notification => ({ vendorUserId, event })),
  );
}

function listNotifications(apiUrl: string, body: z.infer<typeof webhookBodySchema>) {
  return [
    ...summaryTypeSchema.options.flatMap((type) =>
      routeItems(body[type], (items) => [
        ...listPingEvents(apiUrl, type, items),
        ...listPushEvents(type, items),
      ]),
    ),
    ...routeItems(body.userPermissionsChange, () => [{ type: 'permission_change' }]),
    ...routeItems(body.deregistrations, () => [{ type: 'deregistration' }]),
  ];
}

/** Garmin does not sign its notifications, so the secret in the path authenticates them. */
export function createGarminWebhookRoute(
  { apiUrl, secret }: { apiUrl: string; secret: string },
  enqueue: EnqueueNotifications,
): Route {
  return defineRoute(garminWebhookEndpoint, async ({ params, body, context }) => {
    if (!isSecretEqual(params.secret, secret)) return context.notFound();
    await enqueue(listNotifications(apiUrl, parseWebhookBody(webhookBodySchema, body)));
    return context.body(null, 200);
  });
}
