import { expect, onTestFinished, test, vi } from 'vitest';
import { prepareDeployment } from '../../dev/testing/deployment';
import { newInstrument } from '../../dev/testing/newInstrument';
import { newInvestor } from '../../dev/testing/newInvestor';
import { startServerProcess } from '../../dev/testing/serverProcess';
import { createTestClock } from '../../dev/testing/testClock';
import { migrate } from '../database/migrate';
import { readSettings } from '../environment';
import { findBreaches } from '../findBreaches';
import { createLog } from '../log';
import { startServer } from '../startServer';
import { FOLLOW_LEASE_MS } from './followOrder';
import { listPositions } from './positions';

test('an order that fills while its process is being killed is booked once by the next', async () => {
  const clock = createTestClock();
  const { db, databaseUrl, environment, connect, remove } =
    await prepareDeployment(clock);
  onTestFinished(remove);
  await migrate(databaseUrl);
  const doomed = await startServerProcess(
    ['--import', 'tsx', 'server/main.ts'],
    environment,
  );
  onTestFinished(() => doomed.stop('SIGKILL'));
  const bank = connect(doomed.url);
  const { simulator } = bank;

  const { isin } = await newInstrument(bank);
  const anna = await newInvestor(bank);
  await simulator.put('/faults/market', {
    mode: 'late',
    delayMs: 60_000,
    times: 1,
  });
  await anna.submit('buy', isin, '10');
  await vi.waitFor(() => expect(simulator.books).toHaveLength(1), 5000);
  await doomed.stop('SIGKILL');
  expect(await listPositions(db, anna.id)).toEqual([]);

  clock.advance(FOLLOW_LEASE_MS);
  const next = await startServer({
    settings: readSettings(environment),
    clock,
    log: createLog('error'),
  });
  onTestFinished(next.stop);
  await expect
    .poll(() => listPositions(db, anna.id), { timeout: 10_000 })
    .toMatchObject([{ quantity: '10' }]);
  expect(simulator.books).toHaveLength(1);
  expect(await findBreaches(db, clock.now())).toEqual([]);
}, 90_000);
