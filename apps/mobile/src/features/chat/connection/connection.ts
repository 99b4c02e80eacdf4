import {
  HEARTBEAT_INTERVAL_MS,
  type BroadcastEvent,
  type ClientEvent,
  type EventResult,
} from '@muster/core/chat/events';
import type { Services } from '../../../store/types';
import { calculateBackoffMs } from '../../../sync/backoff';
import { RequestError, hasErrorCode } from '../../../sync/request-error';
import { openSocketChannel, type SocketChannel } from './socket-channel';

export interface ChatConnection {
  /** Connects first if necessary. Rejects with a `RequestError`. */
  request(event: ClientEvent): Promise<EventResult>;
  /** Connects without waiting for the backoff, or verifies that the open socket is alive. */
  sendHeartbeat(): void;
  /** Closes the socket, and reconnects after the backoff. */
  disconnect(): void;
}

interface ConnectionOptions {
  /** No socket is opened while this returns false. */
  isEnabled: () => boolean;
  onConnect: () => void;
  onDisconnect: () => void;
  onEvent: (event: BroadcastEvent) => void;
  onSubscriptionRequired: () => void;
}

/** Maintains one authenticated socket until `services.signal` aborts. */
export function createChatConnection(
  { api, ports, signal }: Services,
  options: ConnectionOptions,
): ChatConnection {
  let latestChannel: SocketChannel | undefined;
  let connection: Promise<SocketChannel> | null = null;
  let heartbeatTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const canConnect = () => !signal.aborted && options.isEnabled();

  function scheduleHeartbeat(delayMs: number) {
    clearTimeout(heartbeatTimeoutId);
    if (canConnect()) heartbeatTimeoutId = setTimeout(sendHeartbeat, delayMs);
  }

  function handleDisconnect() {
    connection = null;
    failureCount += 1;
    scheduleHeartbeat(calculateBackoffMs(failureCount));
    options.onDisconnect();
  }

  async function openAuthenticatedChannel(): Promise<SocketChannel> {
    if (!canConnect()) throw new RequestError();
    let isAuthenticated = false;
    const channel = openSocketChannel(ports, {
      onEvent: options.onEvent,
      onClose() {
        if (isAuthenticated) handleDisconnect();
      },
    });
    latestChannel = channel;
    try {
      await channel.request({ type: 'auth', accessToken: api.getTokens().accessToken });
    } catch (error) {
      channel.close();
      throw error;
    }
    isAuthenticated = true;
    return channel;
  }

  async function connect(): Promise<SocketChannel> {
    const { accessToken } = api.getTokens();
    try {
      const channel = await openAuthenticatedChannel().catch(async (error: unknown) => {
        if (!(error instanceof RequestError && error.status === 401)) throw error;
        // Shared with the HTTP client, which also ends the session if the refresh is refused.
        await api.refreshTokens(accessToken);
        return openAuthenticatedChannel();
      });
      scheduleHeartbeat(HEARTBEAT_INTERVAL_MS);
      options.onConnect();
      return channel;
    } catch (error) {
      handleDisconnect();
      throw error;
    }
  }

  async function request(event: ClientEvent): Promise<EventResult> {
    try {
      connection ??= connect();
      const channel = await connection;
      return await channel.request(event);
    } catch (error) {
      if (hasErrorCode(error, 'subscription_required')) options.onSubscriptionRequired();
      throw error;
    }
  }

  function sendHeartbeat() {
    const wasConnected = connection !== null;
    scheduleHeartbeat(HEARTBEAT_INTERVAL_MS);
    request({ type: 'ping' }).then(
      () => {
        // A socket that connects and then drops at once must not reset the backoff.
        if (wasConnected) failureCount = 0;
      },
      (error: unknown) => {
        if (!(error instanceof RequestError)) ports.crashReporter.recordError(error);
      },
    );
  }

  function disconnect() {
    latestChannel?.close();
  }

  signal.addEventListener('abort', () => {
    clearTimeout(heartbeatTimeoutId);
    disconnect();
  });
  return { request, sendHeartbeat, disconnect };
}
