import { Logger, run, type TaskList } from 'graphile-worker';
import { createPool } from '../database/pool';
import type { Services } from '../services';
import type { Job } from './job';

// Jobs mostly wait on gateways, holding no database connection meanwhile.
const CONCURRENT_JOBS = 100;
const QUEUE_POOL_SIZE = 3;
const COMPLETION_BATCH_MS = 100;

export async function startWorker(jobs: Job[], services: Services) {
  const { log, settings, db } = services;
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = payload =>
      job.run(payload, services).catch((error: unknown) => {
        log.error({ job: job.name, error }, 'job failed');
        // The queue stores and logs this message, so it must hold no customer's data.
        throw new Error('see the server log');
      });
  }

  const pgPool = createPool(
    { connectionString: settings.DATABASE_URL, max: QUEUE_POOL_SIZE },
    log,
  );
  const start = () =>
    run({
      pgPool,
      taskList,
      crontab: '',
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
    });

  // The queue installs its own tables on starting, so processes take turns.
  const runner = await db.transaction(async tx => {
    await tx.run("select pg_advisory_xact_lock(hashtext('start worker'))");
    return start();
  });
  return { stop: () => runner.stop().then(() => pgPool.end()) };
}
