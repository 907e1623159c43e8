import type { Clock } from '../server/clock';
import { readSettings, type Environment } from '../server/environment';
import type { Log } from '../server/log';
import { startServer } from '../server/startServer';
import { prepareDatabase } from './database';
import { devEnvironment } from './environment';
import { httpClient } from './httpClient';
import { startSimulator } from './simulator/startSimulator';

interface BankOptions {
  databaseUrl: string;
  simulatorPort: number;
  /** Settings that replace the development ones. */
  environment: Environment;
  clock: Clock;
  log: Log;
}

// Development keys may be as short as one likes.
const MIN_SECRET_LENGTH = 1;

/** The real server on a migrated database, with the simulator as its outside world. */
export async function startBank({
  databaseUrl,
  clock,
  log,
  ...options
}: BankOptions) {
  await prepareDatabase(databaseUrl);
  const simulator = await startSimulator({
    port: options.simulatorPort,
    clock,
  });
  const settings = readSettings(
    { ...devEnvironment(databaseUrl, simulator.url), ...options.environment },
    MIN_SECRET_LENGTH,
  );
  const server = await startServer({ settings, clock, log });

  const backoffice = httpClient(server.url, settings.BACKOFFICE_KEY);
  const network = httpClient(server.url, settings.NETWORK_KEY);
  simulator.linkTo({ backoffice, network });

  return {
    url: server.url,
    services: server.services,
    db: server.services.db,
    guest: httpClient(server.url),
    backoffice,
    network,
    simulator,
    async stop() {
      // The simulator goes first, so that no job is left waiting on a silent gateway.
      await simulator.stop();
      await server.stop();
    },
  };
}

export type Bank = Awaited<ReturnType<typeof startBank>>;
