import type { exportStatement } from '../../../domain/accounts/api';
import { romeDay } from '../../../domain/calendar/days';
import { findCustomer } from '../../customers/customers';
import type { Call } from '../../http/route';
import type { Services } from '../../services';
import { findAccount } from '../accounts';
import { WORDS } from './words';

export async function exportRequest(
  { customerId, params, query }: Call<typeof exportStatement>,
  { db, clock }: Services,
) {
  const account = await findAccount(db, customerId, params.id);
  const customer = await findCustomer(db, customerId);
  const { language = customer.language, ...filter } = query;
  const today = romeDay(clock.now());
  return {
    owned: { customerId, accountId: account.id },
    account,
    holder: customer.fullName,
    language,
    filter,
    today,
    fileName: `${WORDS[language].fileName}-${today}`,
  };
}

export type ExportRequest = Awaited<ReturnType<typeof exportRequest>>;
