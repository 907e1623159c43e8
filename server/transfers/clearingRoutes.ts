import * as network from '../../domain/transfers/network';
import { Problem } from '../http/Problem';
import { route } from '../http/route';
import {
  readCreditTransfer,
  type TransferIdentity,
} from '../iso20022/creditTransfer';
import { readStatusReport, writeStatusReport } from '../iso20022/statusReport';
import { readStatusRequest } from '../iso20022/statusRequest';
import type { Services } from '../services';
import { receiveTransfer, reportOnTransfer } from './incomingTransfers';
import { takeLateAnswer } from './sentTransfers';

function understood<Message>(message: Message | undefined) {
  if (!message) throw new Problem('malformedRequest');
  return message;
}

const report = (
  { settings, clock }: Services,
  transfer: TransferIdentity,
  rejectReason: string | null,
) => ({
  content: writeStatusReport(transfer, rejectReason, {
    fromBic: settings.BANK_BIC,
    toBic: transfer.payerBic,
    at: clock.now(),
  }),
});

export const clearingRoutes = [
  route(network.deliverTransfer, async ({ body }, services) => {
    const transfer = understood(readCreditTransfer(body));
    return report(
      services,
      transfer,
      await receiveTransfer(services, transfer),
    );
  }),

  route(network.deliverStatusRequest, async ({ body }, services) => {
    const transfer = understood(readStatusRequest(body));
    return report(
      services,
      transfer,
      await reportOnTransfer(services, transfer),
    );
  }),

  route(network.deliverStatusReport, ({ body }, services) =>
    takeLateAnswer(services, understood(readStatusReport(body))),
  ),
];
