import type { Account } from '../../domain/accounts/account';
import type { Queries } from '../database/database';
import { ACCOUNT_COLUMNS } from './accounts';
import type { OwnedAccount } from './pageMovements';

type Looks = Partial<Pick<Account, 'customName' | 'colour' | 'hidden'>>;

export const personaliseAccount = (
  db: Queries,
  { customerId, accountId }: OwnedAccount,
  { customName, colour, hidden }: Looks,
) =>
  db.find<Account>(
    `update accounts set custom_name = case when $3 then nullif($4, '') else custom_name end,
       colour = coalesce($5, colour), hidden = coalesce($6, hidden)
     where customer_id = $1 and id = $2 returning ${ACCOUNT_COLUMNS}`,
    [
      customerId,
      accountId,
      customName !== undefined,
      customName,
      colour,
      hidden,
    ],
  );
