import {
  pensionFundOf,
  type PensionStatement,
} from '../../domain/investments/pension';
import type { Queries } from '../database/database';

export async function readPensionFund(db: Queries, customerId: string) {
  const member = await db.first<{ statement: PensionStatement }>(
    'select statement from pension_funds where customer_id = $1',
    [customerId],
  );
  return member ? pensionFundOf(customerId, member.statement) : null;
}

export async function savePensionStatement(
  db: Queries,
  customerId: string,
  statement: PensionStatement,
) {
  await db.find(
    `insert into pension_funds (customer_id, statement) select id, $2 from customers where id = $1
     on conflict (customer_id) do update set statement = excluded.statement returning customer_id`,
    [customerId, statement],
  );
}
