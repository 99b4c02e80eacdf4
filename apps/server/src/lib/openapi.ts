import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import type { Endpoint } from '@muster/core/api/endpoint';
import { errorBodySchema } from '@muster/core/api/errors';
import type { z } from 'zod';

const BINARY_CONTENT = { '*/*': { schema: { type: 'string', format: 'binary' } } } as const;

function describeContent(schema: z.ZodType | 'binary' | 'raw') {
  return typeof schema === 'string' ? BINARY_CONTENT : { 'application/json': { schema } };
}

function describeResponses({ response, statuses = [200] }: Endpoint): RouteConfig['responses'] {
  const errors = { default: { description: 'Error', content: describeContent(errorBodySchema) } };
  if (response === undefined) return { 204: { description: 'No content' }, ...errors };
  const result = { description: 'Result', content: describeContent(response) };
  return { ...Object.fromEntries(statuses.map((status) => [status, result])), ...errors };
}

export function createOpenApiDocument(endpoints: readonly Endpoint[]) {
  const api = new OpenAPIHono();
  const registry = api.openAPIRegistry;
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });

  for (const endpoint of endpoints) {
    const { method, path, summary, access, params, query, body } = endpoint;
    registry.registerPath({
      method,
      path: path.replace(/:(\w+)/g, '{$1}'),
      summary,
      security: access === 'public' ? [] : [{ bearer: [] }],
      request: { params, query, body: body && { required: true, content: describeContent(body) } },
      responses: describeResponses(endpoint),
    });
  }
  return api.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Muster', version: '1' } });
}
