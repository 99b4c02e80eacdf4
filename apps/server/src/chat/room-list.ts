import { canModerate, type Actor } from '@muster/core/chat/permissions';
import { MAX_UNREAD_COUNT, type Room } from '@muster/core/chat/room';
import type { Executor } from '@muster/db/client';
import { messages, roomMembers, rooms } from '@muster/db/schema/chat';
import { users } from '@muster/db/schema/users';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { matchMember } from './membership';
import { listMessages } from './message-queries';
import { personColumns } from './people';

const DELETED_PEER_NAME = 'Deleted account';

const MEMBER_IDS = sql<string[]>`array(
  select user_id::text from room_members members where members.room_id = rooms.id)`;

const PEER_ID = sql`(
  select user_id from room_members peers
  where rooms.kind = 'direct' and peers.room_id = rooms.id and peers.user_id <> room_members.user_id)`;

const LAST_MESSAGE_ID = sql<string | null>`(
  select id from messages where room_id = rooms.id and not deleted order by position desc limit 1)`;

const UNREAD_COUNT = sql<number>`(
  select count(*)::int from (
    select from messages
    where room_id = rooms.id and position > room_members.read_position
      and not deleted and sender_id <> room_members.user_id
    order by position limit ${MAX_UNREAD_COUNT}) unread)`;

export async function listRooms(executor: Executor, actor: Actor): Promise<Room[]> {
  // One statement, so that each room's revision, last message and unread count agree.
  const selections = await executor
    .select({
      room: rooms,
      membership: roomMembers,
      peer: personColumns,
      memberIds: MEMBER_IDS,
      lastMessageId: LAST_MESSAGE_ID,
      unreadCount: UNREAD_COUNT,
    })
    .from(rooms)
    .innerJoin(roomMembers, matchMember(rooms.id, actor.id))
    .leftJoin(users, eq(users.id, PEER_ID))
    .orderBy(rooms.name, rooms.id);

  const lastMessageIds = selections.flatMap(({ lastMessageId }) => lastMessageId ?? []);
  const isLastMessage = and(inArray(messages.id, lastMessageIds), not(messages.deleted));
  const lastMessages = await listMessages(executor, isLastMessage);
  const lastMessagesByRoomId = new Map(lastMessages.map((message) => [message.roomId, message]));

  return selections.map(({ room, membership, peer, ...selection }) => ({
    id: room.id,
    kind: room.kind,
    name: room.name ?? peer?.displayName ?? DELETED_PEER_NAME,
    memberIds: selection.memberIds,
    peer,
    isPeerBlocked: membership.isPeerBlocked,
    joinCode: canModerate(actor) ? room.joinCode : null,
    revision: room.revision,
    readPosition: membership.readPosition,
    unreadCount: selection.unreadCount,
    lastMessage: lastMessagesByRoomId.get(room.id) ?? null,
  }));
}
