import type { Person } from '@muster/core/chat/room';
import type { Executor } from '@muster/db/client';
import { roomMembers, rooms } from '@muster/db/schema/chat';
import { users } from '@muster/db/schema/users';
import { and, desc, eq, inArray, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { getMemberRoom, matchMember } from './membership';

const IS_COACH = eq(users.role, 'coach');

/** `displayName` is empty until onboarding, and the back office can add a member before that. */
export function selectDisplayName(displayName: SQLWrapper) {
  return sql<string>`coalesce(nullif(${displayName}, ''), 'New member')`;
}

export const personColumns = {
  id: users.id,
  displayName: selectDisplayName(users.displayName),
  role: users.role,
};

function listPeople(executor: Executor, condition: SQL | undefined): Promise<Person[]> {
  return executor
    .select(personColumns)
    .from(users)
    .where(condition)
    .orderBy(desc(IS_COACH), sql`lower(${personColumns.displayName})`, users.id);
}

function matchUsersInRooms(executor: Executor, roomIds: string[] | SQLWrapper) {
  const memberIds = executor
    .select({ id: roomMembers.userId })
    .from(roomMembers)
    .where(inArray(roomMembers.roomId, roomIds));
  return inArray(users.id, memberIds);
}

function matchTeammates(executor: Executor, userId: string) {
  const teamIds = executor
    .select({ id: rooms.id })
    .from(rooms)
    .innerJoin(roomMembers, matchMember(rooms.id, userId))
    .where(eq(rooms.kind, 'team'));
  return and(matchUsersInRooms(executor, teamIds), ne(users.id, userId));
}

export async function listMembers(executor: Executor, roomId: string, userId: string) {
  await getMemberRoom(executor, roomId, userId);
  return listPeople(executor, matchUsersInRooms(executor, [roomId]));
}

export function listCoaches(executor: Executor, roomId: string) {
  return listPeople(executor, and(IS_COACH, matchUsersInRooms(executor, [roomId])));
}

export function listTeammates(executor: Executor, userId: string) {
  return listPeople(executor, matchTeammates(executor, userId));
}

export async function areTeammates(executor: Executor, userId: string, peerId: string) {
  const condition = and(eq(users.id, peerId), matchTeammates(executor, userId));
  return (await executor.$count(users, condition)) > 0;
}
