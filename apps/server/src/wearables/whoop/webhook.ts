import { createHmac } from 'node:crypto';
import { whoopWebhookEndpoint } from '@muster/core/wearables/webhook-endpoints';
import { ApiError } from '../../lib/errors';
import { defineRoute, type Route } from '../../lib/route';
import type { EnqueueNotifications } from '../connector';
import { isSecretEqual, parseWebhookBody } from '../webhook-input';
import { eventSchema, profileSchema } from './schemas';

const HANDLED_EVENT_TYPE = /^(sleep|recovery|workout)\./;

const webhookBodySchema = eventSchema.extend(profileSchema.shape);

export function calculateSignature(clientSecret: string, timestamp: string, body: Uint8Array) {
  return createHmac('sha256', clientSecret).update(timestamp).update(body).digest('base64');
}

/** The timestamp's age is not checked: a retry may reuse it, and a replay only causes a re-read. */
export function createWhoopWebhookRoute(
  clientSecret: string,
  enqueue: EnqueueNotifications,
): Route {
  return defineRoute(whoopWebhookEndpoint, async ({ body, context }) => {
    const signature = context.req.header('X-WHOOP-Signature') ?? '';
    const timestamp = context.req.header('X-WHOOP-Signature-Timestamp') ?? '';
    if (!isSecretEqual(signature, calculateSignature(clientSecret, timestamp, body))) {
      throw new ApiError('unauthenticated', 'X-WHOOP-Signature does not match the body.');
    }

    const { user_id: userId, ...event } = parseWebhookBody(webhookBodySchema, body);
    if (HANDLED_EVENT_TYPE.test(event.type)) {
      await enqueue([{ vendorUserId: String(userId), event }]);
    }
    return context.body(null, 200);
  });
}
