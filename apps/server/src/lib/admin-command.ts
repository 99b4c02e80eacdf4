import type { Database } from '@muster/db/client';
import { openDatabase } from './database';
import { parseEnvironment } from './environment';
import { createLogger } from './logger';
import { databaseSettingsSchema } from './settings';

/** Runs a back-office action on `DATABASE_URL` and prints the lines that it returns. */
export async function runWithDatabase(action: (db: Database) => Promise<string[]>): Promise<void> {
  const settings = parseEnvironment(databaseSettingsSchema, process.env);
  const db = await openDatabase(settings.DATABASE_URL, createLogger('warn'));
  try {
    console.log((await action(db)).join('\n'));
  } finally {
    await db.$client.end();
  }
}
