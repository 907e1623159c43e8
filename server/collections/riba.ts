import type { RibaDetails, RibaPayload } from '../../domain/collections/riba';
import { paidThrough } from '../gateways/paymentOrder';
import type { PaymentHandler } from '../payments/paymentHandler';
import { lockBill, requireDue } from './ribaBills';

export const riba: PaymentHandler<RibaPayload, RibaDetails> = {
  ...paidThrough('billers'),

  async prepare({ customerId, payload }, { db, clock }) {
    const {
      amountCents,
      number,
      creditor,
      creditorTaxCode,
      description,
      dueDate,
    } = requireDue(await lockBill(db, customerId, payload.billId, clock.now()));
    return {
      amountCents,
      details: { number, creditor, creditorTaxCode, description, dueDate },
    };
  },

  async onAuthorised(tx, { id, customerId, payload }, now) {
    const bill = requireDue(
      await lockBill(tx, customerId, payload.billId, now),
    );
    await tx.run('update riba_bills set operation_id = $2 where id = $1', [
      bill.id,
      id,
    ]);
  },

  async onEnded(tx, { status, payload }) {
    if (status === 'executed') return;
    await tx.run('update riba_bills set operation_id = null where id = $1', [
      payload.billId,
    ]);
  },
};
