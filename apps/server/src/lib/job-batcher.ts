import type { Database } from '@muster/db/client';
import { enqueueJobs, type JobType } from './jobs';

/**
 * Returns a function that resolves once its payloads are committed as jobs. Calls that arrive
 * during one insert share the next, so a burst costs a few commits and one pool connection.
 */
export function createJobBatcher<Payload>(db: Database, jobType: JobType<Payload>) {
  const waitingPayloads: Payload[][] = [];
  let lastInsert = Promise.resolve();

  async function insertWaitingJobs() {
    const payloads = waitingPayloads.splice(0).flat();
    const jobs = payloads.map((payload) => ({ payload }));
    await enqueueJobs(db, jobType, jobs);
  }

  return function enqueueInBatch(payloads: Payload[]): Promise<void> {
    // The callers of a failed insert get its error, and the next insert still runs.
    if (waitingPayloads.length === 0)
      lastInsert = lastInsert.then(insertWaitingJobs, insertWaitingJobs);
    waitingPayloads.push(payloads);
    return lastInsert;
  };
}
