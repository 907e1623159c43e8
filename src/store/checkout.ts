import { romeDay } from '../../domain/calendar/days';
import { stageOf } from '../../domain/checkout/stage';
import type { OperationRequest } from '../../domain/payments/api';
import type { Operation } from '../../domain/payments/operation';
import { toFailure } from '../helper/failure';
import { paymentsApi } from './api/payments';
import { openDraft } from './drafts';
import type { AppDispatch } from './state';

/** Written before a proof leaves the phone, and kept until the customer has seen the ending. */
interface UnseenPayment {
  operationId: string;
  /** Set for as long as that draft could be sent a second time. */
  draftName?: string;
}

export const unseenPayment = () => openDraft<UnseenPayment>('unseenPayment');

const { getOperation, createOperation, cancelOperation } =
  paymentsApi.endpoints;

/** A proof may still be on its way, so a payment that it has not reached is cancelled. */
async function resolveDoubt(dispatch: AppDispatch, id: string) {
  const input = { params: { id } };
  const read = () =>
    dispatch(
      getOperation.initiate(input, { subscribe: false, forceRefetch: true }),
    ).unwrap();
  const operation = await read();
  if (operation.status !== 'awaitingAuth') return operation;
  try {
    return await dispatch(cancelOperation.initiate(input)).unwrap();
  } catch (error) {
    if (toFailure(error).code !== 'operationNotCancellable') throw error;
    return read();
  }
}

/** Gives the operation to review, or else an authorised one that the customer must see first. */
export const prepareOperation =
  (draftName: string, body: OperationRequest) =>
  async (dispatch: AppDispatch): Promise<Operation> => {
    const unseen = dispatch(unseenPayment());
    const doubtful = unseen.read();
    if (doubtful?.draftName) {
      const earlier = await resolveDoubt(dispatch, doubtful.operationId);
      if (earlier.authorisedAt) return earlier;
      unseen.clear();
    }

    const draft = dispatch(openDraft(draftName));
    const create = () =>
      dispatch(
        createOperation.initiate({ body, idempotencyKey: draft.keyFor(body) }),
      ).unwrap();
    const operation = await create();
    if (operation.status === 'awaitingAuth') return operation;
    draft.forgetKey();
    return operation.authorisedAt ? operation : create();
  };

/** The customer has seen where this payment stands, so its draft has done its job. */
export const outcomeSeen =
  (operation: Operation) => (dispatch: AppDispatch) => {
    const unseen = dispatch(unseenPayment());
    const { operationId, draftName } = unseen.read() ?? {};
    if (operationId !== operation.id || operation.status === 'awaitingAuth')
      return;

    if (draftName && operation.authorisedAt)
      dispatch(openDraft(draftName)).clear();
    if (stageOf(operation, romeDay(new Date())) === 'pending')
      unseen.save({ operationId });
    else unseen.clear();
  };
