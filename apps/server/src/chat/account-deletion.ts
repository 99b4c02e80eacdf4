import { messages, roomMembers, rooms } from '@muster/db/schema/chat';
import { eq, inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { AccountDeletionHook } from '../lib/module';
import { eraseMessages } from './moderation';

/**
 * Leaves anonymous tombstones instead of relying on the cascade, so that other phones learn of the
 * deletions. A direct room is kept until its second member is deleted too.
 */
export const eraseUserFromChat: AccountDeletionHook = async (tx, userId) => {
  const roomIds = union(
    tx.select({ id: roomMembers.roomId }).from(roomMembers).where(eq(roomMembers.userId, userId)),
    tx.select({ id: messages.roomId }).from(messages).where(eq(messages.senderId, userId)),
  );
  // Locking in id order prevents a deadlock between two deletions.
  const lockedRooms = await tx
    .select()
    .from(rooms)
    .where(inArray(rooms.id, roomIds))
    .orderBy(rooms.id)
    .for('no key update');

  for (const room of lockedRooms) {
    await eraseMessages(tx, room, eq(messages.senderId, userId));
    if (room.kind !== 'direct') continue;
    if (room.directKey === null) await tx.delete(rooms).where(eq(rooms.id, room.id));
    else await tx.update(rooms).set({ directKey: null }).where(eq(rooms.id, room.id));
  }
};
