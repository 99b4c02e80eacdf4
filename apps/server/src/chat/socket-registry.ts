import type { ServerEvent } from '@muster/core/chat/events';
import type { WebSocket } from 'ws';

/** A client that reads slower than this buffer fills is disconnected, and catches up later. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

export function sendEvent(sockets: Iterable<WebSocket>, event: ServerEvent): void {
  const json = JSON.stringify(event);
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(json);
  }
}

/** The authenticated sockets of this instance, indexed by session id. */
export function createSocketRegistry() {
  const socketsBySessionId = new Map<string, Set<WebSocket>>();

  return {
    addSocket(sessionId: string, socket: WebSocket): void {
      if (socket.readyState !== socket.OPEN) return;
      const sockets = socketsBySessionId.get(sessionId) ?? new Set();
      socketsBySessionId.set(sessionId, sockets.add(socket));
      socket.once('close', () => {
        sockets.delete(socket);
        if (sockets.size === 0) socketsBySessionId.delete(sessionId);
      });
    },
    /** Without `sessionIds`, lists every socket. */
    listSockets(sessionIds: Iterable<string> = socketsBySessionId.keys()): WebSocket[] {
      return [...sessionIds].flatMap((sessionId) => [...(socketsBySessionId.get(sessionId) ?? [])]);
    },
    isEmpty: () => socketsBySessionId.size === 0,
  };
}

export type SocketRegistry = ReturnType<typeof createSocketRegistry>;
