import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';

/** Public, because video players cache by URL and `Authorization` value, and tokens rotate. */
export const getContentMediaEndpoint = defineEndpoint({
  method: 'get',
  path: '/content/:name',
  summary: 'Get a video or an image of the catalogue, whole or by byte range',
  access: 'public',
  params: z.object({ name: z.string().regex(/^[0-9a-f]{32}\.[a-z0-9]{3,4}$/) }),
  response: 'raw',
  statuses: [200, 206],
});
