import { createRequire } from 'node:module';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './client';

// Resolved through the package name, because the server's bundle moves this module.
const packageFile = createRequire(import.meta.url).resolve('@muster/db/package.json');
const MIGRATIONS_DIRECTORY = path.join(path.dirname(packageFile), 'migrations');

/** Applies pending migrations. An advisory lock serialises instances that start together. */
export async function migrateDatabase(
  db: Database,
  migrateJobQueue: () => Promise<void>,
): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('muster.migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobQueue();
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
