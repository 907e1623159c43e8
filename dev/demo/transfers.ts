import { addMonths } from '../../domain/calendar/days';
import { createOperation } from '../../domain/payments/api';
import { saveQuickRepeat } from '../../domain/quickRepeat/api';
import { transferRequest } from '../transferRequest';
import type { DemoPart } from './demoPart';
import { SAMPLE_PAYEES } from './payees';

export const transfers: DemoPart = {
  async primeSimulator({ bank }) {
    for (const { label, name, iban, ...behaviour } of Object.values(
      SAMPLE_PAYEES,
    )) {
      await bank.simulator.put(`/payees/${iban}`, {
        holders: [name],
        ...behaviour,
      });
    }
  },

  async seed({ customer, today }) {
    const giulia = await customer('giulia');
    const payer = { ...giulia, accountId: (await giulia.mainAccount()).id };
    const { match: landlady, closeMatch: farm, joint: friends } = SAMPLE_PAYEES;

    for (const [name, { iban }, amountCents, purpose] of [
      ['Annika Lindt', friends, 6400, 'Biglietti del concerto'],
      ['Cascina Verde Soc. Coop.', farm, 2800, 'Cassetta della settimana'],
    ] as const) {
      await giulia.pay(
        await transferRequest(payer, { name, iban }, { amountCents, purpose }),
      );
    }

    const body = await transferRequest(payer, landlady, {
      kind: 'transfer',
      amountCents: 65_000,
      purpose: 'Affitto',
      executionDate: addMonths(`${today.slice(0, 8)}02`, 1),
    });
    const rent = await giulia.authorise(
      await giulia.call(createOperation, { body }),
    );
    await giulia.call(saveQuickRepeat, {
      body: { operationId: rent.id, label: 'Affitto' },
    });
  },
};
