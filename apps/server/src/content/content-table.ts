import type { Transaction } from '@muster/db/client';
import type { ContentTable } from '@muster/db/schema/catalogue';
import { getTableName, sql } from 'drizzle-orm';

/** Makes `items` the table's current content, archives the rest, and returns a line per change. */
export async function replaceContent<Item extends { id: string }>(
  tx: Transaction,
  table: ContentTable<Item>,
  items: readonly Item[],
): Promise<string[]> {
  const storedIds = new Set((await tx.select({ id: table.id }).from(table)).map((row) => row.id));
  const { rows: written } = await tx.execute<{ id: string }>(sql`
    insert into ${table} (id, data)
    select item ->> 'id', item from jsonb_array_elements(${JSON.stringify(items)}) as item
    on conflict (id) do update set data = excluded.data, is_archived = false
    where ${table.data} is distinct from excluded.data or ${table.isArchived}
    returning id`);
  const { rows: archived } = await tx.execute<{ id: string }>(sql`
    update ${table} set is_archived = true
    where not is_archived and id <> all(${sql.param(items.map((item) => item.id))})
    returning id`);

  const name = getTableName(table);
  return [
    ...written.map(({ id }) => `${name}: ${storedIds.has(id) ? 'updated' : 'added'} ${id}`),
    ...archived.map(({ id }) => `${name}: archived ${id}`),
  ];
}
