import { romeDay } from '../../domain/calendar/days';
import {
  loanQuoteOf,
  type LoanTerms,
} from '../../domain/products/personalLoan';
import { voiceOf } from '../../domain/products/productRules';
import { smsAmount } from '../auth/approval';
import { post } from '../ledger/post';
import { legsWithBank } from './legsWithBank';
import { loanPapers } from './papers/loanPapers';
import type { ProductHandler } from './productHandler';

export const personalLoan: ProductHandler<LoanTerms> = {
  papers: loanPapers,
  describe: ({ params: { amountCents, months } }) => ({
    it: `prestito di ${smsAmount(amountCents, 'it')} in ${months} mesi`,
    en: `a loan of ${smsAmount(amountCents, 'en')} over ${months} months`,
  }),

  async onApproved(tx, application, { clock }) {
    const { id, params, conditions, language } = application;
    const { say } = voiceOf(language);
    const at = clock.now();
    await post(tx, {
      key: `application:${id}`,
      at,
      legs: legsWithBank(params.accountId, [
        [
          'loans',
          params.amountCents,
          say('Erogazione prestito', 'Loan paid out'),
        ],
        [
          'fees',
          -conditions.setUpFeeCents,
          say('Spese di istruttoria', 'Loan set-up fee'),
        ],
        [
          'withheldTax',
          -conditions.stampDutyCents,
          say('Imposta di bollo sul prestito', 'Stamp duty on the loan'),
        ],
      ]),
    });
    await tx.run(
      `insert into instalments
         (application_id, account_id, fee_cents, number, principal_cents, interest_cents, due_on)
       select $1, $2, $3, number, "principalCents", "interestCents",
         $4::date + make_interval(months => number)
       from json_to_recordset($5)
         as schedule (number integer, "principalCents" bigint, "interestCents" bigint)`,
      [
        id,
        params.accountId,
        conditions.feePerInstalmentCents,
        romeDay(at),
        JSON.stringify(loanQuoteOf(application).schedule),
      ],
    );
  },
};
