import { tidyText } from '../../domain/text';
import type { Queries } from '../database/database';
import type {
  CreditTransfer,
  TransferIdentity,
} from '../iso20022/creditTransfer';
import { DUPLICATE, NEVER_RECEIVED } from '../iso20022/statusReport';
import { post } from '../ledger/post';
import type { Services } from '../services';
import { creditFor, institutionOf, isOwnBic } from './ownPayees';

const WRONG_BIC = 'RC01';
const TOO_LATE = 'TM01';

interface Decision {
  payeeIban: string | null;
  amountCents: number | null;
  rejectReason: string | null;
}

/** Records the decision on a transfer. If one was taken before, that one stands and is given. */
async function decideOnce(
  db: Queries,
  transfer: TransferIdentity,
  decision: Decision,
  now: Date,
) {
  const key = [institutionOf(transfer.payerBic), transfer.transactionId];
  const isFirst = await db.run(
    `insert into incoming_transfers
       (payer_bic, transaction_id, payee_iban, amount_cents, reject_reason, decided_at)
     values ($1, $2, $3, $4, $5, $6) on conflict do nothing`,
    [
      ...key,
      decision.payeeIban,
      decision.amountCents,
      decision.rejectReason,
      now,
    ],
  );
  if (isFirst) return undefined;
  return db.find<Decision>(
    `select payee_iban, amount_cents, reject_reason from incoming_transfers
     where payer_bic = $1 and transaction_id = $2`,
    key,
  );
}

/** Credits a transfer once, however often it comes. Gives the reason if it is rejected. */
export async function receiveTransfer(
  { db, clock, settings }: Services,
  transfer: CreditTransfer,
) {
  const { payeeIban, amountCents } = transfer;
  const { credit, reason = null } = await creditFor(db, {
    payeeIban,
    payerName: tidyText(transfer.payerName),
    purpose: tidyText(transfer.purpose ?? ''),
  });
  const rejectReason = isOwnBic(transfer.payeeBic, settings)
    ? reason
    : WRONG_BIC;

  return db.transaction(async tx => {
    const now = clock.now();
    const earlier = await decideOnce(
      tx,
      transfer,
      { payeeIban, amountCents, rejectReason },
      now,
    );
    if (earlier) {
      const isAnother =
        earlier.payeeIban !== null &&
        (earlier.payeeIban !== payeeIban ||
          earlier.amountCents !== amountCents);
      return isAnother ? DUPLICATE : earlier.rejectReason;
    }
    if (credit && !rejectReason) {
      await post(tx, {
        key: `incoming:${institutionOf(transfer.payerBic)}:${transfer.transactionId}`,
        at: now,
        legs: [
          { ...credit, amountCents },
          { bankAccount: 'clearing', amountCents: -amountCents },
        ],
      });
    }
    return rejectReason;
  });
}

/**
 * Repeats the decision on a transfer. A bank told "never received" may refund its customer,
 * so from then on that transfer is rejected if it does arrive.
 */
export async function reportOnTransfer(
  { db, clock }: Services,
  transfer: TransferIdentity,
) {
  const barred = { payeeIban: null, amountCents: null, rejectReason: TOO_LATE };
  const earlier = await decideOnce(db, transfer, barred, clock.now());
  return earlier?.payeeIban ? earlier.rejectReason : NEVER_RECEIVED;
}
