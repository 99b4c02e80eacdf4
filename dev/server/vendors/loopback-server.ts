import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';

/** Serves `routes` on a free loopback port. */
export async function startLoopbackServer(routes: Hono) {
  let outagePattern: RegExp | null = null;
  const app = new Hono()
    .use(async (context, next) =>
      outagePattern?.test(context.req.path) ? context.body(null, 503) : next(),
    )
    .route('/', routes);

  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Answers 503 on every path that matches `pattern`. Null ends the outage. */
    setOutage(pattern: RegExp | null) {
      outagePattern = pattern;
    },
    stop: () => once(server.close(), 'close'),
  };
}
