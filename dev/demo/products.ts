import { bookMovement } from '../../domain/accounts/backoffice';
import { addDays } from '../../domain/calendar/days';
import { decideApplication } from '../../domain/products/backoffice';
import { acceptWithCode, applyAndSign } from '../signAsCustomer';
import { savingsAccountOf } from './accounts';
import type { DemoPart } from './demoPart';
import { publishOffers } from './offers';
import { DEMO_PROPOSALS, propose } from './proposals';

const DEPOSIT_CENTS = 500_000;

export const products: DemoPart = {
  async seed({ bank, today, customer }) {
    await publishOffers(bank.backoffice);
    const giulia = await customer('giulia');

    await propose(bank, giulia.id, DEMO_PROPOSALS.lapsed);
    await acceptWithCode(
      giulia,
      await propose(bank, giulia.id, DEMO_PROPOSALS.recent),
    );
    await propose(bank, giulia.id, DEMO_PROPOSALS.fresh);

    const { id: accountId } = await savingsAccountOf(giulia);
    await bank.backoffice.call(bookMovement, {
      params: { id: accountId },
      body: {
        amountCents: DEPOSIT_CENTS,
        description: 'Rimborso titoli',
        category: 'savings',
        bookingDate: addDays(today, -4),
      },
    });
    const deposit = await applyAndSign(giulia, 'timeDeposit', {
      accountId,
      amountCents: DEPOSIT_CENTS,
      months: 12,
    });
    await bank.backoffice.call(decideApplication, {
      params: deposit,
      body: { decision: 'approved' },
    });
  },
};
