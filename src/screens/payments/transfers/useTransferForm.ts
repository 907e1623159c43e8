import { useEffect } from 'react';
import { checkedBy } from '../../../../domain/api/schemas';
import type { Day } from '../../../../domain/calendar/days';
import { parseAmount } from '../../../../domain/money/parseAmount';
import { compactCode, tidyText } from '../../../../domain/text';
import { findInstantLimitBreach } from '../../../../domain/transfers/instantLimits';
import { transferPayloadSchema } from '../../../../domain/transfers/transfer';
import { useErrorText } from '../../../helper/useErrorText';
import type { ScreenProps } from '../../../navigation/routes';
import { answerOnly } from '../../../store/api/answerOnly';
import {
  useCheckPayeeMutation,
  useGetInstantLimitsQuery,
} from '../../../store/api/transfers';
import { centsOf } from '../checkout/centsOf';
import { usePaymentForm, type PaymentForm } from '../checkout/usePaymentForm';
import { usePaymentLimits } from '../checkout/usePaymentLimits';

const schema = transferPayloadSchema.shape({ amount: checkedBy(parseAmount) });

const blank = {
  payeeName: '',
  iban: '',
  amount: '',
  purpose: '',
  executionDate: undefined as Day | undefined,
};
export type TransferForm = PaymentForm<typeof blank>;

export function useTransferForm({
  route,
  navigation,
}: ScreenProps<'Transfer'>) {
  const { kind, prefill, suggestedName } = route.params;
  const errorText = useErrorText();
  const [checkPayee] = useCheckPayeeMutation();
  const instant = kind === 'instantTransfer';
  const { currentData: standing } = useGetInstantLimitsQuery(undefined, {
    selectFromResult: answerOnly,
    skip: !instant,
  });

  const payment: TransferForm = usePaymentForm({
    name: 'transfer',
    schema,
    blank,
    prefill,
    toRequest: verifyPayee,
  });
  const { form, account, draftName } = payment;
  const values = form.watch();
  const amountCents = centsOf(values.amount);
  const limits = usePaymentLimits({
    kind,
    account,
    amountCents,
    executionDate: instant ? undefined : values.executionDate,
  });
  const ownLimitBreach =
    standing && amountCents > 0
      ? findInstantLimitBreach(standing, amountCents)
      : undefined;

  async function verifyPayee({
    iban,
    purpose,
  }: typeof blank): Promise<undefined> {
    const payeeName = tidyText(form.getValues('payeeName'));
    const check = await checkPayee({
      body: { name: payeeName, iban },
    }).unwrap();
    if (!account || !navigation.isFocused()) return;
    const payload = { payeeName, iban, purpose };
    navigation.navigate('PayeeCheck', {
      request: {
        kind,
        accountId: account.id,
        amountCents,
        executionDate: limits.laterDate,
        payload,
      },
      check,
      draftName,
      formKey: route.key,
    });
  }

  const { setValue } = form;
  useEffect(() => {
    if (!suggestedName) return;
    setValue('payeeName', suggestedName);
    navigation.setParams({ suggestedName: undefined });
  }, [suggestedName, setValue, navigation]);

  return {
    payment,
    instant,
    today: limits.today,
    executionDate: limits.laterDate ?? limits.today,
    amountHint: limits.hint,
    amountError: limits.error ?? (ownLimitBreach && errorText(ownLimitBreach)),
    overOwnLimit: !limits.error && !!ownLimitBreach,
    ibanError:
      compactCode(values.iban) === account?.iban ? 'sameAccount' : undefined,
    unansweredId: standing?.unansweredId,
  };
}
