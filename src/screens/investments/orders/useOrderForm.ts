import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { spendableCents } from '../../../../domain/accounts/account';
import { checkedBy } from '../../../../domain/api/schemas';
import { object, string } from '../../../../domain/api/yup';
import { romeDay } from '../../../../domain/calendar/days';
import {
  estimateOrder,
  findOrderFault,
  isEstimateStale,
} from '../../../../domain/investments/estimate';
import type { Instrument } from '../../../../domain/investments/instrument';
import type {
  Order,
  OrderRequest,
  OrderSide,
} from '../../../../domain/investments/order';
import { parseQuantity } from '../../../../domain/investments/quantity';
import { toFailure, type Failure } from '../../../helper/failure';
import { useRefusedFields } from '../../../helper/useRefusedFields';
import { useAutosave, useDraft } from '../../../hooks/useDraft';
import { useLanguage } from '../../../i18n/useLanguage';
import {
  useCreateOrderMutation,
  useListPositionsQuery,
} from '../../../store/api/investments';
import { answerOnly } from '../../../store/api/answerOnly';
import { usePayableAccounts } from '../../accounts/usePayableAccounts';

interface Values {
  accountId: string;
  quantity: string;
}

const hasLapsed = (order: Order) =>
  !order.submittedAt &&
  (order.status === 'cancelled' || isEstimateStale(order, new Date()));

export function useOrderForm(instrument: Instrument, side: OrderSide) {
  const { isin, instrumentType } = instrument;
  const navigation = useNavigation();
  const language = useLanguage();
  const [create] = useCreateOrderMutation();
  const [failure, setFailure] = useState<Failure>();

  const parse = (typed: string) =>
    parseQuantity(typed, instrumentType, language);
  const draftName = `order/${side}/${isin}`;
  const draft = useDraft<Values>(draftName);
  const form = useForm<Values>({
    mode: 'onTouched',
    defaultValues: draft.read() ?? { accountId: '', quantity: '' },
    resolver: yupResolver(
      object({ accountId: string().defined(), quantity: checkedBy(parse) }),
    ),
  });
  useAutosave(form, draft);
  const showRefusedFields = useRefusedFields(form);

  const values = form.watch();
  const accounts = usePayableAccounts();
  const account =
    accounts.find(({ id }) => id === values.accountId) ?? accounts[0];
  const position = useListPositionsQuery(undefined, {
    selectFromResult: answerOnly,
  }).data?.items.find(held => held.isin === isin);
  const sellableQuantity = position?.sellableQuantity ?? '0';
  const parsed = parse(values.quantity);
  const estimate = parsed.ok
    ? estimateOrder(
        instrument,
        { side, quantity: parsed.value },
        romeDay(new Date()),
      )
    : undefined;
  const fault =
    estimate &&
    account &&
    findOrderFault(estimate, {
      spendableCents: spendableCents(account),
      sellableQuantity,
    });

  // The draft's key finds an order whose authorisation went unanswered, so it is not placed twice.
  async function prepare(body: OrderRequest) {
    const send = () =>
      create({ body, idempotencyKey: draft.keyFor(body) }).unwrap();
    const order = await send();
    if (!hasLapsed(order)) return order;
    draft.forgetKey();
    return send();
  }

  const submit = form.handleSubmit(async () => {
    if (!estimate || !account || fault) return;
    setFailure(undefined);
    try {
      const order = await prepare({
        accountId: account.id,
        positionIsin: isin,
        side,
        quantity: estimate.quantity,
      });
      navigation.navigate('OrderReview', { order, draftName });
    } catch (error) {
      if (!showRefusedFields(error)) setFailure(toFailure(error));
    }
  });

  return {
    form,
    accounts,
    account,
    sellableQuantity,
    estimate,
    fault,
    failure,
    submit: () => submit(),
  };
}
