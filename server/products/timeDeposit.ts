import { addDays, romeDay } from '../../domain/calendar/days';
import { voiceOf } from '../../domain/products/productRules';
import {
  depositQuoteOf,
  type DepositTerms,
} from '../../domain/products/timeDeposit';
import { openAccount } from '../accounts/accounts';
import { smsAmount } from '../auth/approval';
import { post } from '../ledger/post';
import { depositPapers } from './papers/depositPapers';
import type { ProductHandler } from './productHandler';

export const timeDeposit: ProductHandler<DepositTerms> = {
  papers: depositPapers,
  describe: ({ params: { amountCents, months } }) => ({
    it: `deposito di ${smsAmount(amountCents, 'it')} per ${months} mesi`,
    en: `a deposit of ${smsAmount(amountCents, 'en')} for ${months} months`,
  }),
  fundsNeeded: ({ params }) => params,

  async onApproved(tx, application, bank) {
    const { id, customerId, params, language, signedAt } = application;
    const at = bank.clock.now();
    const quote = depositQuoteOf(application);
    const opened = await openAccount(tx, bank, {
      customerId,
      type: 'timeDeposit',
    });
    const words = {
      description: voiceOf(language).say(
        'Apertura conto deposito',
        'Time deposit opened',
      ),
      category: 'savings',
    } as const;

    await post(tx, {
      key: `application:${id}`,
      at,
      holdId: id,
      legs: [
        {
          ...words,
          accountId: params.accountId,
          amountCents: -quote.principalCents,
        },
        { ...words, accountId: opened.id, amountCents: quote.principalCents },
      ],
    });
    // The money has been held since signing, so it earns from then.
    const maturesOn = addDays(romeDay(new Date(signedAt ?? at)), quote.days);
    await tx.run(
      `insert into deposits (application_id, account_id, linked_account_id, principal_cents,
         gross_cents, withholding_cents, stamp_duty_cents, matures_on)
       values ($1, $2, $3, $4, $5, $6, $7, $8)`,
      [
        id,
        opened.id,
        params.accountId,
        quote.principalCents,
        quote.grossCents,
        quote.withholdingCents,
        quote.stampDutyCents,
        maturesOn,
      ],
    );
    return opened.id;
  },
};
