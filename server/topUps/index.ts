import * as api from '../../domain/topUps/api';
import { putOperator } from '../../domain/topUps/backoffice';
import type { Operator } from '../../domain/topUps/operator';
import type { Area } from '../area';
import { route } from '../http/route';

const RECENT_NUMBERS = 8;
const NUMBER_COLUMNS = 'id, phone, name, operator, amount_cents, topped_up_at';

const LIST_NUMBERS = `
  select ${NUMBER_COLUMNS} from top_up_numbers where customer_id = $1
  order by phone = (select phone from customers where id = $1) desc, topped_up_at desc
  limit ${RECENT_NUMBERS}`;

const PUT_OPERATOR = `
  insert into phone_operators (id, name, in_service, rank) values ($1, $2, $3, coalesce($4, 100))
  on conflict (id) do update
    set name = $2, in_service = $3, rank = coalesce($4, phone_operators.rank)
  returning id, name, in_service`;

export const topUps: Area = {
  routes: [
    route(api.listOperators, async (_call, { db }) => ({
      items: await db.all<Operator>(
        'select id, name, in_service from phone_operators order by rank, id',
      ),
    })),

    route(putOperator, ({ params, body }, { db }) =>
      db.find<Operator>(PUT_OPERATOR, [
        params.id,
        body.name,
        body.inService,
        body.rank,
      ]),
    ),

    route(api.listRecentNumbers, async ({ customerId }, { db }) => ({
      items: await db.all<api.RecentNumber>(LIST_NUMBERS, [customerId]),
    })),

    route(api.nameNumber, ({ customerId, params, body }, { db }) =>
      db.find<api.RecentNumber>(
        `update top_up_numbers set name = $3 where customer_id = $1 and id = $2
         returning ${NUMBER_COLUMNS}`,
        [customerId, params.id, body.name],
      ),
    ),

    route(api.forgetNumber, async ({ customerId, params }, { db }) => {
      await db.find(
        'delete from top_up_numbers where customer_id = $1 and id = $2 returning id',
        [customerId, params.id],
      );
    }),
  ],
};
