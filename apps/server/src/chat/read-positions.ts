import { runTransaction, type Database } from '@muster/db/client';
import { roomMembers } from '@muster/db/schema/chat';
import { and, lt } from 'drizzle-orm';
import { getMemberRoom, matchMember } from './membership';
import { publishNotification } from './notifications';

/** Keeps the highest position, capped at the room's revision so that no future message is read. */
export function markRoomRead(
  db: Database,
  userId: string,
  roomId: string,
  shownPosition: number,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const room = await getMemberRoom(tx, roomId, userId);
    const position = Math.min(shownPosition, room.revision);
    const { rowCount } = await tx
      .update(roomMembers)
      .set({ readPosition: position })
      .where(and(matchMember(roomId, userId), lt(roomMembers.readPosition, position)));
    if (rowCount === 1)
      await publishNotification(tx, { type: 'roomRead', roomId, userId, position });
  });
}
