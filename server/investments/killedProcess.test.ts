import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  dropDatabase,
  prepareDatabase,
  throwawayDatabaseUrl,
} from '../../dev/database';
import { devEnvironment } from '../../dev/environment';
import { httpClient } from '../../dev/httpClient';
import { startSimulator } from '../../dev/simulator/startSimulator';
import { newInstrument } from '../../dev/testing/newInstrument';
import { newInvestor } from '../../dev/testing/newInvestor';
import { createTestClock } from '../../dev/testing/testClock';
import { readSettings } from '../environment';
import { findBreaches } from '../findBreaches';
import { createLog } from '../log';
import { startServer } from '../startServer';
import { FOLLOW_LEASE_MS } from './followOrder';
import { listPositions } from './positions';

async function addressOf(child) {
  for await (const line of createInterface(child.stdout)) {
    const { url } = JSON.parse(line);
    if (url) return url;
  }
  throw new Error('The server did not start');
}

test('an order that fills while its process is being killed is booked once by the next', async () => {
  const databaseUrl = throwawayDatabaseUrl();
  await prepareDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const clock = createTestClock();
  const simulator = await startSimulator({ port: 0, clock });
  onTestFinished(simulator.stop);

  const environment = {
    ...devEnvironment(databaseUrl, simulator.url),
    PORT: '0',
  };
  const doomed = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/main.ts'],
    {
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  onTestFinished(() => void doomed.kill('SIGKILL'));
  const url = await addressOf(doomed);
  const bank = {
    url,
    simulator,
    clock,
    backoffice: httpClient(url, environment.BACKOFFICE_KEY),
  };

  const { isin } = await newInstrument(bank);
  const anna = await newInvestor(bank);
  await simulator.put('/faults/market', {
    mode: 'late',
    delayMs: 60_000,
    times: 1,
  });
  await anna.submit('buy', isin, '10');
  await vi.waitFor(() => expect(simulator.books).toHaveLength(1), 5000);
  doomed.kill('SIGKILL');
  await once(doomed, 'exit');

  clock.advance(FOLLOW_LEASE_MS);
  const next = await startServer({
    settings: readSettings(environment),
    clock,
    log: createLog('error'),
  });
  onTestFinished(next.stop);
  const { db } = next.services;
  await expect
    .poll(() => listPositions(db, anna.id), { timeout: 10_000 })
    .toMatchObject([{ quantity: '10' }]);
  expect(simulator.books).toHaveLength(1);
  expect(await findBreaches(db, clock.now())).toEqual([]);
}, 90_000);
