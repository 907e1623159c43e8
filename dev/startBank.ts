import type { Clock } from '../server/clock';
import { readSettings, type Environment } from '../server/environment';
import type { Log } from '../server/log';
import { startServer } from '../server/startServer';
import { prepareDatabase } from './database';
import { devEnvironment } from './environment';
import { httpClient } from './httpClient';
import { startSimulator, type Simulator } from './simulator/startSimulator';

interface BankOptions {
  databaseUrl: string;
  simulatorPort: number;
  /** Settings that replace the development ones. */
  environment: Environment;
  /** Runs against a server on a private port, so that nobody meets its work half done. */
  beforeOpening?(bank: Bank): Promise<void>;
  clock: Clock;
  log: Log;
}

// Development keys may be as short as one likes.
const MIN_SECRET_LENGTH = 1;

async function serve(
  handedIn: Parameters<typeof startServer>[0],
  simulator: Simulator,
) {
  const server = await startServer(handedIn);
  const backoffice = httpClient(server.url, handedIn.settings.BACKOFFICE_KEY);
  const network = httpClient(server.url, handedIn.settings.NETWORK_KEY);
  simulator.linkTo({ backoffice, network });
  const guest = httpClient(server.url);
  return {
    ...server,
    db: server.services.db,
    guest,
    backoffice,
    network,
    simulator,
  };
}

export type Bank = Awaited<ReturnType<typeof serve>>;

/** The real server on a migrated database, with the simulator as its outside world. */
export async function startBank({
  databaseUrl,
  clock,
  log,
  ...options
}: BankOptions): Promise<Bank> {
  await prepareDatabase(databaseUrl);
  const simulator = await startSimulator({
    port: options.simulatorPort,
    clock,
  });
  const settings = readSettings(
    { ...devEnvironment(databaseUrl, simulator.url), ...options.environment },
    MIN_SECRET_LENGTH,
  );

  if (options.beforeOpening) {
    const privately = {
      ...settings,
      PORT: 0,
      REQUESTS_PER_MINUTE: Number.MAX_SAFE_INTEGER,
    };
    const closedBank = await serve(
      { settings: privately, clock, log },
      simulator,
    );
    await options.beforeOpening(closedBank).finally(closedBank.stop);
  }

  const bank = await serve({ settings, clock, log }, simulator);
  return {
    ...bank,
    async stop() {
      // Together, so that no job is left waiting on a silent gateway.
      await Promise.all([bank.stop(), simulator.stop()]);
    },
  };
}
