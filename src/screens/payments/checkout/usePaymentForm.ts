import { yupResolver } from '@hookform/resolvers/yup';
import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { AnyObjectSchema } from '../../../../domain/api/yup';
import type { Language } from '../../../../domain/language';
import { formatFigure } from '../../../../domain/money/formatMoney';
import type { OperationRequest } from '../../../../domain/payments/api';
import { toFailure, type Failure } from '../../../helper/failure';
import { useRefusedFields } from '../../../helper/useRefusedFields';
import { useDraft } from '../../../hooks/useDraft';
import { useLanguage } from '../../../i18n/useLanguage';
import { usePayableAccounts } from '../../accounts/usePayableAccounts';
import type { FormParams, Prefill } from './params';
import { useCheckout } from './useCheckout';
import { useSingleFlight } from '../../../helper/useSingleFlight';

type FormRequest = Omit<OperationRequest, 'accountId'> | undefined;

interface Options<Values> {
  /** Names the draft. */
  name: string;
  schema: AnyObjectSchema;
  blank: Values;
  prefill?: Prefill;
  /** For the fields that are not named as in the payload. */
  fromPrefill?(prefill: Prefill): Partial<NoInfer<Values>>;
  /** Giving nothing stops short of Review. */
  toRequest(values: NoInfer<Values>): FormRequest | Promise<FormRequest>;
}

interface FormDraft<Values> {
  values: Partial<Values>;
  accountId?: string;
}

function draftFrom<Values extends FieldValues>(
  prefill: Prefill,
  { blank, fromPrefill }: Options<Values>,
  language: Language,
): FormDraft<Values> {
  const { payload, amountCents, accountId } = prefill;
  const amount =
    amountCents && 'amount' in blank
      ? { amount: formatFigure(amountCents, language) }
      : {};
  const values = { ...payload, ...amount, ...fromPrefill?.(prefill) };
  return { accountId, values: values as Partial<Values> };
}

/** All that payment forms share: the draft, the account, refusals, and the way to Review. */
export function usePaymentForm<Values extends FieldValues>(
  options: Options<Values>,
) {
  const { name, schema, blank, prefill, toRequest } = options;
  const language = useLanguage();
  const typedEarlier = useDraft<FormDraft<Values>>(name);
  const offered = (useRoute().params as FormParams | undefined)?.accountId;
  const [{ draftName, opening, halfTyped }] = useState(() => {
    const kept = typedEarlier.read();
    return {
      // A prefilled form must not overwrite a payment that was left half typed.
      draftName: prefill && kept ? `${name}/prefilled` : name,
      opening: prefill ? draftFrom(prefill, options, language) : kept,
      halfTyped:
        !prefill &&
        Object.entries(kept?.values ?? {}).some(
          ([field, value]) => value !== blank[field],
        ),
    };
  });

  const draft = useDraft<FormDraft<Values>>(draftName);
  const form = useForm<Values>({
    mode: 'onTouched',
    resolver: yupResolver(schema) as Resolver<Values>,
    defaultValues: { ...blank, ...opening?.values } as DefaultValues<Values>,
  });
  const accounts = usePayableAccounts();
  const [accountId, setAccountId] = useState(
    halfTyped
      ? opening?.accountId
      : (prefill?.accountId ?? offered ?? opening?.accountId),
  );
  const account = accounts.find(({ id }) => id === accountId) ?? accounts[0];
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
    /** A refusal by the server does not count: another account, or a minute, may cure it. */
    needsCorrection: showsErrors && !schema.isValidSync(form.watch()),
    submit: () =>
      run(() => form.handleSubmit(send)().then(undefined, showFailure)),
    chooseAccount(id: string) {
      setAccountId(id);
      draft.save({ values: form.getValues(), accountId: id });
    },
  };
}

export type PaymentForm<Values extends FieldValues = FieldValues> = ReturnType<
  typeof usePaymentForm<Values>
>;
