import type { Room } from '@muster/core/chat/room';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from '../columns';
import { createOwnerColumn, users } from './users';

export const rooms = pgTable('rooms', {
  id: uuid().primaryKey().defaultRandom(),
  kind: text().$type<Room['kind']>().notNull(),
  /** Null for a direct room. */
  name: text(),
  joinCode: text().unique('rooms_join_code_unique'),
  /** The sorted user ids of a direct room, which limits each pair to one room. */
  directKey: text().unique('rooms_direct_key_unique'),
  /** Incremented by every change to a message. The row lock makes its order the commit order. */
  revision: bigint({ mode: 'number' }).notNull().default(0),
});

function createRoomColumn() {
  return uuid()
    .notNull()
    .references(() => rooms.id, { onDelete: 'cascade' });
}

export const roomMembers = pgTable(
  'room_members',
  {
    roomId: createRoomColumn(),
    userId: createOwnerColumn(),
    readPosition: bigint({ mode: 'number' }).notNull().default(0),
    /** In a direct room, whether this member has blocked the other. */
    isPeerBlocked: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.userId] }), index().on(table.userId)],
);

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    uploaderId: createOwnerColumn(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
    /** A JPEG without metadata. */
    bytes: bytea().notNull(),
  },
  (table) => [index().on(table.uploaderId)],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    roomId: createRoomColumn(),
    position: bigint({ mode: 'number' }).notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    /** Null in a tombstone. */
    senderId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    replyToId: uuid().references((): AnyPgColumn => messages.id, { onDelete: 'set null' }),
    pinned: boolean().notNull().default(false),
    deleted: boolean().notNull().default(false),
    // `now()` is the start of the transaction, which can precede the wait for the room's lock.
    createdAt: timestamptz()
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  (table) => [
    uniqueIndex().on(table.roomId, table.position),
    index().on(table.roomId, table.revision),
    index().on(table.roomId, table.createdAt),
    index().on(table.senderId),
    uniqueIndex()
      .on(table.photoId)
      .where(sql`${table.photoId} is not null`),
    index()
      .on(table.replyToId)
      .where(sql`${table.replyToId} is not null`),
    index('messages_pinned_index')
      .on(table.roomId)
      .where(sql`${table.pinned}`),
    index('messages_search_index').using('gin', table.roomId, table.text.op('gin_trgm_ops')),
  ],
);
