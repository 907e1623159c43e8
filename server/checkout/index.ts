import { romeDay } from '../../domain/calendar/days';
import * as api from '../../domain/checkout/api';
import { receiptName } from '../../domain/checkout/receiptName';
import { findAccount } from '../accounts/accounts';
import type { Area } from '../area';
import { findCustomer } from '../customers/customers';
import { route } from '../http/route';
import { findOperation } from '../payments/operations';
import { renderPdf } from '../pdf/renderPdf';
import { listOperations } from './listOperations';
import { receiptFor } from './receipt';

export const checkout: Area = {
  routes: [
    route(api.listOperations, ({ customerId, query }, { db, clock }) =>
      listOperations(db, customerId, query, romeDay(clock.now())),
    ),

    route(
      api.getReceipt,
      async ({ customerId, params, query }, { db, clock }) => {
        const operation = await findOperation(db, customerId, params.id);
        const customer = await findCustomer(db, customerId);
        const { iban } = await findAccount(db, customerId, operation.accountId);
        const language = query.language ?? customer.language;
        const payer = { ...customer, iban, language };
        return {
          content: await renderPdf(receiptFor(operation, payer, clock.now())),
          fileName: receiptName(operation.reference, language),
        };
      },
    ),
  ],
};
