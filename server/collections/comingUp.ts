import { romeDay } from '../../domain/calendar/days';
import { listUpcomingPayments } from '../../domain/collections/api';
import type { UpcomingPayment } from '../../domain/collections/comingUp';
import { FEE_CENTS } from '../../domain/payments/fees';
import { route } from '../http/route';

const UPCOMING_PAYMENTS = `
  select id, kind, account_id, payee, description, execution_date as date,
    amount_cents + fee_cents as amount_cents
  from operations where customer_id = $1 and status = 'pending' and funds = 'untouched'
  union all
  select id, 'riba', account_id, creditor, description, due_date, amount_cents + $3
  from riba_bills
  where customer_id = $1 and due_date >= $2 and operation_id is null and refused_at is null
  order by date, payee, id`;

export const comingUpRoute = route(
  listUpcomingPayments,
  async ({ customerId }, { db, clock }) => {
    const today = romeDay(clock.now());
    const items = await db.all<UpcomingPayment>(UPCOMING_PAYMENTS, [
      customerId,
      today,
      FEE_CENTS.riba,
    ]);
    return { today, items };
  },
);
