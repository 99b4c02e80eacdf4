import type { ClientEvent, EventResult } from '@muster/core/chat/events';
import type { Actor } from '@muster/core/chat/permissions';
import type { Database } from '@muster/db/client';
import { ApiError } from '../lib/errors';
import { createRateLimiter } from '../lib/rate-limit';
import { getMemberRoom } from './membership';
import { deleteMessage, setMessagePinned } from './moderation';
import { markRoomRead } from './read-positions';
import { sendMessage } from './send-message';

const SEND_LIMIT = { name: 'chat-send', maxCount: 60, windowSec: 60 };

export type EventHandler = (actor: Actor, event: ClientEvent) => Promise<EventResult>;

/** Handles the events of an authenticated socket. */
export function createEventHandler(db: Database): EventHandler {
  const sendLimiter = createRateLimiter(db, SEND_LIMIT);

  return async function handleEvent(actor, event) {
    switch (event.type) {
      case 'auth':
        throw new ApiError('invalid_request', 'The socket is already authenticated.');
      case 'ping':
        return {};
      case 'join':
        return { revision: (await getMemberRoom(db, event.roomId, actor.id)).revision };
      case 'message.send':
        await sendLimiter.consume(actor.id);
        return { message: await sendMessage(db, actor.id, event.message) };
      case 'message.pin':
        return { message: await setMessagePinned(db, actor, event.messageId, event.pinned) };
      case 'message.delete':
        return { message: await deleteMessage(db, actor, event.messageId) };
      case 'read':
        await markRoomRead(db, actor.id, event.roomId, event.position);
        return {};
    }
  };
}
