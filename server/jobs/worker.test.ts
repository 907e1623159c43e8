import { expect, onTestFinished, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { topUpRequest } from '../../dev/testing/topUps';
import { enqueue } from './job';
import { startWorker } from './worker';

const bank = bankForTests();

const BLOCKED = `from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;

/** A payment reaches the queue only if its first attempt goes unanswered. */
async function payAtSecondAttempt(customer) {
  await bank.simulator.put('/faults/topup', { mode: 'down', times: 1 });
  return customer.pay(topUpRequest(customer));
}

test('payments still leave after the queue loses two connections at once', async () => {
  const anna = await bank.newCustomer();
  await bank.db.unprepared(`
    create function wait_for_test() returns trigger language plpgsql
    as 'begin perform pg_advisory_xact_lock(1); return null; end'`);
  await bank.db.unprepared(`
    create trigger wait_for_test before delete on graphile_worker._private_jobs
    execute function wait_for_test()`);

  await bank.db.transaction(async tx => {
    await tx.run('select pg_advisory_xact_lock(1)');
    for (const completions of [1, 2]) {
      await payAtSecondAttempt(anna);
      await expect
        .poll(() => bank.db.run(`select ${BLOCKED}`))
        .toBe(completions);
    }
    await bank.db.run(`select pg_terminate_backend(pid) ${BLOCKED}`);
    await expect.poll(() => bank.db.run(`select ${BLOCKED}`)).toBe(0);
  });

  expect(await payAtSecondAttempt(anna)).toMatchObject({
    status: 'executed',
  });
});

test('a runner whose first look-up of its tasks is cut is replaced', async () => {
  let ran = false;
  const job = { name: 'probe', run: async () => void (ran = true) };
  const waiting = `from pg_locks where not granted and relation = 'graphile_worker._private_tasks'::regclass
    and database = (select oid from pg_database where datname = current_database())`;

  await bank.db.transaction(async tx => {
    await tx.unprepared('lock graphile_worker._private_tasks in share mode');
    onTestFinished((await startWorker([job], bank.services)).stop);
    await expect
      .poll(() => bank.db.run(`select pg_terminate_backend(pid) ${waiting}`))
      .toBe(1);
    await expect.poll(() => bank.db.run(`select ${waiting}`)).toBe(0);
  });

  await enqueue(bank.db, job, {});
  await expect.poll(() => ran, { timeout: 40_000 }).toBe(true);
});
