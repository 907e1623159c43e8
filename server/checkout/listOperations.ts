import type { InputOf } from '../../domain/api/endpoint';
import { DEFAULT_PAGE_SIZE } from '../../domain/api/schemas';
import type * as api from '../../domain/checkout/api';
import type { Queries } from '../database/database';
import { OPERATION_COLUMNS } from '../payments/operations';
import type { OwnedOperation } from '../payments/paymentHandler';

// The cursor is the id of the last payment on the page before.
const pageOf = (filter: string, key = 'authorised_at', order = 'desc') => `
  select ${OPERATION_COLUMNS} from operations
  where customer_id = $1 and authorised_at is not null and ${filter}
    and ($2::uuid is null or (${key}, id) ${order === 'desc' ? '<' : '>'}
      ((select ${key} from operations where id = $2 and customer_id = $1), $2))
  order by ${key} ${order}, id ${order} limit $3`;

const PAGES = {
  all: pageOf('true'),
  scheduled: pageOf(
    "status = 'pending' and funds = 'untouched'",
    'execution_date',
    'asc',
  ),
  pending: pageOf("status = 'pending' and funds <> 'untouched'"),
  past: pageOf("status <> 'pending'"),
};

export async function listOperations(
  db: Queries,
  customerId: string,
  {
    group,
    cursor,
    limit = DEFAULT_PAGE_SIZE,
  }: InputOf<typeof api.listOperations>['query'],
) {
  const rows = await db.unprepared<OwnedOperation>(PAGES[group ?? 'all'], [
    customerId,
    cursor,
    limit + 1,
  ]);
  const items = rows.slice(0, limit);
  return {
    items,
    nextCursor: rows.length > limit ? items.at(-1)?.id : undefined,
  };
}
