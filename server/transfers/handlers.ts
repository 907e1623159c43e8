import { departureDay } from '../../domain/transfers/schedule';
import type {
  TransferDetails,
  TransferPayload,
} from '../../domain/transfers/transfer';
import type { PaymentHandler } from '../payments/paymentHandler';
import { dispatchTransfer } from './dispatchTransfer';
import { enforceInstantRules, findInstantStanding } from './instantStanding';
import { prepareTransfer } from './prepareTransfer';

type TransferHandler = PaymentHandler<TransferPayload, TransferDetails>;

// Regulation 260/2012, article 5a(5): with no answer by then, the payer's account is restored.
const ANSWER_DUE_MS = 10_000;

const anyTransfer: TransferHandler = {
  settlementAccount: 'clearing',
  prepare: prepareTransfer,
  dispatch: dispatchTransfer,
};

const transfer: TransferHandler = {
  ...anyTransfer,
  executionDate: departureDay,
};

const instantTransfer: TransferHandler = {
  ...anyTransfer,
  releaseHoldAfterMs: ANSWER_DUE_MS,
  async onAuthorised(tx, { customerId, amountCents }, now) {
    const standing = await findInstantStanding(tx, customerId, now);
    // By now this transfer is itself among today's.
    enforceInstantRules(
      { ...standing, sentTodayCents: standing.sentTodayCents - amountCents },
      amountCents,
    );
  },
};

export const transfersHandlers = { transfer, instantTransfer };
