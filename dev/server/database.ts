import { userInfo } from 'node:os';
import { connectDatabase } from '@muster/server/lib/database';
import { createLogger } from '@muster/server/lib/logger';
import { sql, type SQL } from 'drizzle-orm';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/muster_dev`;

/** The URL of another database on the same PostgreSQL server. */
export function getSiblingDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export async function runMaintenanceQuery(query: SQL) {
  const db = await connectDatabase(getSiblingDatabaseUrl('postgres'), createLogger('silent'));
  try {
    return await db.execute(query);
  } finally {
    await db.$client.end();
  }
}

export async function ensureDatabase(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery(
    sql`select from pg_database where datname = ${name}`,
  );
  if (rowCount === 0) await runMaintenanceQuery(sql`create database ${sql.identifier(name)}`);
}
