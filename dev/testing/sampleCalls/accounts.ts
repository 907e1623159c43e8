import * as api from '../../../domain/accounts/api';
import * as backoffice from '../../../domain/accounts/backoffice';
import { byId, sample, todayOf } from './sample';

export const accountSamples = [
  ...byId(
    async ({ customer }) => ({ id: customer.accountId }),
    api.listMovements,
    api.listMonths,
    api.exportMovements,
    api.exportStatement,
  ),
  sample(api.getMovement, async ({ customer }) => ({
    params: {
      id: customer.accountId,
      movementId: (await customer.book(100)).id,
    },
  })),
  sample(api.personaliseAccount, ({ customer }) => ({
    params: { id: customer.accountId },
    body: { customName: 'Casa', hidden: false },
  })),
  sample(backoffice.createAccount, ({ customer }) => ({
    body: {
      customerId: customer.id,
      type: 'current' as const,
      overdraftCents: 100,
    },
  })),
  sample(backoffice.bookMovement, scene => ({
    params: { id: scene.customer.accountId },
    body: {
      amountCents: 1250,
      description: 'Rimborso',
      bookingDate: todayOf(scene),
    },
  })),
];
