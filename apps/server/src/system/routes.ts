import { healthEndpoint, openApiEndpoint } from '@muster/core/api/system-endpoints';
import type { Dependencies } from '../lib/module';
import { createOpenApiDocument } from '../lib/openapi';
import { defineRoute, type Route } from '../lib/route';

export function createSystemRoutes({ db }: Dependencies, featureRoutes: readonly Route[]): Route[] {
  const endpoints = [healthEndpoint, ...featureRoutes.map((route) => route.endpoint)];
  let document: object | undefined;

  return [
    defineRoute(healthEndpoint, async () => {
      await db.$client.query('select 1');
      return { status: 'ok' as const };
    }),
    defineRoute(openApiEndpoint, () => {
      document ??= createOpenApiDocument(endpoints);
      return Response.json(document);
    }),
  ];
}
