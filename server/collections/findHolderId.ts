import type { Queries } from '../database/database';

export async function findHolderId(db: Queries, accountId: string) {
  const { customerId } = await db.find<{ customerId: string }>(
    'select customer_id from accounts where id = $1',
    [accountId],
  );
  return customerId;
}
