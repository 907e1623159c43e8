import { checkedBy } from '../../../../domain/api/schemas';
import type { AnyObjectSchema } from '../../../../domain/api/yup';
import { parseAmount } from '../../../../domain/money/parseAmount';
import { centsOf } from '../checkout/centsOf';
import { usePaymentForm } from '../checkout/usePaymentForm';
import { usePaymentLimits } from '../checkout/usePaymentLimits';
import { PAPER_KINDS, type SlipFormProps } from './papers';

/** A payment form that the customer copies whole from the paper, with nothing to look up. */
export function useCopiedSlip<Boxes extends object>(
  { paper, prefill }: SlipFormProps,
  payloadSchema: AnyObjectSchema,
  blank: Boxes,
) {
  const kind = PAPER_KINDS[paper];
  const payment = usePaymentForm({
    name: `slip/${paper}`,
    prefill,
    schema: payloadSchema.shape({ amount: checkedBy(parseAmount) }),
    blank: { ...blank, amount: '' },
    toRequest: ({ amount, ...payload }) => ({
      kind,
      amountCents: centsOf(amount),
      payload,
    }),
  });
  const { form, account } = payment;
  const limits = usePaymentLimits({
    kind,
    account,
    amountCents: centsOf(form.watch().amount),
  });
  return { payment, control: form.control, limits };
}
