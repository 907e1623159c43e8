import { bookMovement, createAccount } from '../../domain/accounts/backoffice';
import type { DemoPart } from './demoPart';

export const accounts: DemoPart = {
  async seed({ bank, customer }) {
    const balances = [
      ['giulia', 425_860],
      ['marco', 10_000],
      ['sara', 0],
    ] as const;
    for (const [name, amountCents] of balances) {
      const { id } = await bank.backoffice.call(createAccount, {
        body: { customerId: (await customer(name)).id, type: 'current' },
      });
      if (amountCents === 0) continue;
      await bank.backoffice.call(bookMovement, {
        params: { id },
        body: { amountCents, description: 'Primo versamento' },
      });
    }
  },
};
