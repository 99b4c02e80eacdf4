import { randomBytes } from 'node:crypto';
import {
  ensureDatabase,
  getSiblingDatabaseUrl,
  runMaintenanceQuery,
} from '@muster/dev/server/database';
import { sql } from 'drizzle-orm';

export async function createScratchDatabase() {
  const name = `muster_test_${randomBytes(6).toString('hex')}`;
  const url = getSiblingDatabaseUrl(name);
  await ensureDatabase(url);
  return {
    url,
    drop: () => runMaintenanceQuery(sql`drop database ${sql.identifier(name)} with (force)`),
  };
}
