import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { findAccount, openAccount } from '../accounts/accounts';
import { findBreaches } from '../findBreaches';
import { releaseHold, tryHold } from './holds';
import { post } from './post';

const bank = bankForTests();
const words = { description: 'Prova', category: 'other' };
const at = new Date();
const OVERDRAFT_CENTS = 500;

const credit = (accountId, amountCents) => [
  { accountId, amountCents, ...words },
  { bankAccount: 'otherChannels', amountCents: -amountCents },
];

test('the database refuses a posting that does not sum to zero', async () => {
  const anna = await bank.newCustomer({ balanceCents: 100 });
  const legs = [credit(anna.accountId, 50)[0], credit(anna.accountId, 49)[1]];
  await expect(post(bank.db, { key: randomUUID(), at, legs })).rejects.toThrow(
    'sum to zero',
  );
  expect(await anna.balances()).toEqual({ available: 100, accounting: 100 });
});

test.each([
  'update entries set amount_cents = 1',
  'delete from entries',
  'truncate entries cascade',
  "update audit_events set action = ''",
  'delete from audit_events',
])('the database refuses "%s"', async sql => {
  await expect(bank.db.unprepared(sql)).rejects.toThrow('append-only');
});

test('reconciliation names an account whose balance has left its entries', async () => {
  const { accountId } = await bank.newCustomer();
  const shift = by =>
    bank.db.run(
      'update accounts set balance_cents = balance_cents + $2 where id = $1',
      [accountId, by],
    );
  await shift(1);
  expect(await findBreaches(bank.db, at)).toEqual([
    { invariant: 'Every balance equals its entries', ids: [accountId] },
  ]);
  await shift(-1);
});

test('any run of postings, replays, holds and releases agrees with a plain model', async () => {
  const { id: customerId } = await bank.newCustomer();
  const steps = fc.array(
    fc.record({
      action: fc.constantFrom(
        'credit',
        'replay',
        'move',
        'hold',
        'release',
        'book',
      ),
      pick: fc.nat(100),
      cents: fc.integer({ min: 1, max: 2000 }),
    }),
    { minLength: 10, maxLength: 30 },
  );

  const property = fc.asyncProperty(steps, async run => {
    const open = async () => ({
      ...(await openAccount(bank.db, bank.services, {
        customerId,
        type: 'current',
        overdraftCents: OVERDRAFT_CENTS,
      })),
      balance: 0,
    });
    const accounts = [await open(), await open()];
    const holds = [];
    const postings = [];
    const available = account =>
      holds.reduce(
        (left, hold) =>
          left - (hold.open && hold.account === account ? hold.cents : 0),
        account.balance,
      );
    const book = async posting => {
      postings.push({ key: randomUUID(), at, ...posting });
      expect(await bank.db.transaction(tx => post(tx, postings.at(-1)))).toBe(
        true,
      );
    };

    for (const { action, pick, cents } of run) {
      const [account, other] = pick % 2 ? accounts : accounts.toReversed();
      const hold = holds[pick % holds.length];
      const earlier = postings[pick % postings.length];

      if (action === 'credit') {
        await book({ legs: credit(account.id, cents) });
        account.balance += cents;
      } else if (action === 'move') {
        await book({
          legs: [credit(account.id, -cents)[0], credit(other.id, cents)[0]],
        });
        account.balance -= cents;
        other.balance += cents;
      } else if (action === 'replay' && earlier) {
        expect(await bank.db.transaction(tx => post(tx, earlier))).toBe(false);
      } else if (action === 'hold') {
        const id = randomUUID();
        const covered = cents <= available(account) + OVERDRAFT_CENTS;
        const wanted = {
          id,
          accountId: account.id,
          amountCents: cents,
          at,
          ...words,
        };
        expect(await tryHold(bank.db, wanted)).toBe(covered);
        holds.push({ id, account, cents, open: covered });
      } else if (action === 'release' && hold) {
        await releaseHold(bank.db, hold.id);
        hold.open = false;
      } else if (action === 'book' && hold) {
        await book({
          holdId: hold.id,
          legs: credit(hold.account.id, -hold.cents),
        });
        hold.account.balance -= hold.cents;
        hold.open = false;
      }

      for (const modelled of accounts) {
        expect(
          await findAccount(bank.db, customerId, modelled.id),
        ).toMatchObject({
          accountingBalanceCents: modelled.balance,
          availableBalanceCents: available(modelled),
        });
      }
    }
  });
  await fc.assert(property, { numRuns: 30 });
});
