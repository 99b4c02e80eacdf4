import type { Message } from '@muster/core/chat/message';
import { canDeleteMessage, type Actor } from '@muster/core/chat/permissions';
import { runTransaction, type Database, type Transaction } from '@muster/db/client';
import { messages, photos } from '@muster/db/schema/chat';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { ApiError } from '../lib/errors';
import { lockMemberRoom, type RoomRow } from './membership';
import { getMessage } from './message-queries';
import { incrementRevision } from './revisions';
import { requireModerator } from './teams';

const MAX_PINNED_COUNT = 25;

/** Runs `update` under the lock of the message's room, and returns the updated message. */
function updateMessage(
  db: Database,
  actor: Actor,
  messageId: string,
  update: (tx: Transaction, lockedRoom: RoomRow, message: Message) => Promise<void>,
): Promise<Message> {
  return runTransaction(db, async (tx) => {
    const { roomId } = await getMessage(tx, messageId);
    const room = await lockMemberRoom(tx, roomId, actor.id);
    // Read again, because the message may have changed during the wait for the lock.
    await update(tx, room, await getMessage(tx, messageId));
    return getMessage(tx, messageId);
  });
}

export function setMessagePinned(db: Database, actor: Actor, messageId: string, pinned: boolean) {
  return updateMessage(db, actor, messageId, async (tx, room, message) => {
    requireModerator(actor);
    if (message.deleted || message.pinned === pinned) return;

    const isPinnedInRoom = and(eq(messages.roomId, room.id), eq(messages.pinned, true));
    if (pinned && (await tx.$count(messages, isPinnedInRoom)) >= MAX_PINNED_COUNT) {
      throw new ApiError(
        'unprocessable',
        `${MAX_PINNED_COUNT} messages are pinned. Unpin one first.`,
      );
    }
    const revision = await incrementRevision(tx, room);
    await tx.update(messages).set({ pinned, revision }).where(eq(messages.id, messageId));
  });
}

/** Turns the room's messages that match `condition` into tombstones, and deletes their photos. */
export async function eraseMessages(tx: Transaction, lockedRoom: RoomRow, condition: SQL) {
  const isErased = and(eq(messages.roomId, lockedRoom.id), condition);
  const photoIds = tx.select({ id: messages.photoId }).from(messages).where(isErased);
  await tx.delete(photos).where(inArray(photos.id, photoIds));

  const revision = await incrementRevision(tx, lockedRoom);
  await tx
    .update(messages)
    .set({ deleted: true, senderId: null, text: '', replyToId: null, pinned: false, revision })
    .where(isErased);
}

export function deleteMessage(db: Database, actor: Actor, messageId: string) {
  return updateMessage(db, actor, messageId, async (tx, room, message) => {
    if (message.deleted) return;
    if (!canDeleteMessage(actor, message)) {
      throw new ApiError('forbidden', 'You can only delete your own messages.');
    }
    await eraseMessages(tx, room, eq(messages.id, messageId));
  });
}
