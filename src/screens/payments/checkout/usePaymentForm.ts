import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { AnyObjectSchema } from '../../../../domain/api/yup';
import type { OperationRequest } from '../../../../domain/payments/api';
import { toFailure, type Failure } from '../../../helper/failure';
import { useRefusedFields } from '../../../helper/useRefusedFields';
import { useSingleFlight } from '../../../helper/useSingleFlight';
import { usePayableAccounts } from '../../accounts/usePayableAccounts';
import { useCheckout } from './useCheckout';
import { useFormDraft, type DraftOptions } from './useFormDraft';

type FormRequest = Omit<OperationRequest, 'accountId'> | undefined;

interface Options<Values> extends DraftOptions<Values> {
  schema: AnyObjectSchema;
  /** Giving nothing stops short of Review. */
  toRequest(values: NoInfer<Values>): FormRequest | Promise<FormRequest>;
}

/** All that payment forms share: the draft, the account, refusals, and the way to Review. */
export function usePaymentForm<Values extends FieldValues>(
  options: Options<Values>,
) {
  const { schema, blank, toRequest } = options;
  const { opening, draft } = useFormDraft(options);
  const { draftName } = opening;
  const form = useForm<Values>({
    mode: 'onTouched',
    resolver: yupResolver(schema) as Resolver<Values>,
    defaultValues: opening.values as DefaultValues<Values>,
  });
  const accounts = usePayableAccounts();
  const [accountId, setAccountId] = useState(opening.accountId);
  const account = accounts.find(({ id }) => id === accountId) ?? accounts[0];
  const [resumed, setResumed] = useState(opening.resumed);
  const [failure, setFailure] = useState<Failure>();
  const showRefusedFields = useRefusedFields(form);
  const checkout = useCheckout(draftName);
  const { busy, run } = useSingleFlight();

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          draft.save({ values, accountId });
          setFailure(undefined);
        },
      }),
    [subscribe, draft, accountId],
  );

  async function send(values: Values) {
    if (!account) return;
    setFailure(undefined);
    const request = await toRequest(values);
    if (request) await checkout.start({ ...request, accountId: account.id });
    setResumed(false);
  }

  function showFailure(error: unknown) {
    if (!showRefusedFields(error)) setFailure(toFailure(error));
  }

  const showsErrors = Object.keys(form.formState.errors).length > 0;
  return {
    form,
    draftName,
    accounts,
    account,
    busy,
    failure,
    /** It opened on what was typed last time, and has not been sent since. */
    resumed,
    /** A refusal by the server does not count: another account, or a minute, may cure it. */
    needsCorrection: showsErrors && !schema.isValidSync(form.watch()),
    submit: () =>
      run(() => form.handleSubmit(send)().then(undefined, showFailure)),
    chooseAccount(id: string) {
      setAccountId(id);
      draft.save({ values: form.getValues(), accountId: id });
      setFailure(undefined);
    },
    startOver() {
      form.reset(blank);
      draft.clear();
      setResumed(false);
    },
  };
}

export type PaymentForm<Values extends FieldValues = FieldValues> = ReturnType<
  typeof usePaymentForm<Values>
>;
