import { canPayFrom, type AccountType } from '../../domain/accounts/account';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';

/** The holder of an account that a creditor may draw on, which a time deposit is not. */
export async function findPayerId(db: Queries, accountId: string) {
  const account = await db.find<{ customerId: string; type: AccountType }>(
    'select customer_id, type from accounts where id = $1',
    [accountId],
  );
  if (!canPayFrom(account)) throw Problem.at('accountId', 'accountCannotPay');
  return account.customerId;
}
