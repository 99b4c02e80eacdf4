import { setTimeout as delay } from 'node:timers/promises';
import type { Database } from '@muster/db/client';
import { sql } from 'drizzle-orm';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
} from 'graphile-worker';
import type { Logger } from 'pino';
import type { JobHandler } from './jobs';

const RESTART_DELAY_MS = 1000;
const JOB_CONCURRENCY = 4;
/** Longer than a job runs. graphile-worker's own timeout is fixed at four hours. */
const LOCK_TIMEOUT = sql`interval '2 minutes'`;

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

/** Releases the jobs of a runner that was killed or lost its connection, so that they run again. */
function createUnlockHandler(db: Database): JobHandler {
  return {
    name: 'unlock_abandoned_jobs',
    schedule: '* * * * *',
    async run() {
      await db.execute(sql`
        select graphile_worker.force_unlock_workers(array(
          select locked_by from graphile_worker.jobs where locked_at < now() - ${LOCK_TIMEOUT}))`);
    },
  };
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
    runner = await createRunner(db, [...handlers, createUnlockHandler(db)], logger);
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
