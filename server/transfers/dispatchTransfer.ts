import { epcTimestamp } from '../../domain/transfers/network';
import { knownReason } from '../../domain/transfers/rejectReasons';
import { toSepaName } from '../../domain/transfers/sepaText';
import type {
  TransferDetails,
  TransferPayload,
} from '../../domain/transfers/transfer';
import { askStatus, sendTransfer } from '../gateways/clearing';
import { findBank } from '../gateways/directory';
import type { CreditTransfer } from '../iso20022/creditTransfer';
import {
  DUPLICATE,
  NEVER_RECEIVED,
  type StatusReport,
} from '../iso20022/statusReport';
import type { Dispatched, Verdict } from '../payments/paymentHandler';
import type { Services } from '../services';
import { creditFor } from './ownPayees';

type Transfer = Dispatched<TransferPayload, TransferDetails>;

const BANK_NOT_IN_SCHEME = 'CNOR';

/**
 * Two rejections settle nothing. "Never received" can be overtaken by a message still on its
 * way, and "duplicate" speaks of a second copy, whatever became of the first.
 */
export function verdictOf({
  status,
  reason,
}: StatusReport): Verdict | undefined {
  if (status === 'accepted') return { status: 'executed' };
  if (status === 'pending' || reason === NEVER_RECEIVED || reason === DUPLICATE)
    return undefined;
  return { status: 'rejected', reason: knownReason(reason) };
}

async function payWithinBank(
  transfer: Transfer,
  { db }: Services,
): Promise<Verdict> {
  const { iban: payeeIban, purpose } = transfer.payload;
  const { credit, payeeId, reason } = await creditFor(db, {
    payeeIban,
    purpose,
    payerName: transfer.payer.name,
  });
  if (!credit) return { status: 'rejected', reason };
  return {
    status: 'executed',
    credit:
      payeeId === transfer.customerId
        ? { ...credit, category: 'transfers', operationId: transfer.id }
        : credit,
  };
}

function toMessage(
  transfer: Transfer,
  bics: Pick<CreditTransfer, 'payerBic' | 'payeeBic'>,
): CreditTransfer {
  const { reference, payload, authorisedAt } = transfer;
  const instant = transfer.kind === 'instantTransfer';
  return {
    payerBic: bics.payerBic,
    payeeBic: bics.payeeBic,
    messageId: reference,
    transactionId: reference,
    endToEndId: reference,
    instant,
    acceptedAt:
      instant && authorisedAt
        ? epcTimestamp(new Date(authorisedAt))
        : undefined,
    amountCents: transfer.amountCents,
    payerName: toSepaName(transfer.payer.name),
    payerIban: transfer.payer.iban,
    payeeName: payload.payeeName,
    payeeIban: payload.iban,
    purpose: payload.purpose,
  };
}

async function payOtherBank(
  transfer: Transfer,
  { gateways, settings, clock }: Services,
): Promise<Verdict | undefined> {
  const mayHaveLeft = transfer.attempts > 1;
  const bank = await findBank(gateways.directory, transfer.payload.iban);
  if (!bank && !mayHaveLeft)
    return { status: 'rejected', reason: BANK_NOT_IN_SCHEME };
  const message = toMessage(transfer, {
    payerBic: settings.BANK_BIC,
    // Only clearing can end a transfer that may have left, even if its bank is no longer listed.
    payeeBic: bank?.bic ?? settings.BANK_BIC,
  });

  if (mayHaveLeft) {
    const report = await askStatus(gateways.clearing, message, clock.now());
    // This is the decision on the first copy, so asking again would never change it.
    if (report.status === 'rejected' && report.reason === DUPLICATE)
      return { status: 'rejected', reason: DUPLICATE };
    if (report.reason !== NEVER_RECEIVED) return verdictOf(report);
  }
  // Every copy has the same id, so only the first to arrive is paid.
  return verdictOf(await sendTransfer(gateways.clearing, message, clock.now()));
}

export async function dispatchTransfer(transfer: Transfer, services: Services) {
  const pay = transfer.details.internal ? payWithinBank : payOtherBank;
  return (await pay(transfer, services)) ?? { status: 'pending' as const };
}
