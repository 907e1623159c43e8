import {
  Logger,
  run,
  runMigrations,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import { once } from 'node:events';
import type { Pool } from 'pg';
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
// A healthy runner looks for jobs every two seconds.
const STALL_MS = 10_000;

const asTask =
  (job: Job, services: Services): Task =>
  payload =>
    job.run(payload, services).catch((error: Error) => {
      logFailure(services.log, 'job failed', { job: job.name, error });
      // The queue stores and logs this message, so it must hold no customer's data.
      throw new Error('see the server log');
    });

/** Ends when the runner begins to shut down, or has long neither fetched nor started a job. */
async function watch({ events }: Runner, stopping: AbortSignal) {
  const ended = new AbortController();
  const end = () => ended.abort();
  let active = false;
  const stall = setInterval(
    () => (active ? (active = false) : end()),
    STALL_MS,
  );
  events.on('localQueue:getJobs:complete', () => (active = true));
  events.on('job:start', () => (active = true));
  events.on('pool:gracefulShutdown', end);
  stopping.addEventListener('abort', end, { signal: ended.signal });
  if (!stopping.aborted) await once(ended.signal, 'abort');
  clearInterval(stall);
}

/**
 * A cut connection can leave the queue's runner shutting down for ever, or failing every fetch
 * on an error that it has cached. Either way this returns, and the caller starts another.
 */
async function workUntil(
  stopping: AbortSignal,
  options: RunnerOptions,
  pgPool: Pool,
) {
  // A runner shares nothing with the last: the queue keeps its caches by options object.
  const runner = await run({ ...options, pgPool }).catch((error: Error) => {
    void pgPool.end();
    throw error;
  });
  await watch(runner, stopping);
  const stopped = Promise.allSettled([runner.stop(), runner.promise]).then(() =>
    pgPool.end(),
  );
  if (stopping.aborted) await stopped;
}

export async function startWorker(jobs: Job[], services: Services) {
  const { log, settings, db } = services;
  const newPool = () =>
    createPool(
      { connectionString: settings.DATABASE_URL, max: QUEUE_POOL_SIZE },
      log,
    );
  const options: RunnerOptions = {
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
    const pgPool = newPool();
    await runMigrations({ ...options, pgPool }).finally(() => pgPool.end());
  });

  return repeat(RESTART_PAUSE_MS, stopping =>
    workUntil(stopping, options, newPool()).then(
      () => stopping.aborted || log.warn('job runner replaced'),
      (error: Error) => logFailure(log, 'worker failed', { error }),
    ),
  );
}
