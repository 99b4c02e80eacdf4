import { upgradeWebSocket } from '@hono/node-server';
import { socketEndpoint } from '@muster/core/chat/endpoints';
import type { WebSocket } from 'ws';
import { ApiError } from '../lib/errors';
import type { Dependencies } from '../lib/module';
import { defineRoute } from '../lib/route';
import { createFanOut } from './fan-out';
import { createNotificationListener } from './notifications';
import { serveSocket } from './socket-connection';
import { createEventHandler } from './socket-events';
import { createSocketRegistry, sendEvent } from './socket-registry';

export function createSocketServer(dependencies: Dependencies) {
  const openSockets = new Set<WebSocket>();
  const registry = createSocketRegistry();
  const handleEvent = createEventHandler(dependencies.db);
  const fanOut = createFanOut(dependencies, registry);
  const listener = createNotificationListener(dependencies, {
    onNotification: fanOut.enqueueDelivery,
    onReconnect: () => sendEvent(registry.listSockets(), { type: 'refresh' }),
  });
  let isStopped = false;

  function acceptSocket(socket: WebSocket) {
    if (isStopped) return socket.terminate();
    openSockets.add(socket);
    socket.once('close', () => openSockets.delete(socket));
    serveSocket(socket, { ...dependencies, registry, handleEvent });
  }

  return {
    route: defineRoute(socketEndpoint, ({ context }) => {
      if (context.req.header('Upgrade')?.toLowerCase() !== 'websocket') {
        throw new ApiError('invalid_request', 'This route requires a WebSocket upgrade.');
      }
      return upgradeWebSocket(context, {
        // The HTTP server is configured with a `ws` server, so `raw` is its socket.
        onOpen: (_event, { raw }) => acceptSocket(raw as WebSocket),
      });
    }),
    start: listener.start,
    /** Skips the closing handshake, which an unreachable phone would delay by 30 seconds. */
    stop: async (): Promise<void> => {
      isStopped = true;
      for (const socket of openSockets) socket.terminate();
      await listener.stop();
      await fanOut.waitForDeliveries();
    },
  };
}
