import { runTransaction, type Database, type Transaction } from '@muster/db/client';
import { roomMembers, rooms } from '@muster/db/schema/chat';
import { eq } from 'drizzle-orm';
import { ApiError } from '../lib/errors';
import { getMemberRoom, matchMember } from './membership';
import { publishNotification } from './notifications';
import { areTeammates } from './people';

/** Does nothing if the room exists. A concurrent insert of `directKey` waits for the first. */
async function insertDirectRoom(tx: Transaction, directKey: string, memberIds: string[]) {
  const [room] = await tx
    .insert(rooms)
    .values({ kind: 'direct', directKey })
    .onConflictDoNothing()
    .returning();
  if (!room) return;
  await tx.insert(roomMembers).values(memberIds.map((userId) => ({ roomId: room.id, userId })));
}

/** Returns the id of the pair's room, which is created only for teammates. */
export function openDirectRoom(db: Database, userId: string, peerId: string): Promise<string> {
  const memberIds = [userId, peerId].sort();
  const directKey = memberIds.join(':');

  return runTransaction(db, async (tx) => {
    if (await areTeammates(tx, userId, peerId)) await insertDirectRoom(tx, directKey, memberIds);
    const [room] = await tx.select().from(rooms).where(eq(rooms.directKey, directKey));
    if (!room) throw new ApiError('not_found', 'You can only message people in your teams.');
    return room.id;
  });
}

export function setPeerBlocked(
  db: Database,
  userId: string,
  roomId: string,
  isPeerBlocked: boolean,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const room = await getMemberRoom(tx, roomId, userId);
    if (room.kind !== 'direct') throw new ApiError('unprocessable', 'A team cannot be blocked.');
    await tx.update(roomMembers).set({ isPeerBlocked }).where(matchMember(roomId, userId));
    await publishNotification(tx, { type: 'membershipChanged', roomId, userId });
  });
}

/** Every refusal has the same message, so that the sender cannot detect a block. */
export async function requireReachablePeer(
  tx: Transaction,
  roomId: string,
  senderId: string,
): Promise<void> {
  const members = await tx.select().from(roomMembers).where(eq(roomMembers.roomId, roomId));
  const peer = members.find((member) => member.userId !== senderId);
  const isBlocked = members.some((member) => member.isPeerBlocked);
  if (!peer || isBlocked || !(await areTeammates(tx, senderId, peer.userId))) {
    throw new ApiError('forbidden', 'You can no longer message this person.');
  }
}
