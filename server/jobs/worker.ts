import {
  Logger,
  run,
  runMigrations,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import { once } from 'node:events';
import { createPool } from '../database/pool';
import { logFailure } from '../failures';
import type { Services } from '../services';
import type { Job } from './job';
import { repeat } from './repeat';

// Jobs mostly wait on gateways, holding no database connection meanwhile.
const CONCURRENT_JOBS = 100;
const QUEUE_POOL_SIZE = 3;
const COMPLETION_BATCH_MS = 100;
const RESTART_PAUSE_MS = 250;

const asTask =
  (job: Job, services: Services): Task =>
  payload =>
    job.run(payload, services).catch((error: Error) => {
      logFailure(services.log, 'job failed', { job: job.name, error });
      // The queue stores and logs this message, so it must hold no customer's data.
      throw new Error('see the server log');
    });

/**
 * After some database errors the queue's runner begins to shut itself down, and may never
 * finish. So this returns as soon as it begins, and the caller starts another.
 */
async function workUntil(stopping: AbortSignal, options: RunnerOptions) {
  const runner = await run(options);
  await Promise.allSettled([
    once(runner.events, 'pool:gracefulShutdown', { signal: stopping }),
  ]);
  const stopped = Promise.allSettled([runner.stop(), runner.promise]);
  if (stopping.aborted) await stopped;
}

export async function startWorker(jobs: Job[], services: Services) {
  const { log, settings, db } = services;
  const pgPool = createPool(
    { connectionString: settings.DATABASE_URL, max: QUEUE_POOL_SIZE },
    log,
  );
  const options: RunnerOptions = {
    pgPool,
    taskList: Object.fromEntries(
      jobs.map(job => [job.name, asTask(job, services)]),
    ),
    parsedCronItems: [],
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.warn(message);
    }),
    preset: {
      worker: {
        concurrentJobs: CONCURRENT_JOBS,
        localQueue: { size: CONCURRENT_JOBS + 1 },
        completeJobBatchDelay: COMPLETION_BATCH_MS,
        failJobBatchDelay: COMPLETION_BATCH_MS,
      },
    },
  };

  // The queue installs its own tables, so processes that start together take turns.
  await db.transaction(async tx => {
    await tx.run("select pg_advisory_xact_lock(hashtext('install queue'))");
    await runMigrations(options);
  });

  const working = repeat(RESTART_PAUSE_MS, stopping =>
    workUntil(stopping, options).catch((error: Error) =>
      logFailure(log, 'worker failed', { error }),
    ),
  );
  return { stop: () => working.stop().then(() => pgPool.end()) };
}
