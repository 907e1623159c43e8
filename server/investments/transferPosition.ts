import type { InputOf } from '../../domain/api/endpoint';
import type * as backoffice from '../../domain/investments/backoffice';
import { findQuantityFault } from '../../domain/investments/quantity';
import { findCustomer } from '../customers/customers';
import { Problem } from '../http/Problem';
import type { Services } from '../services';
import { findInstrument } from './instruments';
import { addUnits, holdUnits, removeHeldUnits } from './positions';

export async function transferPosition(
  { db, clock }: Services,
  { params, body, idempotencyKey }: InputOf<typeof backoffice.transferPosition>,
) {
  const { id: customerId } = await findCustomer(db, params.id);
  const { instrumentType } = await findInstrument(db, body.isin);
  const fault = findQuantityFault(instrumentType, body.quantity);
  if (fault) throw Problem.at('quantity', fault);

  const units = { ...body, customerId };
  const incoming = body.direction === 'in';
  const transfer = [
    customerId,
    idempotencyKey,
    body.isin,
    incoming ? body.quantity : `-${body.quantity}`,
    body.price,
  ];

  await db.transaction(async tx => {
    const isNew = await tx.run(
      `insert into position_transfers (customer_id, idempotency_key, isin, quantity, price, recorded_at)
       values ($1, $2, $3, $4, $5, $6) on conflict do nothing`,
      [...transfer, clock.now()],
    );
    if (!isNew) {
      const isRepeat = await tx.run(
        `select from position_transfers
         where (customer_id, idempotency_key, isin, quantity, price) = ($1, $2, $3, $4, $5)`,
        transfer,
      );
      if (!isRepeat) throw new Problem('idempotencyConflict');
    } else if (incoming) {
      await addUnits(tx, units);
    } else {
      await holdUnits(tx, units);
      await removeHeldUnits(tx, units);
    }
  });
}
