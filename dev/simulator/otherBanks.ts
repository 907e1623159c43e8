import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { romeDay } from '../../domain/calendar/days';
import { returnTransfer } from '../../domain/transfers/backoffice';
import { matchPayee } from '../../domain/transfers/matchPayee';
import {
  deliverTransfer,
  epcTimestamp,
  verifyPayee,
  VOP_CODES,
  type VopRequest,
} from '../../domain/transfers/network';
import { writeCreditTransfer } from '../../server/iso20022/creditTransfer';
import { readStatusReport } from '../../server/iso20022/statusReport';
import { bankOf, incomingTransfer, type Payee } from './bankPayees';
import { playClearing } from './clearing';
import type { World } from './world';

function playDirectoryAndVop(
  { gateways, clock }: World,
  payees: Map<string, Payee>,
) {
  gateways.directory.post('/lookups', (request, response) => {
    const { iban } = request.body as { iban: string };
    const {
      instantReachable = true,
      verifiesPayees = true,
      bankUnknown,
    } = payees.get(iban) ?? {};
    response.json({
      bank: bankUnknown
        ? null
        : { ...bankOf(iban), instantReachable, verifiesPayees },
    });
  });

  gateways.vop.post(verifyPayee.path, (request, response) => {
    const requestId = request.get('X-Request-ID');
    if (
      !requestId ||
      !/:\d\d(\.\d*[1-9])?Z$/.test(request.get('X-Request-Timestamp') ?? '')
    ) {
      response
        .status(400)
        .json({ code: requestId ? 'TIMESTAMP_INVALID' : 'FORMAT_ERROR' });
      return;
    }
    const { party, partyAccount } = request.body as VopRequest;
    const holders = payees.get(partyAccount.iban)?.holders;
    const match = holders?.length
      ? matchPayee(party.name ?? '', holders)
      : undefined;
    response
      .set({
        'X-Request-ID': requestId,
        'X-Response-Timestamp': epcTimestamp(clock.now()),
      })
      .json({
        partyNameMatch: VOP_CODES[match?.result ?? 'unavailable'],
        matchedName: match?.suggestedName,
      });
  });
}

/** Money that other banks send here. Each call can be repeated, and is booked once. */
function playSenders({ controls, books, clock, bank }: World) {
  const booked = new Set<string>();
  function bookOnce(reference: string, amountCents: number) {
    if (!booked.has(reference))
      books.push({ gateway: 'clearing', reference, amountCents: -amountCents });
    booked.add(reference);
  }

  controls.post('/incoming-transfers', async (request, response) => {
    const {
      iban,
      id = randomUUID().slice(0, 23),
      ...terms
    } = request.body as {
      iban: string;
      amountCents: number;
      id?: string;
    };
    const now = clock.now();
    const transfer = incomingTransfer(
      { ...terms, payeeIban: iban, transactionId: id },
      now,
    );
    const answer = await bank().network.post<Buffer>(
      deliverTransfer.path,
      writeCreditTransfer(transfer, now, romeDay(now)),
      { 'content-type': deliverTransfer.consumes },
    );
    const report = readStatusReport(answer.toString());
    if (report?.status === 'accepted')
      bookOnce(`incoming:${id}`, transfer.amountCents);
    response.json(report);
  });

  async function sendBack(reference: string, reason = 'AC04') {
    const paid = books.find(
      entry => entry.gateway === 'clearing' && entry.reference === reference,
    );
    if (!paid) return false;
    await bank().backoffice.call(returnTransfer, {
      body: { reference, reason },
    });
    bookOnce(`return:${reference}`, paid.amountCents);
    return true;
  }

  controls.post('/returns', async (request, response) => {
    const { reference, reason } = request.body as {
      reference: string;
      reason?: string;
    };
    response.status((await sendBack(reference, reason)) ? 204 : 404).end();
  });
  return sendBack;
}

export function playOtherBanks(world: World) {
  const payees = new Map<string, Payee>();
  const sendBack = playSenders(world);
  const seenBy = playClearing(world, payees, ({ payeeIban, transactionId }) => {
    const delayMs = payees.get(payeeIban)?.returnAfterMs;
    if (!delayMs) return;
    sleep(delayMs, transactionId, { ref: false })
      .then(sendBack)
      .catch(console.error);
  });
  playDirectoryAndVop(world, payees);

  world.controls.put('/payees/:iban', (request, response) => {
    payees.set(request.params.iban, request.body as Payee);
    response.status(204).end();
  });
  world.controls.get(
    '/payees/:iban',
    (request, response) => void response.json(seenBy(request.params.iban)),
  );
}
