import type { Database } from '@muster/db/client';
import { appleRequests } from '@muster/db/schema/apple';
import { emailCodes } from '@muster/db/schema/email-codes';
import { sessions } from '@muster/db/schema/sessions';
import { lt, sql } from 'drizzle-orm';
import type { JobHandler } from '../lib/jobs';

export function createExpiryJob(db: Database): JobHandler {
  return {
    name: 'delete_expired_credentials',
    schedule: '20 * * * *',
    async run() {
      for (const table of [sessions, emailCodes, appleRequests]) {
        await db.delete(table).where(lt(table.expiresAt, sql`now()`));
      }
    },
  };
}
