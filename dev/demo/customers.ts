import { createCustomer } from '../../domain/customers/backoffice';
import type { DemoPart } from './demoPart';
import { DEMO_LOGINS } from './logins';

export const customers: DemoPart = {
  async seed({ bank }) {
    await Promise.all(
      Object.values(DEMO_LOGINS).map(body =>
        bank.backoffice.call(createCustomer, { body }),
      ),
    );
  },
};
