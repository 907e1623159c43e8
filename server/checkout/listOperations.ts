import type { InputOf } from '../../domain/api/endpoint';
import { DEFAULT_PAGE_SIZE } from '../../domain/api/schemas';
import type { Day } from '../../domain/calendar/days';
import type * as api from '../../domain/checkout/api';
import type { Queries } from '../database/database';
import { pageById } from '../database/pageById';
import { OPERATION_COLUMNS } from '../payments/operations';
import type { OwnedOperation } from '../payments/paymentHandler';

// It must agree with `stageOf`, which labels each row.
const GROUP = `
  case when status <> 'pending' then 'past'
       when funds = 'untouched' or execution_date > $4 then 'scheduled'
       else 'pending' end`;

// The cursor is the id of the last payment on the page before.
const pageBy = (key: string, order: 'asc' | 'desc') => `
  select ${OPERATION_COLUMNS} from operations
  where customer_id = $1 and authorised_at is not null and ($3::text is null or $3 = ${GROUP})
    and ($2::uuid is null or (${key}, id) ${order === 'desc' ? '<' : '>'}
      ((select ${key} from operations where id = $2 and customer_id = $1), $2))
  order by ${key} ${order}, id ${order} limit $5`;

const SOONEST_FIRST = pageBy('execution_date', 'asc');
const NEWEST_FIRST = pageBy('authorised_at', 'desc');

export async function listOperations(
  db: Queries,
  customerId: string,
  query: InputOf<typeof api.listOperations>['query'],
  today: Day,
) {
  const { group, cursor, limit = DEFAULT_PAGE_SIZE } = query;
  const rows = await db.unprepared<OwnedOperation>(
    group === 'scheduled' ? SOONEST_FIRST : NEWEST_FIRST,
    [customerId, cursor, group, today, limit + 1],
  );
  return pageById(rows, limit);
}
