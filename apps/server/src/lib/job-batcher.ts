import type { Database } from '@muster/db/client';
import { sql } from 'drizzle-orm';
import type { JobType } from './jobs';

/**
 * Returns a function that resolves once its payloads are committed as jobs. Calls that arrive
 * during one insert share the next, so a burst costs a few commits and one pool connection.
 */
export function createJobBatcher<Payload>(db: Database, { name }: JobType<Payload>) {
  const waitingPayloads: Payload[][] = [];
  let lastInsert = Promise.resolve();

  async function insertWaitingJobs() {
    const specs = waitingPayloads
      .splice(0)
      .flat()
      .map((payload) => ({ identifier: name, payload }));
    await db.execute(sql`
      select count(*) from graphile_worker.add_jobs(array(
        select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)))`);
  }

  return function enqueueJobs(payloads: Payload[]): Promise<void> {
    // The callers of a failed insert get its error, and the next insert still runs.
    if (waitingPayloads.length === 0)
      lastInsert = lastInsert.then(insertWaitingJobs, insertWaitingJobs);
    waitingPayloads.push(payloads);
    return lastInsert;
  };
}
