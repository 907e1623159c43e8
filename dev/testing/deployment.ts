import { systemClock } from '../../server/clock';
import { openDatabase } from '../../server/database/database';
import { createLog } from '../../server/log';
import {
  createDatabaseIfMissing,
  dropDatabase,
  throwawayDatabaseUrl,
} from '../database';
import { devEnvironment } from '../environment';
import { httpClient } from '../httpClient';
import { startSimulator } from '../simulator/startSimulator';

/** What server processes need around them: an empty database, the simulator and their settings. */
export async function prepareDeployment(clock = systemClock) {
  const databaseUrl = throwawayDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const db = await openDatabase(databaseUrl, 2, createLog('silent'));
  const simulator = await startSimulator({ port: 0, clock });
  const environment = Object.assign(
    devEnvironment(databaseUrl, simulator.url),
    { PORT: '0' },
  );

  return {
    clock,
    databaseUrl,
    db,
    environment,
    /** The clients of the server that answers at `url`. */
    connect(url: string) {
      const backoffice = httpClient(url, environment.BACKOFFICE_KEY);
      const network = httpClient(url, environment.NETWORK_KEY);
      simulator.linkTo({ backoffice, network });
      return { url, db, backoffice, network, simulator, clock };
    },
    async remove() {
      await Promise.all([simulator.stop(), db.close()]);
      await dropDatabase(databaseUrl);
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof prepareDeployment>>;
export type DeployedBank = ReturnType<Deployment['connect']>;
