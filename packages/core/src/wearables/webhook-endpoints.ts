import { z } from 'zod';
import { BYTES_PER_MEGABYTE, defineEndpoint } from '../api/endpoint';

export const whoopWebhookEndpoint = defineEndpoint({
  method: 'post',
  path: '/webhooks/whoop',
  summary: 'Receive a signed WHOOP event',
  access: 'public',
  body: 'binary',
  response: 'raw',
});

export const garminWebhookEndpoint = defineEndpoint({
  method: 'post',
  path: '/webhooks/garmin/:secret',
  summary: 'Receive a Garmin ping, push, deregistration or permission change',
  access: 'public',
  params: z.object({ secret: z.string() }),
  body: 'binary',
  maxBodyBytes: 10 * BYTES_PER_MEGABYTE,
  response: 'raw',
});
