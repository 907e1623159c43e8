import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '../../scripts/serverBuild';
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

/** The production build outside the checkout, an empty database and the simulator. */
export async function prepareDeployment() {
  const buildFolder = await mkdtemp(join(tmpdir(), 'limpida-server-'));
  const databaseUrl = throwawayDatabaseUrl();
  await Promise.all([
    buildServer(buildFolder),
    createDatabaseIfMissing(databaseUrl),
  ]);
  const db = await openDatabase(databaseUrl, 2, createLog('silent'));
  const simulator = await startSimulator({ port: 0, clock: systemClock });
  const environment = Object.assign(
    devEnvironment(databaseUrl, simulator.url),
    { PORT: '0' },
  );

  return {
    buildFolder,
    databaseUrl,
    db,
    environment,
    /** The clients of the server that answers at `url`. */
    connect(url: string) {
      const backoffice = httpClient(url, environment.BACKOFFICE_KEY);
      const network = httpClient(url, environment.NETWORK_KEY);
      simulator.linkTo({ backoffice, network });
      return { url, db, backoffice, network, simulator, clock: systemClock };
    },
    async remove() {
      await Promise.all([
        simulator.stop(),
        db.close(),
        rm(buildFolder, { recursive: true }),
      ]);
      await dropDatabase(databaseUrl);
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof prepareDeployment>>;
export type DeployedBank = ReturnType<Deployment['connect']>;
