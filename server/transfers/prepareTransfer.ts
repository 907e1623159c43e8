import type { VopResult } from '../../domain/payments/operation';
import type { InstantStanding } from '../../domain/transfers/api';
import type {
  TransferDetails,
  TransferPayload,
} from '../../domain/transfers/transfer';
import { later } from '../clock';
import { Problem } from '../http/Problem';
import type { Draft, Prepared } from '../payments/paymentHandler';
import type { Services } from '../services';
import {
  enforceInstantRules,
  INSTANT_STANDING,
  standingValues,
} from './instantStanding';
import { isOwnIban } from './ownPayees';
import { CHECK_LIFETIME_MS } from './payeeChecks';

interface StoredCheck {
  result: VopResult;
  suggestedName: string | null;
  instantReachable: boolean;
  bankName: string | null;
  checkedAt: string;
}

const READ_CHECK_AND_STANDING = `
  select result, suggested_name, instant_reachable, bank_name, checked_at, standing.*
  from payee_checks, (${INSTANT_STANDING}) standing
  where customer_id = $1 and id = $4 and name = $5 and iban = $6 and checked_at > $7`;

export async function prepareTransfer(
  draft: Draft<TransferPayload>,
  { db, clock, settings }: Services,
): Promise<Prepared<TransferDetails>> {
  const { payeeName, iban } = draft.payload;
  if (iban === draft.payerIban) throw Problem.at('payload.iban', 'sameAccount');

  const now = clock.now();
  const found = await db.lookUps.first<StoredCheck & InstantStanding>(
    READ_CHECK_AND_STANDING,
    [
      ...standingValues(draft.customerId, now),
      draft.payeeCheckId,
      payeeName,
      iban,
      later(now, -CHECK_LIFETIME_MS),
    ],
  );
  if (!found) throw new Problem('payeeCheckRequired');
  if (found.result !== 'match' && !draft.warningAcknowledged)
    throw new Problem('warningNotAcknowledged');

  if (draft.kind === 'instantTransfer') {
    if (!found.instantReachable) throw new Problem('instantUnreachable');
    enforceInstantRules(found, draft.amountCents);
  }
  return {
    payeeCheck: found,
    details: {
      bankName: found.bankName,
      internal: isOwnIban(iban, settings),
      verifiedAt: found.checkedAt,
    },
  };
}
