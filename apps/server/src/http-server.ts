import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import { createAdaptorServer } from '@hono/node-server';
import type { Hono } from 'hono';
import { WebSocketServer } from 'ws';
import { OperatorError } from './lib/errors';
import type { Settings } from './lib/settings';

const MAX_SOCKET_MESSAGE_BYTES = 32 * 1024;
/** A burst of webhooks overflows Node's default of 511, and a dropped connection waits a second. */
const ACCEPT_BACKLOG = 4096;
/** Shorter than the 10 seconds that Docker allows between SIGTERM and SIGKILL. */
const DRAIN_TIMEOUT_MS = 8000;

export async function startHttpServer(fetch: Hono['fetch'], { HOST, PORT }: Settings) {
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_SOCKET_MESSAGE_BYTES,
  });
  const server = createAdaptorServer({
    fetch,
    hostname: HOST,
    websocket: { server: socketServer },
  }) as Server;

  server.listen({ host: HOST, port: PORT, backlog: ACCEPT_BACKLOG });
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot listen on ${HOST}:${PORT} (${code}): change HOST or PORT.`);
  });
  return server;
}

/** Stops accepting connections, and resolves once the open ones have finished or timed out. */
export async function drainHttpServer(server: Server): Promise<void> {
  // `close` ends only idle connections, and a busy client could keep its own open indefinitely.
  server.prependListener('request', (_request, response: ServerResponse) => {
    response.setHeader('Connection', 'close');
  });
  // `close` also stops Node's request timeouts, so nothing else would end a stalled upload.
  const timeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearTimeout(timeout);
}
