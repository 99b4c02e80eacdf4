import { randomUUID } from 'node:crypto';
import type { TestServer } from './server';

/** Every route of `server`, written as `GET /logs/:id`. */
export function listRoutes({ routes }: TestServer) {
  return routes.map(({ endpoint }) => `${endpoint.method.toUpperCase()} ${endpoint.path}`);
}

/** A path parameter that is missing from `params` gets a random UUID. */
export function resolveRoute(server: TestServer, route: string, { params = {}, query = {} }) {
  const [method, template] = route.split(' ');
  const path = template.replace(/:(\w+)/g, (_, name) => params[name] ?? randomUUID());
  return { method, url: `${server.url}${path}?${new URLSearchParams(query).toString()}` };
}
