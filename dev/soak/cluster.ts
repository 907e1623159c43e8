import { join } from 'node:path';
import { migrate } from '../../server/database/migrate';
import type { Deployment } from '../testing/deployment';
import { startRelay } from '../testing/relay';
import { startServerProcess } from '../testing/serverProcess';

/** Two server processes on one database, behind a round-robin balancer. */
export async function startCluster(deployment: Deployment) {
  await migrate(deployment.databaseUrl);
  const errorLines: string[] = [];
  const start = () =>
    startServerProcess(
      ['--import', 'tsx', join(__dirname, 'serverEntry.ts')],
      {
        ...deployment.environment,
        CLOCK_OFFSET_MS: String(deployment.clock.now().getTime() - Date.now()),
      },
      line => /^\{"level":[56]0/.test(line) && errorLines.push(line),
    );

  let [first, second] = await Promise.all([start(), start()]);
  let connections = 0;
  const balancer = await startRelay(() => ({
    host: '127.0.0.1',
    port: (connections++ % 2 ? first : second).port,
  }));

  return {
    ...deployment.connect(`http://127.0.0.1:${balancer.port}`),
    errorLines,
    /** Kills the process that has run longer, and starts another in its place. */
    async killOne() {
      await first.stop('SIGKILL');
      [first, second] = [second, await start()];
    },
    async stop() {
      balancer.stop();
      await Promise.all([first.stop(), second.stop()]);
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
