import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { bytea } from '../columns';

/** Videos and images of the catalogue. `name` is a hash of the bytes plus the file extension. */
export const contentMedia = pgTable('content_media', {
  name: text().primaryKey(),
  contentType: text().notNull(),
  byteLength: integer().notNull(),
});

/** Fixed-size slices, so that a byte range reads only the rows that it overlaps. */
export const contentMediaChunks = pgTable(
  'content_media_chunks',
  {
    mediaName: text()
      .notNull()
      .references(() => contentMedia.name, { onDelete: 'cascade' }),
    chunkIndex: integer().notNull(),
    bytes: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.mediaName, table.chunkIndex] })],
);
