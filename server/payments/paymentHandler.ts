import type { Day } from '../../domain/calendar/days';
import type { OperationRequest } from '../../domain/payments/api';
import type { Operation, VopResult } from '../../domain/payments/operation';
import type { Queries } from '../database/database';
import type { BankAccount, CustomerLeg } from '../ledger/post';
import type { Services } from '../services';

export type OwnedOperation<Payload = object, Details = object> = Operation<
  Payload,
  Details
> & {
  customerId: string;
};

export type Draft<Payload = object> = Omit<
  OperationRequest,
  'payload' | 'executionDate'
> & {
  customerId: string;
  payerIban: string;
  payload: Payload;
  executionDate: Day;
};

export interface Prepared<Details = object> {
  details?: Details;
  /** What is really due, where the server looks that up. */
  amountCents?: number;
  /** Names what can be paid only once, such as a notice, whoever pays it. */
  claim?: string;
  payeeCheck?: { result: VopResult; suggestedName?: string | null };
}

export type Dispatched<Payload = object, Details = object> = OwnedOperation<
  Payload,
  Details
> & {
  /** Counts from one. After the first, an earlier attempt may or may not have arrived. */
  attempts: number;
  payer: { name: string; iban: string; taxCode: string };
};

export type Verdict =
  | {
      status: 'executed';
      providerReference?: string | null;
      /** A payee at this bank, credited in place of the settlement account. */
      credit?: Omit<CustomerLeg, 'amountCents'>;
    }
  | { status: 'rejected'; reason: string };

/** What one kind of payment adds to the pipeline on the server. */
export interface PaymentHandler<Payload = object, Details = object> {
  settlementAccount: BankAccount;
  /** Frees the money if no answer has come after this long. The payment stays pending. */
  releaseHoldAfterMs?: number;
  /** The first day, from the one wanted, on which it can leave. */
  executionDate?(wanted: Day, now: Date): Day;
  /** Look-ups and checks before the operation is created. Runs outside any transaction. */
  prepare?(
    draft: Draft<Payload>,
    services: Services,
  ): Promise<Prepared<Details>>;
  /** Runs in the authorising transaction, one at a time per customer. Throw to refuse. */
  onAuthorised?(
    tx: Queries,
    operation: OwnedOperation<Payload, Details>,
    now: Date,
  ): Promise<void>;
  /** Sends the payment, or asks about it. Called until it gives a verdict; throwing is silence. */
  dispatch(
    operation: Dispatched<Payload, Details>,
    services: Services,
  ): Promise<Verdict | { status: 'pending' }>;
  /** Runs in the transaction that ends an authorised payment, however it ends. */
  onEnded?(
    tx: Queries,
    operation: OwnedOperation<Payload, Details>,
  ): Promise<void>;
}
