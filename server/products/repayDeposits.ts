import { MINUTE_MS, romeDay, type Day } from '../../domain/calendar/days';
import type { Language } from '../../domain/language';
import { voiceOf } from '../../domain/products/productRules';
import type { Queries } from '../database/database';
import { eachApart } from '../jobs/eachApart';
import type { Sweep } from '../jobs/sweeps';
import { post } from '../ledger/post';
import { legsWithBank } from './legsWithBank';

interface Deposit {
  accountId: string;
  linkedAccountId: string;
  principalCents: number;
  grossCents: number;
  withholdingCents: number;
  stampDutyCents: number;
  maturesOn: Day;
  language: Language;
}

async function repay(tx: Queries, { id }: { id: string }, at: Date) {
  const deposit = await tx.first<Deposit>(
    `update deposits set repaid_at = $2 from applications
     where id = application_id and id = $1 and repaid_at is null
     returning deposits.*, language`,
    [id, at],
  );
  if (!deposit) return;

  const { accountId, linkedAccountId, principalCents } = deposit;
  const { say } = voiceOf(deposit.language);
  const words = {
    description: say('Rimborso conto deposito', 'Time deposit repaid'),
    category: 'savings',
  } as const;
  await post(tx, {
    key: `maturity:${id}`,
    at,
    valueDate: deposit.maturesOn,
    legs: [
      { ...words, accountId, amountCents: -principalCents },
      { ...words, accountId: linkedAccountId, amountCents: principalCents },
      ...legsWithBank(linkedAccountId, [
        [
          'interest',
          deposit.grossCents,
          say('Interessi conto deposito', 'Time deposit interest'),
        ],
        [
          'withheldTax',
          -deposit.withholdingCents,
          say('Ritenuta sugli interessi', 'Tax withheld on interest'),
        ],
        [
          'withheldTax',
          -deposit.stampDutyCents,
          say('Imposta di bollo sul deposito', 'Stamp duty on the deposit'),
        ],
      ]),
    ],
  });
  await tx.run(
    'update accounts set hidden = true where id = $1 and balance_cents = 0',
    [accountId],
  );
}

export const repayDeposits: Sweep = {
  name: 'repayDeposits',
  everyMs: MINUTE_MS,
  async run(services) {
    const { db, clock } = services;
    const matured = await db.all<{ id: string }>(
      'select application_id as id from deposits where repaid_at is null and matures_on <= $1',
      [romeDay(clock.now())],
    );
    await eachApart(services, matured, repay);
  },
};
