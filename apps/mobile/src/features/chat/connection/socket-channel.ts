import { socketEndpoint } from '@muster/core/chat/endpoints';
import {
  serverEventSchema,
  type BroadcastEvent,
  type ClientEvent,
  type EventResult,
  type ServerEvent,
} from '@muster/core/chat/events';
import type { Ports } from '../../../ports';
import { RequestError } from '../../../sync/request-error';

export const REPLY_TIMEOUT_MS = 10_000;

/** One socket, with each request matched to its reply. It is not reused after it closes. */
export interface SocketChannel {
  /** Rejects with a `RequestError`. A reply that times out closes the channel. */
  request(event: ClientEvent): Promise<EventResult>;
  close(): void;
}

interface ChannelHandlers {
  onEvent: (event: BroadcastEvent) => void;
  onClose: () => void;
}

interface PendingRequest {
  json: string;
  resolve: (result: EventResult) => void;
  reject: (error: RequestError) => void;
}

/** Returns null for an event that this build does not know, so that the protocol can grow. */
function parseEvent(json: string): ServerEvent | null {
  try {
    return serverEventSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function openSocketChannel(
  ports: Ports,
  { onEvent, onClose }: ChannelHandlers,
): SocketChannel {
  const pendingRequests = new Map<number | undefined, PendingRequest>();
  let state: 'opening' | 'open' | 'closed' = 'opening';
  let requestCount = 0;

  const socket = ports.openChatSocket(ports.apiUrl.replace(/^http/, 'ws') + socketEndpoint.path, {
    onOpen() {
      if (state === 'closed') return;
      state = 'open';
      for (const { json } of pendingRequests.values()) socket.send(json);
    },
    onMessage(json) {
      const event = parseEvent(json);
      if (event && state === 'open') routeEvent(event);
    },
    onClose: close,
  });

  function routeEvent(event: ServerEvent) {
    if (event.type === 'ack') {
      pendingRequests.get(event.requestId)?.resolve(event);
    } else if (event.type === 'error') {
      const error = new RequestError(event.status, event.code, event.message);
      pendingRequests.get(event.requestId)?.reject(error);
    } else {
      onEvent(event);
    }
  }

  function close() {
    if (state === 'closed') return;
    state = 'closed';
    socket.close();
    for (const { reject } of pendingRequests.values()) reject(new RequestError());
    onClose();
  }

  async function request(event: ClientEvent): Promise<EventResult> {
    if (state === 'closed') throw new RequestError();
    requestCount += 1;
    const requestId = requestCount;
    const json = JSON.stringify({ ...event, requestId });
    const timeoutId = setTimeout(close, REPLY_TIMEOUT_MS);
    try {
      return await new Promise((resolve, reject) => {
        pendingRequests.set(requestId, { json, resolve, reject });
        if (state === 'open') socket.send(json);
      });
    } finally {
      clearTimeout(timeoutId);
      pendingRequests.delete(requestId);
    }
  }

  return { request, close };
}
