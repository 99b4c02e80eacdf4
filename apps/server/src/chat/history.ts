import { MESSAGE_PAGE_SIZE } from '@muster/core/chat/endpoints';
import type { MessagePage, RoomChanges } from '@muster/core/chat/message';
import type { Executor } from '@muster/db/client';
import { messages } from '@muster/db/schema/chat';
import { and, asc, between, desc, eq, gt, lt, not } from 'drizzle-orm';
import type { RoomRow } from './membership';
import { listMessages } from './message-queries';

const MAX_CHANGE_COUNT = 200;

/**
 * `room` was read before the messages, so the page reflects every change up to `room.revision`.
 * Each direction fetches one extra row to detect a further page.
 */
export async function getMessagePage(
  executor: Executor,
  room: RoomRow,
  { before, around }: { before?: number; around?: number },
): Promise<MessagePage> {
  const isVisible = and(eq(messages.roomId, room.id), not(messages.deleted));
  const limit = MESSAGE_PAGE_SIZE + 1;
  const splitPosition = before ?? around ?? room.revision + 1;
  const newerCount = before === undefined ? MESSAGE_PAGE_SIZE : 0;

  const [older, newer, pinnedItems] = await Promise.all([
    listMessages(executor, and(isVisible, lt(messages.position, splitPosition)), {
      orderBy: [desc(messages.position)],
      limit,
    }),
    listMessages(
      executor,
      and(isVisible, between(messages.position, splitPosition, room.revision)),
      {
        limit: newerCount + 1,
      },
    ),
    listMessages(executor, and(isVisible, eq(messages.pinned, true))),
  ]);
  return {
    items: [...older.slice(0, MESSAGE_PAGE_SIZE).reverse(), ...newer.slice(0, newerCount)],
    pinnedItems,
    hasOlder: older.length > MESSAGE_PAGE_SIZE,
    hasNewer: newer.length > newerCount,
    revision: room.revision,
  };
}

export async function getRoomChanges(
  executor: Executor,
  { id, revision }: RoomRow,
  afterRevision: number,
): Promise<RoomChanges> {
  // There is no upper bound: a message that changed again after `revision` must not be skipped.
  const items = await listMessages(
    executor,
    and(eq(messages.roomId, id), gt(messages.revision, afterRevision)),
    { orderBy: [asc(messages.revision)], limit: MAX_CHANGE_COUNT + 1 },
  );
  // A client is ahead of the room only after the database was restored from a backup.
  if (afterRevision > revision || items.length > MAX_CHANGE_COUNT) {
    return { items: [], revision, isComplete: false };
  }
  return { items, revision: Math.max(revision, items.at(-1)?.revision ?? 0), isComplete: true };
}
