import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';

/** Serves `routes` on a free loopback port. */
export async function startLoopbackServer(routes: Hono) {
  let outagePattern: RegExp | null = null;
  let latencyMs = 0;
  const app = new Hono()
    .use(async (context, next) => {
      if (outagePattern?.test(context.req.path)) return context.body(null, 503);
      await next();
      if (latencyMs > 0) await delay(latencyMs);
    })
    .route('/', routes);

  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Answers 503 on every path that matches `pattern`. Null ends the outage. */
    setOutage(pattern: RegExp | null) {
      outagePattern = pattern;
    },
    /** Delays each reply after its request has taken effect. */
    setLatency(durationMs: number) {
      latencyMs = durationMs;
    },
    stop: () => once(server.close(), 'close'),
  };
}
