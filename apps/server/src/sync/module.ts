import { pullChangesEndpoint } from '@muster/core/sync/endpoints';
import { writeReceipts } from '@muster/db/schema/records';
import { lt, sql } from 'drizzle-orm';
import type { Dependencies, ServerModule } from '../lib/module';
import { defineRoute } from '../lib/route';
import { pullChanges } from './pull';

/** Far longer than a session lasts without contact, so no retry outlives its receipt in practice. */
const RECEIPT_CUTOFF = sql`now() - interval '1 year'`;

export function createSyncModule({ db }: Dependencies): ServerModule {
  return {
    routes: [
      defineRoute(pullChangesEndpoint, (request) => pullChanges(db, request, request.query)),
    ],
    jobs: [
      {
        name: 'delete_expired_write_receipts',
        schedule: '10 3 * * *',
        async run() {
          await db.delete(writeReceipts).where(lt(writeReceipts.createdAt, RECEIPT_CUTOFF));
        },
      },
    ],
  };
}
