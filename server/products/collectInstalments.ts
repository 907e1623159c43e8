import { randomUUID } from 'node:crypto';
import { MINUTE_MS, romeDay } from '../../domain/calendar/days';
import type { Language } from '../../domain/language';
import { voiceOf } from '../../domain/products/productRules';
import type { Queries } from '../database/database';
import type { Sweep } from '../jobs/sweeps';
import { tryHold } from '../ledger/holds';
import { post } from '../ledger/post';

interface DueInstalment {
  applicationId: string;
  number: number;
  accountId: string;
  principalCents: number;
  interestCents: number;
  feeCents: number;
  months: number;
  language: Language;
}

async function collect(tx: Queries, due: DueInstalment, at: Date) {
  const { applicationId, number, accountId, months } = due;
  const oldest = await tx.first<{ number: number }>(
    `select number from instalments where application_id = $1 and paid_at is null
     order by number limit 1 for update`,
    [applicationId],
  );
  if (oldest?.number !== number) return;

  const amountCents = due.principalCents + due.interestCents + due.feeCents;
  const debit = {
    accountId,
    description: voiceOf(due.language).say(
      `Rata ${number} di ${months} del prestito`,
      `Loan instalment ${number} of ${months}`,
    ),
    category: 'loans',
  } as const;
  const holdId = randomUUID();
  if (!(await tryHold(tx, { ...debit, id: holdId, amountCents, at }))) return;

  await post(tx, {
    key: `instalment:${applicationId}:${number}`,
    at,
    holdId,
    legs: [
      { ...debit, amountCents: -amountCents },
      { bankAccount: 'loans', amountCents: due.principalCents },
      { bankAccount: 'interest', amountCents: due.interestCents },
      { bankAccount: 'fees', amountCents: due.feeCents },
    ],
  });
  await tx.run(
    'update instalments set paid_at = $3 where application_id = $1 and number = $2',
    [applicationId, number, at],
  );
}

/** An instalment that the account cannot cover waits, and the later ones wait behind it. */
export const collectInstalments: Sweep = {
  name: 'collectInstalments',
  everyMs: MINUTE_MS,
  async run({ db, clock }) {
    const due = await db.all<DueInstalment>(
      `select instalments.*, language, params -> 'months' as months
       from instalments join applications on applications.id = application_id
       join accounts on accounts.id = account_id
       where paid_at is null and due_on <= $1
         and balance_cents - held_cents + overdraft_cents >= principal_cents + interest_cents + fee_cents
       order by due_on`,
      [romeDay(clock.now())],
    );
    for (const instalment of due)
      await db.transaction(tx => collect(tx, instalment, clock.now()));
  },
};
