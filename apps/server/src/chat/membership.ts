import type { Executor, Transaction } from '@muster/db/client';
import { roomMembers, rooms } from '@muster/db/schema/chat';
import { and, eq, getTableColumns, type SQLWrapper } from 'drizzle-orm';
import { ApiError } from '../lib/errors';

export type RoomRow = typeof rooms.$inferSelect;

export function matchMember(roomId: string | SQLWrapper, userId: string) {
  return and(eq(roomMembers.roomId, roomId), eq(roomMembers.userId, userId));
}

function selectMemberRoom(executor: Executor, roomId: string, userId: string) {
  return executor
    .select(getTableColumns(rooms))
    .from(rooms)
    .innerJoin(roomMembers, matchMember(rooms.id, userId))
    .where(eq(rooms.id, roomId));
}

function requireRoom([room]: RoomRow[]): RoomRow {
  if (!room) throw new ApiError('not_found', 'You are not in this conversation.');
  return room;
}

/** Throws `not_found` unless the user is a member of the room. */
export async function getMemberRoom(executor: Executor, roomId: string, userId: string) {
  return requireRoom(await selectMemberRoom(executor, roomId, userId));
}

/** As `getMemberRoom`, and holds the room's row lock until the transaction ends. */
export async function lockMemberRoom(tx: Transaction, roomId: string, userId: string) {
  return requireRoom(
    await selectMemberRoom(tx, roomId, userId).for('no key update', { of: rooms }),
  );
}
