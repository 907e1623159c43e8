import {
  canPayFrom,
  type Account,
  type AccountType,
} from '../../domain/accounts/account';
import { italianIban } from '../../domain/identifiers/iban';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import type { Services } from '../services';

export const ACCOUNT_COLUMNS = `id, customer_id, iban, type, custom_name, colour, hidden, overdraft_cents,
  balance_cents - held_cents as available_balance_cents,
  balance_cents as accounting_balance_cents, 'EUR' as currency`;

export const listAccounts = (db: Queries, customerId: string) =>
  db.all<Account>(
    `select ${ACCOUNT_COLUMNS} from accounts where customer_id = $1 order by number`,
    [customerId],
  );

export const findAccount = (
  db: Queries,
  customerId: string,
  accountId: string,
) =>
  db.find<Account>(
    `select ${ACCOUNT_COLUMNS} from accounts where customer_id = $1 and id = $2`,
    [customerId, accountId],
  );

export async function findPayingAccount(
  db: Queries,
  customerId: string,
  accountId: string,
) {
  const account = await findAccount(db, customerId, accountId);
  if (!canPayFrom(account)) throw Problem.at('accountId', 'accountCannotPay');
  return account;
}

export async function openAccount(
  db: Queries,
  { settings, clock }: Pick<Services, 'settings' | 'clock'>,
  account: { customerId: string; type: AccountType; overdraftCents?: number },
) {
  const { accountNumber } = await db.find<{ accountNumber: number }>(
    "select nextval('account_numbers') as account_number from customers where id = $1",
    [account.customerId],
  );
  const iban = italianIban({
    abi: settings.BANK_ABI,
    cab: settings.BANK_CAB,
    accountNumber,
  });
  return db.find<{ id: string; iban: string }>(
    `insert into accounts (number, customer_id, iban, type, overdraft_cents, opened_at)
     values ($1, $2, $3, $4, $5, $6) returning id, iban`,
    [
      accountNumber,
      account.customerId,
      iban,
      account.type,
      account.overdraftCents ?? 0,
      clock.now(),
    ],
  );
}
