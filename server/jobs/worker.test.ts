import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { topUpRequest } from '../../dev/testing/topUps';

const bank = bankForTests();

const BLOCKED = `from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;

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
      await anna.pay(topUpRequest(anna));
      await expect
        .poll(() => bank.db.run(`select ${BLOCKED}`))
        .toBe(completions);
    }
    await bank.db.run(`select pg_terminate_backend(pid) ${BLOCKED}`);
    await expect.poll(() => bank.db.run(`select ${BLOCKED}`)).toBe(0);
  });

  expect(await anna.pay(topUpRequest(anna))).toMatchObject({
    status: 'executed',
  });
});
