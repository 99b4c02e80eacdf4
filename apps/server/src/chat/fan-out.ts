import { setTimeout as delay } from 'node:timers/promises';
import type { BroadcastEvent } from '@muster/core/chat/events';
import type { Executor } from '@muster/db/client';
import { isDatabaseUnavailable } from '@muster/db/errors';
import { messages } from '@muster/db/schema/chat';
import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../lib/module';
import { listMessages } from './message-queries';
import type { Notification } from './notifications';
import { listRoomSessionIds, listUserSessionIds } from './socket-access';
import { sendEvent, type SocketRegistry } from './socket-registry';

const RETRY_DELAY_MS = 500;

async function loadRoomEvent(
  executor: Executor,
  roomId: string,
  revision: number,
): Promise<BroadcastEvent> {
  const isChanged = and(eq(messages.roomId, roomId), eq(messages.revision, revision));
  const [message, ...others] = await listMessages(executor, isChanged, { orderBy: [], limit: 2 });
  // The message has changed again since, or an account deletion changed several at once.
  if (!message || others.length > 0) return { type: 'refresh' };
  if (message.deleted) return { type: 'message.delete', message };
  return { type: message.position === revision ? 'message.new' : 'message.pin', message };
}

async function loadEvent(executor: Executor, notification: Notification): Promise<BroadcastEvent> {
  switch (notification.type) {
    case 'roomChanged':
      return loadRoomEvent(executor, notification.roomId, notification.revision);
    case 'roomRead':
      return { type: 'read', roomId: notification.roomId, position: notification.position };
    case 'membershipChanged':
      return { type: 'refresh' };
  }
}

/** Delivers notifications to this instance's sockets, in order within each room. */
export function createFanOut({ db, logger }: Dependencies, registry: SocketRegistry) {
  const lastDeliveryByRoomId = new Map<string, Promise<void>>();

  async function deliverNotification(notification: Notification) {
    const sessionIds =
      notification.type === 'roomChanged'
        ? await listRoomSessionIds(db, notification.roomId)
        : await listUserSessionIds(db, notification.userId);
    const sockets = registry.listSockets(sessionIds);
    if (sockets.length > 0) sendEvent(sockets, await loadEvent(db, notification));
  }

  async function deliverWithRetry(notification: Notification) {
    while (!registry.isEmpty()) {
      try {
        return await deliverNotification(notification);
      } catch (err) {
        logger.error({ err, roomId: notification.roomId }, 'Chat fan-out failed');
        if (!isDatabaseUnavailable(err)) return;
        await delay(RETRY_DELAY_MS);
      }
    }
  }

  return {
    enqueueDelivery: (notification: Notification): void => {
      const { roomId } = notification;
      const delivery = Promise.resolve(lastDeliveryByRoomId.get(roomId)).then(async () => {
        await deliverWithRetry(notification);
        if (lastDeliveryByRoomId.get(roomId) === delivery) lastDeliveryByRoomId.delete(roomId);
      });
      lastDeliveryByRoomId.set(roomId, delivery);
    },
    waitForDeliveries: () => Promise.all(lastDeliveryByRoomId.values()),
  };
}
