import { useEffect, useEffectEvent } from 'react';
import { checkedBy } from '../../../../domain/api/schemas';
import { string } from '../../../../domain/api/yup';
import { centsToDecimal } from '../../../../domain/money/formatMoney';
import { parseAmount } from '../../../../domain/money/parseAmount';
import { centsOf } from '../checkout/centsOf';
import { usePaymentForm } from '../checkout/usePaymentForm';
import { usePaymentLimits } from '../checkout/usePaymentLimits';
import { NOTICE_PAPERS, type NoticePaper } from './noticePapers';
import { PAPER_KINDS, type SlipFormProps } from './papers';
import { useNoticeLookup } from './useNoticeLookup';

const BLANK = {
  creditorCode: '',
  postalAccount: '',
  code: '',
  /** As scanned or typed. It is paid only where the creditor names no amount. */
  amount: '',
  dueCents: 0,
};

const amount = checkedBy(parseAmount).when('dueCents', {
  is: Boolean,
  then: () => string(),
});

/** A payment form whose payee and amount come from the creditor. */
export function useNoticePayment({
  paper,
  prefill,
}: SlipFormProps<NoticePaper>) {
  const kind = PAPER_KINDS[paper];
  const { codesSchema } = NOTICE_PAPERS[paper];
  const centsToPay = (values: typeof BLANK) =>
    values.dueCents || centsOf(values.amount);

  const payment = usePaymentForm({
    name: `slip/${paper}`,
    prefill,
    schema: codesSchema.shape({ amount }),
    blank: BLANK,
    toRequest: values => ({
      kind,
      amountCents: centsToPay(values),
      payload: codesSchema.cast(values, { stripUnknown: true }),
    }),
  });
  const { form, account, failure } = payment;
  const values = form.watch();
  const lookup = useNoticeLookup(paper, values);
  const limits = usePaymentLimits({
    kind,
    account,
    amountCents: centsToPay(values),
  });

  const dueCents = lookup.answer?.notice?.amountCents ?? 0;
  useEffect(() => {
    const shown = form.getValues();
    if (dueCents === shown.dueCents) return;
    // With no printed amount, a change is told against the one that was on screen.
    if (dueCents && shown.dueCents && !shown.amount)
      form.setValue('amount', centsToDecimal(shown.dueCents));
    form.setValue('dueCents', dueCents);
    form.clearErrors('amount');
  }, [form, dueCents]);

  // A refusal can mean that the notice has changed since it was looked up.
  const onRefused = useEffectEvent(() => void lookup.askAgain?.());
  useEffect(() => failure && onRefused(), [failure]);

  return {
    payment,
    lookup,
    dueCents,
    printedCents: centsOf(values.amount),
    limitError: limits.error,
  };
}
