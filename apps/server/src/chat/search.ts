import { SEARCH_PAGE_SIZE } from '@muster/core/chat/endpoints';
import type { Message } from '@muster/core/chat/message';
import { sumBy } from '@muster/core/lib/math';
import type { Executor } from '@muster/db/client';
import { messages, roomMembers, rooms } from '@muster/db/schema/chat';
import { and, inArray, not, sql, type SQL } from 'drizzle-orm';
import { matchMember } from './membership';
import { listMessages } from './message-queries';

/** How many of the user's most recent messages are scanned before the trigram index is used. */
const RECENT_SCAN_COUNT = 10_000;
/** Scanning a room up to this size is cheaper than an index lookup. */
const MAX_SMALL_ROOM_SIZE = 1000;
const NEWEST_FIRST = sql`messages.created_at desc, messages.id desc`;

interface Search {
  /** `size` is an upper bound on the room's message count. */
  rooms: { id: string; size: number }[];
  isMatch: SQL;
  isBeforeCursor: SQL;
}

function matchText(text: string): SQL {
  return sql`text ilike ${`%${text.replace(/[\\%_]/g, '\\$&')}%`}`;
}

function matchOlderThan(messageId: string | undefined): SQL {
  if (messageId === undefined) return sql`true`;
  const createdAt = sql`(select created_at from messages where id = ${messageId})`;
  return sql`(created_at, id) < (${createdAt}, ${messageId})`;
}

async function selectIds(executor: Executor, query: SQL): Promise<string[]> {
  const { rows } = await executor.execute<{ id: string }>(query);
  return rows.map(({ id }) => id);
}

/** One ordered branch for each room lets PostgreSQL merge them and stop at a full page. */
function buildRecentScanQuery(search: Search): SQL {
  const branches = search.rooms.map(
    ({ id }) => sql`(
      select id, text, created_at from messages where room_id = ${id} and ${search.isBeforeCursor}
      order by ${NEWEST_FIRST} limit ${RECENT_SCAN_COUNT})`,
  );
  return sql`
    select id from (
      select * from (${sql.join(branches, sql` union all `)}) messages
      order by ${NEWEST_FIRST} limit ${RECENT_SCAN_COUNT}) messages
    where ${search.isMatch} order by ${NEWEST_FIRST} limit ${SEARCH_PAGE_SIZE}`;
}

/** `materialized` fixes the plan: the trigram index for large rooms and a scan for small ones. */
function buildIndexQuery(search: Search): SQL {
  const smallRoomIds = search.rooms
    .filter(({ size }) => size <= MAX_SMALL_ROOM_SIZE)
    .map(({ id }) => id);
  const largeRoomIds = search.rooms
    .filter(({ size }) => size > MAX_SMALL_ROOM_SIZE)
    .map(({ id }) => id);
  return sql`
    with candidates as materialized (
      select id, text, created_at from messages where ${inArray(messages.roomId, smallRoomIds)}
      union all
      select id, text, created_at from messages
      where ${inArray(messages.roomId, largeRoomIds)} and ${search.isMatch})
    select id from candidates messages where ${search.isMatch} and ${search.isBeforeCursor}
    order by ${NEWEST_FIRST} limit ${SEARCH_PAGE_SIZE}`;
}

/**
 * The trigram index returns matches unordered, so it is slow for a common word, while an ordered
 * scan is slow for a rare one. The scan therefore runs first, with a bound, and the index is used
 * only if the scan neither filled a page nor covered the whole history.
 */
async function findMatchIds(executor: Executor, search: Search): Promise<string[]> {
  const recentIds = await selectIds(executor, buildRecentScanQuery(search));
  const isHistoryCovered = sumBy(search.rooms, ({ size }) => size) <= RECENT_SCAN_COUNT;
  if (recentIds.length === SEARCH_PAGE_SIZE || isHistoryCovered) return recentIds;
  return selectIds(executor, buildIndexQuery(search));
}

export async function searchMessages(
  executor: Executor,
  userId: string,
  { q, beforeId }: { q: string; beforeId?: string },
): Promise<Message[]> {
  const memberRooms = await executor
    .select({ id: rooms.id, size: rooms.revision })
    .from(rooms)
    .innerJoin(roomMembers, matchMember(rooms.id, userId));
  if (memberRooms.length === 0) return [];

  const search = {
    rooms: memberRooms,
    isMatch: matchText(q),
    isBeforeCursor: matchOlderThan(beforeId),
  };
  const matchIds = await findMatchIds(executor, search);
  // A tombstone has no text and never matches, but a message can be deleted between the queries.
  const isResult = and(inArray(messages.id, matchIds), not(messages.deleted));
  return listMessages(executor, isResult, { orderBy: [NEWEST_FIRST] });
}
