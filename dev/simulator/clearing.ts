import type { Response } from 'express';
import { MINUTE_MS } from '../../domain/calendar/days';
import {
  deliverStatusRequest,
  deliverTransfer,
} from '../../domain/transfers/network';
import {
  readCreditTransfer,
  type CreditTransfer,
  type TransferIdentity,
} from '../../server/iso20022/creditTransfer';
import {
  DUPLICATE,
  NEVER_RECEIVED,
  writeStatusReport,
} from '../../server/iso20022/statusReport';
import { readStatusRequest } from '../../server/iso20022/statusRequest';
import type { Payee } from './bankPayees';
import type { World } from './world';

const CLEARING_BIC = 'CLRGITMMXXX';
// The scheme allows seven seconds, which a busy development machine would miss.
const INSTANT_TIME_OUT_MS = 2 * MINUTE_MS;

interface Decision {
  payeeIban: string;
  rejectReason: string | null;
  silentUntil: number;
}

/** Decides each transfer once, by its id. Gives a way to see what has reached an IBAN. */
export function playClearing(
  { gateways, books, clock }: World,
  payees: Map<string, Payee>,
  onAccepted: (transfer: CreditTransfer) => void,
) {
  const decisions = new Map<string, Decision>();
  const seen = new Map<
    string,
    { receivedCents: number; transfers: number; statusRequests: number }
  >();

  function seenBy(iban: string) {
    const counts = seen.get(iban) ?? {
      receivedCents: 0,
      transfers: 0,
      statusRequests: 0,
    };
    seen.set(iban, counts);
    return counts;
  }

  function reasonToReject({
    payeeIban,
    instant,
    acceptedAt = '',
  }: CreditTransfer) {
    const payee = payees.get(payeeIban);
    if (
      instant &&
      clock.now().getTime() - Date.parse(acceptedAt) > INSTANT_TIME_OUT_MS
    )
      return 'AB06';
    if (instant && payee?.instantReachable === false) return 'CNOR';
    return payee?.outcome === 'reject' ? (payee.reason ?? 'AC04') : null;
  }

  function decide(transfer: CreditTransfer) {
    const { transactionId: reference, payeeIban, amountCents } = transfer;
    const decision = {
      payeeIban,
      rejectReason: reasonToReject(transfer),
      silentUntil:
        clock.now().getTime() + (payees.get(payeeIban)?.answerAfterMs ?? 0),
    };
    decisions.set(reference, decision);
    if (!decision.rejectReason) {
      books.push({ gateway: 'clearing', reference, amountCents });
      seenBy(payeeIban).receivedCents += amountCents;
      onAccepted(transfer);
    }
    return decision;
  }

  function answer(
    response: Response,
    transfer: TransferIdentity,
    { rejectReason, silentUntil }: Omit<Decision, 'payeeIban'>,
  ) {
    const envelope = {
      fromBic: CLEARING_BIC,
      toBic: transfer.payerBic,
      at: clock.now(),
    };
    const send = () =>
      void response
        .type('xml')
        .send(writeStatusReport(transfer, rejectReason, envelope));
    const silenceMs = silentUntil - envelope.at.getTime();
    if (silenceMs <= 0) return send();
    const timer = setTimeout(send, Math.min(silenceMs, MINUTE_MS));
    response.on('close', () => clearTimeout(timer));
  }

  gateways.clearing.post(deliverTransfer.path, (request, response) => {
    const transfer = readCreditTransfer(String(request.body));
    if (!transfer) return void response.sendStatus(400);
    seenBy(transfer.payeeIban).transfers += 1;
    const earlier = decisions.get(transfer.transactionId);
    answer(
      response,
      transfer,
      earlier ? { ...earlier, rejectReason: DUPLICATE } : decide(transfer),
    );
  });

  gateways.clearing.post(deliverStatusRequest.path, (request, response) => {
    const transfer = readStatusRequest(String(request.body));
    if (!transfer) return void response.sendStatus(400);
    const decision = decisions.get(transfer.transactionId);
    if (decision) seenBy(decision.payeeIban).statusRequests += 1;
    answer(
      response,
      transfer,
      decision ?? { rejectReason: NEVER_RECEIVED, silentUntil: 0 },
    );
  });

  return seenBy;
}
