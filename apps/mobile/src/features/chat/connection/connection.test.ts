import { randomUUID } from 'node:crypto';
import { HEARTBEAT_INTERVAL_MS } from '@muster/core/chat/events';
import { createEchoServer } from '@muster/test/echo-socket';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { RequestError } from '../../../sync/request-error';
import { createChatConnection } from './connection';
import { REPLY_TIMEOUT_MS } from './socket-channel';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => vi.useRealTimers());

async function connectToEchoServer() {
  const echoServer = createEchoServer();
  const controller = new AbortController();
  const handlers = { onConnect: vi.fn(), onDisconnect: vi.fn(), onEvent: vi.fn() };
  const services = {
    signal: controller.signal,
    api: { getTokens: () => ({ accessToken: 'token' }) },
    ports: { apiUrl: 'https://example.test', openChatSocket: echoServer.openChatSocket },
  };
  const connection = createChatConnection(services, { ...handlers, isEnabled: () => true });
  await connection.request({ type: 'ping' });
  return { connection, echoServer, socket: echoServer.sockets[0], controller, handlers };
}

test('a silent socket is replaced after an unanswered heartbeat', async () => {
  const { socket, handlers } = await connectToEchoServer();
  socket.isSilent = true;
  await vi.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS);
  await vi.advanceTimersToNextTimerAsync();

  expect(socket.isClosed).toBe(true);
  expect(handlers.onConnect).toHaveBeenCalledTimes(2);
});

test('an unanswered request is rejected after the timeout', async () => {
  const { connection, socket } = await connectToEchoServer();
  socket.isSilent = true;
  const result = connection.request({ type: 'ping' }).catch((error) => error);
  await vi.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(RequestError);
});

test('the delay grows with each failed reconnection', async () => {
  const { connection, echoServer } = await connectToEchoServer();
  echoServer.isReachable = false;
  connection.disconnect();

  const delaysMs = [];
  for (let attempt = 0; attempt < 4; attempt += 1) {
    const startMs = Date.now();
    await vi.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - startMs);
  }
  expect(echoServer.sockets).toHaveLength(5);
  expect(delaysMs.at(-1)).toBeGreaterThanOrEqual(4 * delaysMs[0]);
});

test('a request reconnects without waiting for the backoff', async () => {
  const { connection, echoServer } = await connectToEchoServer();
  connection.disconnect();
  await connection.request({ type: 'ping' });
  expect(echoServer.sockets).toHaveLength(2);
});

test('an event of an unknown type is ignored', async () => {
  const { socket, handlers } = await connectToEchoServer();
  socket.emit({ type: 'typing' });
  socket.emit({ type: 'refresh' });
  await vi.advanceTimersByTimeAsync(0);

  expect(handlers.onEvent.mock.calls).toEqual([[{ type: 'refresh' }]]);
});

test('a sent message is echoed as message.new', async () => {
  const { connection, handlers } = await connectToEchoServer();
  const message = { id: randomUUID(), roomId: randomUUID(), text: 'Hello' };
  await connection.request({ type: 'message.send', message });

  expect(handlers.onEvent.mock.calls).toMatchObject([[{ type: 'message.new', message }]]);
});

test('ending the session closes the socket and leaves no timer', async () => {
  const { controller, socket } = await connectToEchoServer();
  controller.abort();
  await vi.advanceTimersByTimeAsync(0);

  expect([socket.isClosed, vi.getTimerCount()]).toEqual([true, 0]);
});
