import { SEARCH_PAGE_SIZE } from '@muster/core/chat/endpoints';
import type { Message } from '@muster/core/chat/message';
import type { Executor } from '@muster/db/client';
import { messages, roomMembers, rooms } from '@muster/db/schema/chat';
import { and, desc, ilike, inArray, not, sql, type SQL } from 'drizzle-orm';
import { matchMember } from './membership';
import { listMessages } from './message-queries';

/** How many of a room's messages are scanned in order before the trigram index is used. */
const RECENT_SCAN_COUNT = 2000;
const NEWEST_FIRST = [desc(messages.createdAt), desc(messages.id)];

interface SearchFilter {
  pattern: string;
  isBeforeCursor: SQL;
}

function createFilter(text: string, beforeId?: string): SearchFilter {
  const cursorTime = sql`(select created_at from messages where id = ${beforeId})`;
  return {
    pattern: `%${text.replace(/[\\%_]/g, '\\$&')}%`,
    isBeforeCursor: beforeId ? sql`(created_at, id) < (${cursorTime}, ${beforeId})` : sql`true`,
  };
}

function scanRecentMessages(executor: Executor, userId: string, filter: SearchFilter) {
  const matchIds = sql<string[]>`array(
    select id::text from (
      select id, text from messages
      where room_id = rooms.id and ${filter.isBeforeCursor}
      order by created_at desc, id desc limit ${RECENT_SCAN_COUNT}) recent
    where text ilike ${filter.pattern} limit ${SEARCH_PAGE_SIZE})`;
  return executor
    .select({ roomId: rooms.id, revision: rooms.revision, matchIds })
    .from(rooms)
    .innerJoin(roomMembers, matchMember(rooms.id, userId));
}

async function searchIndex(executor: Executor, roomIds: string[], filter: SearchFilter) {
  if (roomIds.length === 0) return [];
  const isMatch = and(
    inArray(messages.roomId, roomIds),
    ilike(messages.text, filter.pattern),
    filter.isBeforeCursor,
  );
  // `materialized` stops the planner from scanning a whole room in date order instead.
  const { rows } = await executor.execute<{ id: string }>(sql`
    with matches as materialized (select id, created_at from messages where ${isMatch})
    select id from matches order by created_at desc, id desc limit ${SEARCH_PAGE_SIZE}`);
  return rows.map(({ id }) => id);
}

/**
 * The trigram index returns matches unordered, so it is slow for a common word, while an ordered
 * scan is slow for a rare one. Each room's recent messages are therefore scanned first, and the
 * index is used only for the rooms whose scan neither filled a page nor covered the history.
 */
export async function searchMessages(
  executor: Executor,
  userId: string,
  { q, beforeId }: { q: string; beforeId?: string },
): Promise<Message[]> {
  const filter = createFilter(q, beforeId);
  const scans = await scanRecentMessages(executor, userId, filter);
  const unfinishedRoomIds = scans
    .filter((scan) => scan.matchIds.length < SEARCH_PAGE_SIZE && scan.revision > RECENT_SCAN_COUNT)
    .map((scan) => scan.roomId);
  const matchIds = [
    ...scans.flatMap((scan) => scan.matchIds),
    ...(await searchIndex(executor, unfinishedRoomIds, filter)),
  ];

  const isResult = and(sql`${messages.id} = any(${sql.param(matchIds)})`, not(messages.deleted));
  return listMessages(executor, isResult, { orderBy: NEWEST_FIRST, limit: SEARCH_PAGE_SIZE });
}
