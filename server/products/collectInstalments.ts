import { MINUTE_MS, romeDay } from '../../domain/calendar/days';
import type { Language } from '../../domain/language';
import { voiceOf } from '../../domain/products/productRules';
import type { Queries } from '../database/database';
import { eachApart } from '../jobs/eachApart';
import type { Sweep } from '../jobs/sweeps';
import { debitIfCovered } from '../ledger/debitIfCovered';

interface DueInstalment {
  /** The loan's application. */
  id: string;
  number: number;
  accountId: string;
  principalCents: number;
  interestCents: number;
  feeCents: number;
  months: number;
  language: Language;
}

async function collect(tx: Queries, due: DueInstalment, at: Date) {
  const { id: applicationId, number, accountId, months } = due;
  const oldest = await tx.first<{ number: number }>(
    `select number from instalments where application_id = $1 and paid_at is null
     order by number limit 1 for update`,
    [applicationId],
  );
  if (oldest?.number !== number) return;

  const movement = {
    accountId,
    description: voiceOf(due.language).say(
      `Rata ${number} di ${months} del prestito`,
      `Loan instalment ${number} of ${months}`,
    ),
    category: 'loans',
  } as const;
  const collected = await debitIfCovered(tx, {
    key: `instalment:${applicationId}:${number}`,
    at,
    movement,
    credits: [
      { bankAccount: 'loans', amountCents: due.principalCents },
      { bankAccount: 'interest', amountCents: due.interestCents },
      { bankAccount: 'fees', amountCents: due.feeCents },
    ],
  });
  if (!collected) return;

  await tx.run(
    'update instalments set paid_at = $3 where application_id = $1 and number = $2',
    [applicationId, number, at],
  );
}

/** An instalment that the account cannot cover waits, and the later ones wait behind it. */
export const collectInstalments: Sweep = {
  name: 'collectInstalments',
  everyMs: MINUTE_MS,
  async run(services) {
    const { db, clock } = services;
    const due = await db.all<DueInstalment>(
      `select instalments.*, application_id as id, language, params -> 'months' as months
       from instalments join applications on applications.id = application_id
       join accounts on accounts.id = account_id
       where paid_at is null and due_on <= $1
         and balance_cents - held_cents + overdraft_cents >= principal_cents + interest_cents + fee_cents
       order by due_on`,
      [romeDay(clock.now())],
    );
    await eachApart(services, due, collect);
  },
};
