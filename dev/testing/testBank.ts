import { areas } from '../../server/areas';
import type { Environment } from '../../server/environment';
import { createLog, type Log } from '../../server/log';
import { dropDatabase, throwawayDatabaseUrl } from '../database';
import { loadDemo } from '../demo/loadDemo';
import { startBank } from '../startBank';
import { newCustomer, type CustomerOptions } from './newCustomer';
import { createTestClock } from './testClock';

export interface TestBankOptions {
  /** Loads the demo customers and content. */
  demo?: boolean;
  /** Where the clock starts. */
  now?: string;
  environment?: Environment;
  log?: Log;
}

/** The real server and the simulator, on free ports and a database of their own. */
export async function startTestBank(options: TestBankOptions = {}) {
  const databaseUrl = throwawayDatabaseUrl();
  const clock = createTestClock(options.now);
  const bank = await startBank({
    databaseUrl,
    simulatorPort: 0,
    environment: {
      PORT: '0',
      REQUESTS_PER_MINUTE: '1000000',
      ...options.environment,
    },
    beforeOpening: options.demo ? loadDemo : undefined,
    clock,
    log: options.log ?? createLog('error'),
  });

  return {
    ...bank,
    databaseUrl,
    clock,
    newCustomer: (customer?: CustomerOptions) => newCustomer(bank, customer),
    /** Runs at once all the work that has fallen due. */
    async sweep() {
      for (const sweep of areas.flatMap(area => area.sweeps ?? []))
        await sweep.run(bank.services);
    },
    async stop() {
      await bank.stop();
      await dropDatabase(databaseUrl);
    },
  };
}

export type TestBank = Awaited<ReturnType<typeof startTestBank>>;
