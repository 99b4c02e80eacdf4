import { STATUS_BY_ERROR_CODE } from '@muster/core/api/errors';
import {
  HEARTBEAT_INTERVAL_MS,
  clientEventSchema,
  envelopeSchema,
  type ClientEvent,
  type EventResult,
} from '@muster/core/chat/events';
import type { WebSocket } from 'ws';
import { mapToApiError } from '../lib/error-mapping';
import { ApiError } from '../lib/errors';
import type { Dependencies } from '../lib/module';
import { parseInput } from '../lib/route';
import { authorizeSession } from './socket-access';
import type { EventHandler } from './socket-events';
import { sendEvent, type SocketRegistry } from './socket-registry';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS;
const MAX_PENDING_FRAME_COUNT = 100;
const CLOSE_CODE_POLICY_VIOLATION = 1008;

interface ConnectionDependencies extends Dependencies {
  registry: SocketRegistry;
  handleEvent: EventHandler;
}

function parseFrame(frame: Buffer): unknown {
  try {
    return JSON.parse(frame.toString());
  } catch {
    throw new ApiError('invalid_request', 'The event is not valid JSON.');
  }
}

/** Answers one socket's events in order, each with an `ack` or an `error`. */
export function serveSocket(socket: WebSocket, dependencies: ConnectionDependencies): void {
  const { db, logger, authenticate, registry, handleEvent } = dependencies;
  let sessionId: string | null = null;
  let pendingFrameCount = 0;
  let lastReply = Promise.resolve();
  let timeout = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);

  function restartIdleTimeout() {
    clearTimeout(timeout);
    if (socket.readyState === socket.CLOSED) return;
    timeout = setTimeout(() => socket.terminate(), IDLE_TIMEOUT_MS);
  }

  async function runEvent(event: ClientEvent): Promise<EventResult> {
    if (sessionId !== null) return handleEvent(await authorizeSession(db, sessionId), event);
    if (event.type !== 'auth') throw new ApiError('unauthenticated', 'Send `auth` first.');

    const principal = await authenticate(event.accessToken);
    await authorizeSession(db, principal.sessionId);
    sessionId = principal.sessionId;
    registry.addSocket(sessionId, socket);
    return {};
  }

  function sendError(requestId: number | undefined, err: unknown) {
    if (!(err instanceof ApiError)) logger.error({ err }, 'Chat event failed');
    const { code, message } = mapToApiError(err);
    const status = STATUS_BY_ERROR_CODE[code];
    sendEvent([socket], { type: 'error', requestId, status, code, message });
    if (sessionId === null || code === 'unauthenticated' || code === 'subscription_required') {
      socket.close(CLOSE_CODE_POLICY_VIOLATION);
    }
  }

  async function replyToFrame(frame: Buffer) {
    let requestId: number | undefined;
    try {
      const json = parseFrame(frame);
      requestId = parseInput(envelopeSchema, json).requestId;
      const result = await runEvent(parseInput(clientEventSchema, json));
      sendEvent([socket], { type: 'ack', requestId, ...result });
    } catch (error) {
      sendError(requestId, error);
    }
    if (sessionId !== null) restartIdleTimeout();
  }

  socket.once('close', () => clearTimeout(timeout));
  socket.on('message', (frame: Buffer) => {
    pendingFrameCount += 1;
    if (pendingFrameCount > MAX_PENDING_FRAME_COUNT) socket.terminate();
    lastReply = lastReply.then(async () => {
      if (socket.readyState === socket.OPEN) await replyToFrame(frame);
      pendingFrameCount -= 1;
    });
  });
}
