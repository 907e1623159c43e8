import { bookMovement } from '../../domain/accounts/backoffice';
import { addDays, romeMoment } from '../../domain/calendar/days';
import { formatMobileNumber } from '../../domain/identifiers/mobileNumber';
import { saveQuickRepeat } from '../../domain/quickRepeat/api';
import { putOperator } from '../../domain/topUps/backoffice';
import type { DemoPart } from './demoPart';
import { DEMO_LOGINS } from './logins';
import { OPERATOR_OUT_OF_SERVICE, PHONE_LINES } from './phoneLines';

const LUCA = '+393380007215';

const EARLIER = [
  {
    phone: DEMO_LOGINS.giulia.phone,
    name: null,
    operator: 'Iliad',
    cents: 1000,
    daysAgo: 27,
  },
  { phone: LUCA, name: 'Luca', operator: 'TIM', cents: 1000, daysAgo: 31 },
  {
    phone: '+393200009038',
    name: 'Nonna',
    operator: 'CoopVoce',
    cents: 2000,
    daysAgo: 46,
  },
];

export const topUps: DemoPart = {
  async primeSimulator({ bank }) {
    for (const { phone, line } of PHONE_LINES)
      await bank.simulator.put(`/phones/${phone}`, line);
  },

  async seed({ bank, customer, today }) {
    const giulia = await customer('giulia');
    const account = await giulia.mainAccount();
    for (const { phone, name, operator, cents, daysAgo } of EARLIER) {
      const bookingDate = addDays(today, -daysAgo);
      await bank.backoffice.call(bookMovement, {
        params: { id: account.id },
        body: {
          amountCents: -cents,
          description: `Ricarica ${operator}`,
          counterparty: formatMobileNumber(phone),
          category: 'phone',
          bookingDate,
        },
      });
      // No call can make a top-up in the past.
      await bank.db.run(
        `insert into top_up_numbers (customer_id, phone, name, operator, amount_cents, topped_up_at)
         values ($1, $2, $3, lower($4), $5, $6)`,
        [
          giulia.id,
          phone,
          name,
          operator,
          cents,
          romeMoment(bookingDate, '18:20'),
        ],
      );
    }

    const { id } = await giulia.pay({
      accountId: account.id,
      kind: 'topUp',
      amountCents: 1000,
      payload: { operator: 'tim', phone: LUCA },
    });
    await giulia.call(saveQuickRepeat, {
      body: { operationId: id, label: 'Ricarica Luca' },
    });
    await bank.backoffice.call(putOperator, {
      params: { id: OPERATOR_OUT_OF_SERVICE.id },
      body: { name: OPERATOR_OUT_OF_SERVICE.name, inService: false },
    });
  },
};
