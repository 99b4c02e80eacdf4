import type { Database } from '@muster/db/client';
import { users } from '@muster/db/schema/users';
import { sql } from 'drizzle-orm';

/** Invalidates every phone's cursor. Returns the number of accounts. */
export async function rotateEpochs(db: Database): Promise<number> {
  const { rowCount } = await db.update(users).set({ epoch: sql`gen_random_uuid()` });
  return rowCount ?? 0;
}
