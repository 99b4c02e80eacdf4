import type { Executor } from '@muster/db/client';
import { sql } from 'drizzle-orm';
import type { z } from 'zod';

export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export interface JobHandler {
  name: string;
  /** A crontab expression, in UTC. */
  schedule?: string;
  run(payload: unknown): Promise<void>;
}

/** A handler that throws is retried with backoff. It must be idempotent: a job can run twice. */
export function handleJob<Payload>(
  { name, payloadSchema }: JobType<Payload>,
  handler: (payload: Payload) => Promise<void>,
): JobHandler {
  return { name, run: (payload) => handler(payloadSchema.parse(payload)) };
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
}

/** Inside a transaction, the jobs exist only if that transaction commits. */
export async function enqueueJobs<Payload>(
  executor: Executor,
  jobType: JobType<Payload>,
  jobs: readonly (EnqueueOptions & { payload: Payload })[],
): Promise<void> {
  const specs = jobs.map(({ payload, runAt, jobKey }) => ({
    identifier: jobType.name,
    payload,
    run_at: runAt,
    job_key: jobKey,
  }));
  await executor.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)))`);
}

export function enqueueJob<Payload>(
  executor: Executor,
  jobType: JobType<Payload>,
  payload: Payload,
  options?: EnqueueOptions,
): Promise<void> {
  return enqueueJobs(executor, jobType, [{ payload, ...options }]);
}
