import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const healthEndpoint = defineEndpoint({
  method: 'get',
  path: '/health',
  summary: 'Check that the server can reach its database',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});

export const openApiEndpoint = defineEndpoint({
  method: 'get',
  path: '/openapi.json',
  summary: 'Get this API description',
  access: 'public',
  response: 'raw',
});
