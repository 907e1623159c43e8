import * as api from '../../../domain/accounts/api';
import { firstOf, type Recorder } from './recorder';

export async function accounts({ record, recordAs }: Recorder) {
  const { items } = await record(api.listAccounts);
  const latest = await recordAs({ items: 5 })(api.listLatestMovements);
  const accountOf = new Map(
    latest.items.map(({ id, accountId }) => [id, accountId]),
  );
  for (const { id } of items) {
    const page = await record(api.listMovements, { params: { id }, query: {} });
    for (const movement of page.items) accountOf.set(movement.id, id);
  }
  for (const [movementId, id] of accountOf)
    await recordAs({ when: { movementId } })(api.getMovement, {
      params: { id, movementId },
    });

  const { id } = firstOf(items);
  const params = { id };
  const query = { from: latest.items.at(-1)?.bookingDate };
  await recordAs({ items: Infinity })(api.listMonths, { params, query: {} });
  await record(api.exportMovements, { params, query });
  await record(api.exportStatement, { params, query });
  await record(api.personaliseAccount, { params, body: { hidden: false } });
}
