import type { Movement } from '@muster/core/catalogue/movement';
import type { Program } from '@muster/core/catalogue/program';
import { boolean, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** Content is archived and never deleted, because enrollments and logs refer to it. */
export function createContentTable<Data>(tableName: string) {
  return pgTable(tableName, {
    id: text().primaryKey(),
    data: jsonb().$type<Data>().notNull(),
    isArchived: boolean().notNull().default(false),
  });
}
export type ContentTable<Data> = ReturnType<typeof createContentTable<Data>>;

export const programs = createContentTable<Program>('programs');
export const movements = createContentTable<Movement>('movements');
