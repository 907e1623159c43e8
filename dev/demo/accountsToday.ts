import { bookMovement } from '../../domain/accounts/backoffice';
import { addDays } from '../../domain/calendar/days';
import { CARD } from './accountHabits';
import type { DemoPart } from './demoPart';

/** With her transfers and her top-up, these are the movements on Giulia's Home. */
export const accountsToday: DemoPart = {
  async seed({ bank, customer, today }) {
    const { id } = await (await customer('giulia')).mainAccount();
    await bank.backoffice.call(bookMovement, {
      params: { id },
      body: {
        amountCents: 3200,
        category: 'transfers',
        counterparty: 'Niccolò D’Angelo',
        description: 'Il mio biglietto del concerto',
      },
    });
    await bank.backoffice.call(bookMovement, {
      params: { id },
      body: {
        amountCents: -1850,
        category: 'shopping',
        counterparty: 'Libreria Controvento',
        description: CARD,
        valueDate: addDays(today, -1),
      },
    });
  },
};
