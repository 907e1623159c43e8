import type { Language } from '../../domain/language';
import { knownReason } from '../../domain/transfers/rejectReasons';
import { Problem } from '../http/Problem';
import type { StatusReport } from '../iso20022/statusReport';
import { post } from '../ledger/post';
import { settle } from '../payments/endOperation';
import { movementOf } from '../payments/movementOf';
import { OPERATION_COLUMNS } from '../payments/operations';
import type { OwnedOperation } from '../payments/paymentHandler';
import type { Services } from '../services';
import { verdictOf } from './dispatchTransfer';

type SentTransfer = OwnedOperation & { language: Language };

const RETURNED = { it: 'Bonifico restituito', en: 'Transfer returned' };

const LOCK_SENT_TRANSFER = `
  select ${OPERATION_COLUMNS}, language from operations
  join customers on customers.id = customer_id
  where reference = $1 and kind in ('transfer', 'instantTransfer')
    and attempts > 0 and details -> 'internal' = 'false'
  for no key update of operations`;

/** Settles a transfer on an answer that came unasked. */
export const takeLateAnswer = (
  { db, clock, log }: Services,
  report: StatusReport,
) =>
  db.transaction(async tx => {
    const { id, status } = await tx.find<SentTransfer>(LOCK_SENT_TRANSFER, [
      report.transactionId,
    ]);
    const verdict = verdictOf(report);
    if (!verdict || verdict.status === status) return;
    if (status === 'pending') await settle(tx, id, verdict, clock.now());
    else
      log.error({ operationId: id }, 'clearing contradicts its earlier answer');
  });

export const creditReturn = (
  { db, clock }: Services,
  { reference, reason }: { reference: string; reason: string },
) =>
  db.transaction(async tx => {
    const transfer = await tx.find<SentTransfer>(LOCK_SENT_TRANSFER, [
      reference,
    ]);
    const { id, amountCents } = transfer;
    if (transfer.status !== 'executed')
      throw new Problem('transferNotReturnable');
    if (transfer.returnedAt) return { id };

    const now = clock.now();
    await tx.run(
      'update operations set returned_at = $2, return_reason = $3 where id = $1',
      [id, now, knownReason(reason)],
    );
    await post(tx, {
      key: `return:${id}`,
      at: now,
      legs: [
        {
          ...movementOf(transfer),
          description: RETURNED[transfer.language],
          amountCents,
        },
        { bankAccount: 'clearing', amountCents: -amountCents },
      ],
    });
    return { id };
  });
