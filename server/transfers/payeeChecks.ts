import { MINUTE_MS } from '../../domain/calendar/days';
import type { PayeeCheck } from '../../domain/transfers/api';
import { toSepaName } from '../../domain/transfers/sepaText';
import { spendQuota } from '../auth/quota';
import { later } from '../clock';
import { findBank } from '../gateways/directory';
import { GatewayError } from '../gateways/gateway';
import { askPayeeBank } from '../gateways/vop';
import { Problem } from '../http/Problem';
import type { Sweep } from '../jobs/sweeps';
import type { Services } from '../services';
import { isOwnIban, verifyOwnPayee } from './ownPayees';

export const CHECK_LIFETIME_MS = 10 * MINUTE_MS;

const QUOTA = { name: 'payeeChecks', perMinute: 30 };

interface Payee {
  name: string;
  iban: string;
}
type Findings = Omit<PayeeCheck, 'id'>;

async function askOtherBank(
  { gateways, settings, clock, log }: Services,
  payee: Payee,
): Promise<Findings> {
  const unanswered = (error: unknown) => {
    if (!(error instanceof GatewayError)) throw error;
    log.warn({ error }, 'payee not verified');
    return undefined;
  };

  const bank = await findBank(gateways.directory, payee.iban).catch(unanswered);
  if (bank === null) throw Problem.at('iban', 'bankUnknown');
  // No result may stop a payment. If its bank is out of reach, clearing will say so.
  if (!bank) return { result: 'unavailable', instantReachable: true };

  const question = {
    name: payee.name,
    iban: payee.iban,
    payeeBic: bank.bic,
    ownBic: settings.BANK_BIC,
    at: clock.now(),
  };
  const verification = bank.verifiesPayees
    ? await askPayeeBank(gateways.vop, question).catch(unanswered)
    : undefined;
  return {
    result: verification?.result ?? 'unavailable',
    suggestedName: verification?.suggestedName,
    instantReachable: bank.instantReachable,
    bankName: bank.name,
  };
}

export async function checkPayee(
  services: Services,
  customerId: string,
  payee: Payee,
) {
  const { db, clock, settings } = services;
  await spendQuota(services, customerId, QUOTA);

  const findings: Findings = isOwnIban(payee.iban, settings)
    ? {
        ...(await verifyOwnPayee(db, payee.name, payee.iban)),
        instantReachable: true,
        bankName: 'Limpida',
      }
    : await askOtherBank(services, payee);

  const { id } = await db.find<{ id: string }>(
    `insert into payee_checks
       (customer_id, name, iban, result, suggested_name, instant_reachable, bank_name, checked_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8) returning id`,
    [
      customerId,
      toSepaName(payee.name),
      payee.iban,
      findings.result,
      findings.suggestedName,
      findings.instantReachable,
      findings.bankName,
      clock.now(),
    ],
  );
  return { id, ...findings };
}

export const cleanUpPayeeChecks: Sweep = {
  name: 'cleanUpPayeeChecks',
  everyMs: CHECK_LIFETIME_MS,
  run: ({ db, clock }) =>
    db.run('delete from payee_checks where checked_at < $1', [
      later(clock.now(), -CHECK_LIFETIME_MS),
    ]),
};
