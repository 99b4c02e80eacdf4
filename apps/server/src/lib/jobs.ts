import { setTimeout as delay } from 'node:timers/promises';
import type { Database, Executor } from '@muster/db/client';
import { sql } from 'drizzle-orm';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
} from 'graphile-worker';
import type { Logger } from 'pino';
import type { z } from 'zod';

const RESTART_DELAY_MS = 1000;
const JOB_CONCURRENCY = 4;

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

/** A handler that throws is retried with exponential backoff. */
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

/** Inside a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  executor: Executor,
  jobType: JobType<Payload>,
  payload: Payload,
  { runAt, jobKey }: EnqueueOptions = {},
): Promise<void> {
  await executor.execute(sql`
    select 1 from graphile_worker.add_job(
      ${jobType.name}, ${JSON.stringify(payload)}::json,
      run_at => ${runAt ?? null}, job_key => ${jobKey ?? null})`);
}

/** Drops the worker's message text, which quotes job errors and so could quote user data. */
function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger((scope) => (level: string, _message, metadata) => {
    if (level !== 'error') return;
    logger.error({ job: scope.taskIdentifier, err: metadata?.error }, 'Job queue error');
  });
}

export function migrateJobQueue(db: Database, logger: Logger): Promise<void> {
  return runMigrations({ pgPool: db.$client, logger: createWorkerLogger(logger) });
}

function createRunner(
  db: Database,
  handlers: readonly JobHandler[],
  logger: Logger,
): Promise<Runner> {
  return run({
    pgPool: db.$client,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, `stop` does not wait for a job's result to be written, and it runs again.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(logger),
    taskList: Object.fromEntries(
      handlers.map((handler) => [handler.name, (payload: unknown) => handler.run(payload)]),
    ),
    parsedCronItems: parseCronItems(
      handlers.flatMap(({ name, schedule }) => (schedule ? { task: name, match: schedule } : [])),
    ),
  });
}

/** A runner shuts down when it cannot write a job's result, so a new one is started in its place. */
export async function startJobRunner(
  db: Database,
  handlers: readonly JobHandler[],
  logger: Logger,
) {
  let runner: Runner | null = null;
  let pendingRestart = Promise.resolve();
  let isStopped = false;

  const logError = (err: unknown) => logger.error({ err }, 'Job runner failed');

  async function startRunner() {
    runner = await createRunner(db, handlers, logger);
    runner.promise.catch(logError);
    runner.events.once('pool:fatalError', () => {
      pendingRestart = restartRunner();
    });
  }

  async function restartRunner() {
    runner = null;
    while (!runner && !isStopped) {
      await delay(RESTART_DELAY_MS);
      await startRunner().catch(logError);
    }
  }

  await startRunner();
  return {
    async stop() {
      isStopped = true;
      await pendingRestart;
      await runner?.stop();
    },
  };
}
