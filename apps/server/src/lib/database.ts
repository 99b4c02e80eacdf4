import { createDatabase, type Database } from '@muster/db/client';
import { migrateDatabase } from '@muster/db/migrate';
import type { Logger } from 'pino';
import { OperatorError } from './errors';
import { migrateJobQueue } from './job-runner';

export async function connectDatabase(url: string, logger: Logger): Promise<Database> {
  const db = createDatabase(url, (err) => logger.warn({ err }, 'Database connection lost'));
  try {
    await db.$client.query('select 1');
  } catch (error) {
    await db.$client.end();
    const reason = (error instanceof Error && error.message) || 'connection refused';
    throw new OperatorError(
      `Cannot connect to PostgreSQL (${reason}): set DATABASE_URL to a running database, such as postgres://user:password@localhost:5432/muster.`,
    );
  }
  return db;
}

/** Connects and applies pending migrations. */
export async function openDatabase(url: string, logger: Logger): Promise<Database> {
  const db = await connectDatabase(url, logger);
  await migrateDatabase(db, () => migrateJobQueue(db, logger));
  return db;
}
