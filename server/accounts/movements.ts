import type { Movement } from '../../domain/accounts/movement';
import { id } from '../../domain/api/schemas';
import type { Queries } from '../database/database';
import { BOOKED, MOVEMENT_COLUMNS, PENDING } from './movementSql';
import type { OwnedAccount } from './pageMovements';

const LATEST_COUNT = 5;

export const latestMovements = (db: Queries, customerId: string) =>
  db.all<Movement>(
    `select ${MOVEMENT_COLUMNS}
     from (select id as shown from accounts where customer_id = $1 and not hidden) accounts,
     lateral (
       (select ${MOVEMENT_COLUMNS}, position from ${BOOKED} where account_id = shown
        order by booking_date desc, position desc limit ${LATEST_COUNT})
       union all
       select ${MOVEMENT_COLUMNS}, position from ${PENDING} where account_id = shown
     ) movements
     order by booking_date desc, position desc, id desc limit ${LATEST_COUNT}`,
    [customerId],
  );

export async function findMovement(
  db: Queries,
  { customerId, accountId }: OwnedAccount,
  movementId: string,
) {
  const entryId = /^\d{1,18}$/.test(movementId) ? movementId : null;
  const holdId = id().isValidSync(movementId) ? movementId : null;
  const movement = await db.find<Movement>(
    `select * from (
       select ${MOVEMENT_COLUMNS} from ${PENDING} where id = $4::uuid
       union all
       select ${MOVEMENT_COLUMNS} from ${BOOKED}
       where id = $3 or (category <> 'fees'
         and posting_key in ('operation:' || $4, 'order:' || $4, 'application:' || $4))
     ) movements
     where account_id = (select id from accounts where id = $2 and customer_id = $1)`,
    [customerId, accountId, entryId, holdId],
  );
  // A transfer within the bank has a leg on the payee's account too, but is the payer's alone.
  const payment = await db.first<{ reference: string; feeCents: number }>(
    'select reference, fee_cents from operations where id = $1 and account_id = $2',
    [movement.operationId, accountId],
  );
  return { ...movement, payment: payment ?? null };
}
