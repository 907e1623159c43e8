import { number } from '../../../../domain/api/yup';
import {
  formatMobileNumber,
  parseMobileNumber,
} from '../../../../domain/identifiers/mobileNumber';
import {
  CUTS_CENTS,
  topUpPayloadSchema,
  type TopUpPayload,
} from '../../../../domain/topUps/topUp';
import { answerOnly } from '../../../store/api/answerOnly';
import { useListRecentNumbersQuery } from '../../../store/api/topUps';
import type { Prefill } from '../checkout/params';
import { usePaymentForm } from '../checkout/usePaymentForm';

const schema = topUpPayloadSchema.shape({
  cutCents: number().required().oneOf(CUTS_CENTS, 'cutNotOffered'),
});

function phoneIn(typed: string) {
  const parsed = parseMobileNumber(typed);
  return parsed.ok ? parsed.value : undefined;
}

export function useTopUpForm(prefill: Prefill | undefined) {
  const recents =
    useListRecentNumbersQuery(undefined, { selectFromResult: answerOnly }).data
      ?.items ?? [];
  const payment = usePaymentForm({
    name: 'topUp',
    schema,
    blank: { phone: '', operator: '', cutCents: 0 },
    prefill,
    fromPrefill: ({ payload, amountCents = 0 }) => ({
      phone: formatMobileNumber((payload as TopUpPayload).phone),
      cutCents: amountCents,
    }),
    toRequest: ({ phone, operator, cutCents }) => ({
      kind: 'topUp',
      amountCents: cutCents,
      payload: { operator, phone },
    }),
  });
  const { form } = payment;
  const values = form.watch();
  const phone = phoneIn(values.phone);
  const recent = recents.find(each => each.phone === phone);
  // A choice is never wrong, so it is checked only to clear the error for having made none.
  const { errors } = form.formState;
  const chooseOperator = (id: string) =>
    form.setValue('operator', id, { shouldValidate: !!errors.operator });
  const chooseCut = (cents: number) =>
    form.setValue('cutCents', cents, { shouldValidate: !!errors.cutCents });

  // Numbers are portable, so only its own last top-up tells a number's operator.
  function recallFor(next: string | undefined) {
    if (next === phone) return;
    const last = recents.find(each => each.phone === next);
    if (last) {
      chooseOperator(last.operator);
      chooseCut(last.amountCents);
    } else if (recent?.operator === values.operator) {
      form.setValue('operator', '');
    }
  }

  function chooseNumber(next: string) {
    form.setValue('phone', formatMobileNumber(next), { shouldValidate: true });
    recallFor(next);
  }

  return {
    payment,
    values,
    /** In E.164, once what is typed is a mobile number. */
    phone,
    recents,
    recent,
    chooseOperator,
    chooseCut,
    chooseNumber,
    onTyped: (typed: string) => recallFor(phoneIn(typed)),
  };
}
