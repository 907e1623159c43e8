import type { AccountType } from '../../domain/accounts/account';
import type { Language } from '../../domain/language';
import { matchPayee } from '../../domain/transfers/matchPayee';
import type { Queries } from '../database/database';
import type { Settings } from '../environment';
import type { Verification } from '../gateways/vop';

interface OwnPayee {
  accountId: string;
  type: AccountType;
  customerId: string;
  fullName: string;
  language: Language;
}

const NO_SUCH_ACCOUNT = 'AC01';
const NOT_FOR_THIS_ACCOUNT = 'AG01';
const RECEIVED = { it: 'Bonifico ricevuto', en: 'Transfer received' };

export const isOwnIban = (iban: string, { BANK_ABI }: Settings) =>
  iban.startsWith('IT') && iban.slice(5, 10) === BANK_ABI;

/** The last three characters of a BIC name a branch, and may be left out. */
export const institutionOf = (bic: string) => bic.slice(0, 8);

export const isOwnBic = (bic: string, { BANK_BIC }: Settings) =>
  institutionOf(bic) === institutionOf(BANK_BIC);

const findOwnPayee = (db: Queries, iban: string) =>
  db.first<OwnPayee>(
    `select accounts.id as account_id, type, customer_id, full_name, language
     from accounts join customers on customers.id = customer_id where iban = $1`,
    [iban],
  );

export async function verifyOwnPayee(
  db: Queries,
  name: string,
  iban: string,
): Promise<Verification> {
  const payee = await findOwnPayee(db, iban);
  return payee ? matchPayee(name, [payee.fullName]) : { result: 'unavailable' };
}

/** The movement that credits a transfer to an account here, or the ISO reason why none can. */
export async function creditFor(
  db: Queries,
  transfer: { payeeIban: string; payerName: string; purpose?: string },
) {
  const payee = await findOwnPayee(db, transfer.payeeIban);
  if (payee?.type !== 'current')
    return { reason: payee ? NOT_FOR_THIS_ACCOUNT : NO_SUCH_ACCOUNT };
  return {
    payeeId: payee.customerId,
    credit: {
      accountId: payee.accountId,
      description: transfer.purpose || RECEIVED[payee.language],
      counterparty: transfer.payerName,
      category: 'income' as const,
    },
  };
}
