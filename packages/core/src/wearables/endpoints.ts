import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { createTextSchema, localDateSchema } from '../lib/schemas';
import { dailyMetricSchema } from '../readiness/metric';
import { activitySchema } from './activity';
import { deviceLinkSchema, linkableSourceSchema, vendorSchema } from './device-link';

const vendorParamsSchema = z.object({ vendor: vendorSchema });
const oauthValueSchema = createTextSchema(2000).min(1);

export const getLinkStatusEndpoint = defineEndpoint({
  method: 'get',
  path: '/device-links/:vendor',
  summary: 'Get the status of the link to a vendor',
  access: 'subscriber',
  params: vendorParamsSchema,
  response: z.object({
    status: z.enum([...deviceLinkSchema.shape.status.options, 'disconnected', 'unavailable']),
  }),
});

export const beginLinkEndpoint = defineEndpoint({
  method: 'post',
  path: '/device-links/:vendor/authorizations',
  summary: "Begin a link: open `authorizationUrl`, and wait for the vendor's code at `returnUrl`",
  access: 'subscriber',
  params: vendorParamsSchema,
  body: z.object({ platform: z.enum(['native', 'web']) }),
  response: z.object({ authorizationUrl: z.string(), returnUrl: z.string() }),
});

export const linkCallbackEndpoint = defineEndpoint({
  method: 'get',
  path: '/device-links/:vendor/callback',
  summary: "Redirect the vendor's OAuth reply to the app",
  access: 'public',
  params: vendorParamsSchema,
  query: z.object({ state: oauthValueSchema, code: oauthValueSchema.optional() }),
  response: 'raw',
  statuses: [302],
});

export const completeLinkEndpoint = defineEndpoint({
  method: 'put',
  path: '/device-links/:vendor',
  summary: 'Complete a link that the same user began',
  access: 'subscriber',
  params: vendorParamsSchema,
  body: z.object({ state: oauthValueSchema, code: oauthValueSchema }),
});

export const pullLinkEndpoint = defineEndpoint({
  method: 'post',
  path: '/device-links/:vendor/pulls',
  summary: 'Catch up with the vendor now, and list its records from `since`',
  access: 'subscriber',
  params: vendorParamsSchema,
  body: z.object({ since: localDateSchema }),
  response: z.object({ metrics: z.array(dailyMetricSchema), activities: z.array(activitySchema) }),
});

export const deleteLinkEndpoint = defineEndpoint({
  method: 'delete',
  path: '/device-links/:vendor',
  summary: "Delete the link and revoke the vendor's grant",
  access: 'user',
  params: vendorParamsSchema,
});

export const deleteSourceDataEndpoint = defineEndpoint({
  method: 'delete',
  path: '/sources/:source/records',
  summary: "Delete one source's metrics and activities",
  access: 'user',
  params: z.object({ source: linkableSourceSchema }),
});
